import * as fc from 'fast-check'

import { makeEpub } from '@/__tests__/support/make-epub'
import { makePdf } from '@/__tests__/support/make-pdf'
import type { BookText } from '@/services/formats/book-text'
import { withPiecesPutBack } from '@/services/formats/read-book'
import { uninterrupted } from '@/services/pacing'

import { read, textsOf, times, wrapped } from '../helpers'
import { listed, sketchOf, txt } from './books'

/** Text that is neither story nor listed. A heading's words may still be in a label. */
const FURNITURE = ['heading', 'caption', 'hidden', 'running-head'] as const
type Kind = (typeof FURNITURE)[number] | 'prose' | 'line' | 'item' | 'note'
type Part = { kind: Kind; text: string; gap: number; level: number }

const HEADINGS =
  'Chapter 1|Chapter 2|Chapter 3|Part One|Part Two|I|II|1. The Mill|2. The Ford|The Mill|THE FORD|Mira|3 June|Contents|Introduction|Preface|Copyright|Notes|Notes:|Vocabulary|Exercises|About the Author|A Note on the Door|Prologue|Epilogue|THE END|ワードリスト|第1章'.split(
    '|',
  )

const part = fc.record({
  kind: fc.constantFrom<Kind>(
    ...FURNITURE,
    'heading',
    'heading',
    'prose',
    'prose',
    'prose',
    'line',
    'item',
    'note',
  ),
  heading: fc.constantFrom(...HEADINGS),
  sentences: fc.constantFrom(1, 3, 20),
  gap: fc.constantFrom(1, 1, 2, 5),
  level: fc.integer({ min: 1, max: 3 }),
})

/** Every sentence has a word of its own, such as "zqbc". */
const books = fc
  .array(part, { minLength: 1, maxLength: 30, size: 'max' })
  .map((drafts) => {
    let count = 0
    const word = () =>
      `zq${`${count++}`.replace(/\d/g, (digit) => 'bcdfghjklm'[+digit])}`
    const sentence = () =>
      `It was the ${word()} that he had seen by the river that day.`
    const textOf = ({ kind, heading, sentences }: (typeof drafts)[number]) =>
      ({
        heading: () => heading,
        prose: () => times(sentences, sentence).join(' '),
        line: () => `“Look at the ${word()}!” she said.`,
        item: () => `${sentences}. Who saw the ${word()}?`,
      })[kind]?.() ?? sentence()
    const parts: Part[] = drafts.map((draft) => ({
      ...draft,
      text: textOf(draft),
    }))
    return [
      ...parts,
      {
        kind: 'prose',
        text: times(5, sentence).join(' '),
        gap: 1,
        level: 1,
      } as Part,
    ]
  })

const asTxt = (parts: Part[]) =>
  parts
    .filter(({ kind }) => kind !== 'hidden' && kind !== 'running-head')
    .map(({ kind, text, gap }) =>
      '\n'
        .repeat(gap + 1)
        .concat(
          { caption: `[Illustration: ${text}]`, note: `[Footnote 1: ${text}]` }[
            kind
          ] ?? wrapped(text).join('\n'),
        ),
    )
    .join('')

function asEpub(parts: Part[]) {
  const files = [{ body: '', title: undefined }]
  for (const { kind, text, gap, level } of parts) {
    if (gap > 1)
      files.push({
        body: '',
        title: kind === 'heading' && level < 3 ? text : undefined,
      })
    files.at(-1).body +=
      {
        heading: `<h${level}>${text}</h${level}>`,
        caption: `<img src="a.png" alt="${text}"/>`,
        hidden: `<p hidden="">${text}</p>`,
        'running-head': `<nav epub:type="page-list">${text}</nav>`,
        note: `<aside epub:type="footnote">${text}</aside>`,
      }[kind] ?? `<p>${text}</p>`
  }
  return makeEpub({ files })
}

function asPdf(parts: Part[]) {
  const printed = parts.filter(
    ({ kind }) => !/caption|hidden|running/.test(kind),
  )
  const pages = printed.map(({ kind, text }, i) => [
    { text: `The Mill ${i + 1}`, y: 750 },
    ...(kind === 'note'
      ? [`He left at ${i} for home.1`, { text: `1 ${text}`, size: 7, y: 80 }]
      : [
          ...wrapped(text),
          ...(kind === 'heading' ? [] : ['And so it was.'.repeat(i % 2)]),
        ]),
  ])
  const bookmarks = printed.flatMap(({ kind, text, level }, i) =>
    kind === 'heading' && level < 3 ? [{ title: text, page: i + 1 }] : [],
  )
  return makePdf({ pages, bookmarks })
}

const wordsIn = (texts: string[]) =>
  texts
    .join(' ')
    .match(/zq[a-z]+/g)
    ?.sort() ?? []
const lengthOf = (book: BookText) => textsOf(book).join(' ').split(/\s/).length

async function putBack(book: BookText, titles: string[]) {
  const outcome = await withPiecesPutBack(book, titles, uninterrupted)
  if (!outcome.ok) throw new Error(outcome.failure)
  return outcome.value
}

it.each([
  ['TXT', asTxt, 400],
  ['EPUB', asEpub, 400],
  ['PDF', asPdf, 40],
])(
  'finds each word of a %s once: in a chapter, a listed piece or furniture',
  (_, write, numRuns) =>
    fc.assert(
      fc.asyncProperty(books, async (parts) => {
        const book = await read(write(parts))
        const whole = await putBack(
          book,
          book.leftOut
            .filter(({ words }) => words > 0)
            .map(({ title }) => title),
        )
        // A numbered question is a heading where the count of the chapters has it.
        const headings = book.layout.sections
          .filter(({ source }) => source === 'series')
          .map(({ title }) => title)
        const wanted = parts.filter(
          ({ kind, text }) =>
            !FURNITURE.some((name) => name === kind) &&
            !headings.includes(text),
        )
        expect(wordsIn(textsOf(whole))).toEqual(
          wordsIn(wanted.map(({ text }) => text)),
        )
      }),
      { seed: 1911, numRuns },
    ),
)

describe('a piece that is put back', () => {
  const file = listed(
    'Preface:x/2|>Early Years:y/4|>Later Years:y/4|Chapter 1:a|Chapter 2:b|Afterword:z/12',
  )

  it.each([
    ['Preface', 'Preface=xy|Chapter 1=a|Chapter 2=b'],
    ['Afterword', 'Chapter 1=a|Chapter 2=b|Afterword=z'],
  ])(
    'is a chapter in its place, as long as listed: %s',
    async (title, chapters) => {
      const book = await read(file)
      const whole = await putBack(book, [title])
      expect(sketchOf(whole)).toBe(chapters)
      expect(lengthOf(whole) - lengthOf(book)).toBe(
        book.leftOut.find((piece) => piece.title === title).words,
      )
    },
  )

  it('is its own chapter where the text named it', async () => {
    const book = await read(txt('Chapter 1|a|Chapter 2|b|^Afterword|z/12'))
    expect(sketchOf(await putBack(book, ['Afterword']))).toBe(
      'Chapter 1=a|Chapter 2=b|Afterword=z',
    )
  })

  it('is its own chapter, however like a title it looks', async () => {
    const book = await read(listed('Dedication:For My Mother|1:a|2:b'))
    expect(sketchOf(await putBack(book, ['Dedication']))).toBe(
      'Dedication=|1=a|2=b',
    )
  })

  it('returns to its chapter if it stood inside one', async () => {
    const book = await read(
      txt(
        'Chapter 1|He came.|[Footnote 1: On foot.]|He sat.|Chapter 2|She left.',
      ),
    )
    expect(textsOf(await putBack(book, ['注']))).toEqual([
      'He came.\nOn foot.\nHe sat.',
      'She left.',
    ])
  })

  it('brings no Japanese', async () => {
    const book = await read(
      txt(
        'Chapter 1|a|Chapter 2|b|^語注|ferry 渡し船|He took a ferry. 船に乗った。',
      ),
    )
    expect(textsOf(await putBack(book, ['語注'])).at(-1)).toBe(
      'He took a ferry.',
    )
  })
})
