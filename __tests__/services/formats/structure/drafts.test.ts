// What is easier to state as a reader's draft than as a file.
import type { Block, Draft } from '@/services/formats/draft'
import { MAX_HEADINGS, MAX_WORDS } from '@/services/formats/limits'
import {
  bindChapters,
  layOut,
} from '@/services/formats/structure/assemble-book'
import { median, typicalSize } from '@/services/formats/structure/measure'
import { uninterrupted } from '@/services/pacing'

import { prose, times } from '../helpers'

const START = 'START OF THE PROJECT GUTENBERG EBOOK THE MILL'
const END = 'END OF THE PROJECT GUTENBERG EBOOK THE MILL'
const RAIN = 'It rained on the mill.'

async function bind(
  lines: (string | Block)[],
  fields: Partial<Draft> = {},
  trustsText = true,
) {
  const blocks = lines.map((line) =>
    typeof line === 'string' ? { text: line } : line,
  )
  const layout = await layOut(
    { blocks, outline: [], ...fields },
    trustsText,
    uninterrupted,
  )
  const chapters = await bindChapters(layout, [], uninterrupted)
  return {
    ...layout,
    chapters,
    text: chapters.map(({ text }) => text).join('\n'),
  }
}

const words = (count: number) => [
  ...times(count / 1000, () => 'a '.repeat(1000).trim()),
]

it.each([
  ['only notes', 'no-text', () => bind([{ text: RAIN, aside: 'note' }])],
  ['only Japanese', 'no-english', () => bind(['雨が降った。'])],
  ['a word too many', 'too-many-words', () => bind([...words(MAX_WORDS), 'a'])],
  [
    'too many numbered lines',
    'file-too-large',
    () => bind(times(MAX_HEADINGS + 1, () => '7')),
  ],
  [
    'too many listed headings',
    'file-too-large',
    () =>
      bind([RAIN], {
        outline: times(MAX_HEADINGS + 1, () => ({
          title: 'Rain',
          at: 0,
          depth: 0,
        })),
      }),
  ],
])('refuses %s', async (_, failure, run) => {
  await expect(run()).rejects.toMatchObject({ failure })
})

it('takes as many words as the limit allows', async () => {
  const { text } = await bind([
    ...words(MAX_WORDS - 1000),
    'so '.repeat(1000).trim(),
  ])
  expect(text.split(/\s/).length).toBe(MAX_WORDS)
})

it('cuts parts by their pages where the text’s headings are a guess', async () => {
  const lines = ['Chapter 1', RAIN, 'Chapter 2', RAIN]
  const { chapters } = await bind(
    lines.map((text, i) => ({ text, page: i + 1 })),
    {},
    false,
  )
  expect(chapters.map(({ title }) => title)).toEqual(['パート1（p.2–4）'])
})

it('has no section before a heading that opens the book', async () => {
  const { sections } = await bind(['Chapter 1', RAIN])
  expect(sections.map(({ title }) => title)).toEqual(['Chapter 1'])
})

it('does not join lines into one endless paragraph', async () => {
  const { text } = await bind(
    times(500, () => prose('miller', 1).toLowerCase().slice(0, -1)),
  )
  expect(text).toContain('\n')
})

it('measures nothing as 0', () => {
  expect([median([]), typicalSize([])]).toEqual([0, 0])
})

describe('Project Gutenberg’s', () => {
  const story = times(200, () => RAIN)

  it('licence goes though the header is missing', async () => {
    expect((await bind([RAIN, END, prose('licence', 2)])).text).toBe(RAIN)
  })

  it.each([
    ['header', [...story, START, RAIN, RAIN]],
    ['credits', [START, ...story, 'She read it at Project Gutenberg.']],
  ])('%s cannot stand deep in the story', async (_, lines) => {
    expect((await bind(lines)).text).toContain(lines.slice(1).join('\n'))
  })

  it('title yields to the file’s own', async () => {
    const lines = ['Title: The Mill', START, RAIN]
    expect((await bind(lines, { title: 'The Ford' })).title).toBe('The Ford')
  })
})
