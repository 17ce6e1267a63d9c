import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { reportOn, type ReportOptions } from '@/scripts/report'

const BOOK = [
  'Chapter 1',
  'The miller lit a lantern.',
  'Chapter 2',
  'Two herons stood by the lantern.',
  'Chapter 3',
  'The lantern lay on a coffin.',
].join('\n\n')

const folder = mkdtempSync(join(tmpdir(), 'analyze-'))
afterAll(() => rmSync(folder, { recursive: true }))

function fileWith(name: string, text: string) {
  writeFileSync(join(folder, name), text)
  return join(folder, name)
}
const book = fileWith('mill.txt', BOOK)

const analyze = (...args: string[]) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/analyze.ts', ...args],
    { encoding: 'utf8', maxBuffer: Infinity },
  )

describe('the report', () => {
  async function chaptersQuoted(options: Partial<ReportOptions>) {
    const bytes = new Uint8Array(Buffer.from(BOOK))
    const report = await reportOn(bytes, 'mill.txt', {
      level: 0,
      target: 95,
      current: 0,
      ...options,
    })
    if (report.outcome !== 'ready') throw new Error(report.outcome)
    return Object.fromEntries(
      report.keyWords.map(({ lemma, examples }) => [
        lemma,
        examples.map(({ chapterIndex }) => chapterIndex),
      ]),
    )
  }

  it('quotes the whole book up to the next chapter', async () => {
    expect(await chaptersQuoted({})).toMatchObject({
      lantern: [0, 1],
      coffin: [],
    })
  })

  it('takes a position past the end for the last chapter', async () => {
    expect(await chaptersQuoted({ current: 99 })).toMatchObject({
      lantern: [0, 1, 2],
    })
  })

  it('lists one chapter’s words', async () => {
    const quoted = await chaptersQuoted({ chapter: 0 })
    expect(quoted.lantern).toEqual([0])
    expect(quoted).not.toHaveProperty('heron')
  })
})

describe('the command', () => {
  it('prints the report as JSON', () => {
    const { status, stdout } = analyze(book, '--level', '0', '--json')
    const report = JSON.parse(stdout)
    expect(status).toBe(0)
    expect(report).toMatchObject({
      outcome: 'ready',
      title: 'mill',
      totalTokens: 16,
      coverage: 0,
    })
    expect(report.keyWords).toContainEqual({
      lemma: 'heron',
      gloss: expect.any(String),
      count: 1,
      examples: [
        {
          chapterIndex: 1,
          text: 'Two herons stood by the lantern.',
          start: 4,
          end: 10,
        },
      ],
    })
  })

  it('prints a summary', () => {
    expect(analyze(book).stdout).toMatch(
      /^mill\n3 chapters, 16 tokens\nCoverage \d/,
    )
  })

  it('prints the dictionary', () => {
    const [first] = JSON.parse(analyze('--dictionary', '--json').stdout)
    expect(first).toMatchObject({ frequencyRank: 1, forms: expect.any(Array) })
  })

  it('exits with 1 for a refused file', () => {
    const { status, stdout } = analyze(fileWith('empty.txt', ''), '--json')
    expect([status, JSON.parse(stdout)]).toEqual([
      1,
      { outcome: 'unreadable', reason: 'no-text' },
    ])
  })

  it.each([
    ['Usage', []],
    ['--level must be a whole number', [book, '--level', 'high']],
    ['--chapter must be from 0 to 2', [book, '--chapter', '3']],
    ['no such file', [join(folder, 'absent.txt')]],
  ])('exits with 2 and says "%s"', (message, args) => {
    expect(analyze(...args)).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining(message),
    })
  })
})

describe('meanings', () => {
  it('lists the unknown expressions with their allowed sentences', () => {
    const text = `${BOOK.replace('lit a', 'could not put up with a')} He put up with it.`
    const file = fileWith('phrases.txt', text)
    const found = (level: string) =>
      JSON.parse(
        analyze(file, '--level', level, '--json').stdout,
      ).expressions.find(({ lemma }) => lemma === 'put up with')
    expect(found('1000')).toMatchObject({
      count: 2,
      examples: [{ chapterIndex: 0, start: 21, end: 32 }],
    })
    expect(found('20000')).toBeUndefined()
  })

  it('explains each use that a file lists', () => {
    const text = 'An owl saw Mr. Pell in spite of it.'
    const uses = [3, 15, 23].map((start) => ({ text, start }))
    const file = fileWith('uses.json', JSON.stringify(uses))
    expect(
      JSON.parse(analyze('--explain', file, '--json').stdout),
    ).toMatchObject([
      { kind: 'word', lemma: 'owl', pos: 'n', sure: true },
      { kind: 'name' },
      { kind: 'expression', lemma: 'in spite of' },
    ])
  })

  it('says what --explain wants of a file that is not that', () => {
    const file = fileWith('bad.json', '[{ "text": "Hi", "start": 9 }]')
    const { status, stderr } = analyze('--explain', file)
    expect([status, stderr]).toEqual([
      2,
      expect.stringContaining('past the text'),
    ])
  })
})
