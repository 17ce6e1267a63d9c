import fc from 'fast-check'

import { analyseBook } from '@/services/analysis/analyse-book'
import {
  countInChapter,
  MAX_SENTENCE_REFS,
  type SentenceRef,
  unpackRefs,
} from '@/services/analysis/book-lemma'
import { readWords } from '@/services/analysis/read-words'
import { formAt } from '@/services/analysis/word-stream'
import { findWords } from '@/services/analysis/words'
import { dictionary } from '@/services/dictionary/bundled'
import { Cancelled, createCheckpoint, uninterrupted } from '@/services/pacing'

import { analyse } from './support'

it('counts by chapter, empty ones too', async () => {
  const analysis = await analyse('a heron, a heron', '', '12', 'two herons')
  expect(analysis).toMatchObject({ tokenCounts: [4, 0, 0, 2], totalTokens: 6 })
  expect(analysis.lemmas).toContainEqual({
    lemma: 'heron',
    countTotal: 3,
    countByChapter: [0, 2, 3, 1],
    sentenceRefs: [0, 2, 5, 0, 11, 5, 3, 4, 6],
  })
})

it('gives nothing for no chapters', async () => {
  expect(await analyse()).toMatchObject({
    lemmas: [],
    tokenCounts: [],
    totalTokens: 0,
  })
})

it('agrees with a plain count, wherever its steps fall', async () => {
  const word = fc.constantFrom('a', 'heron', 'lantern', 'countenance', 'zzyzx')
  const gap = fc.constantFrom(' ', ', ', '\n', '—', '--', '.” “')
  const chapter = fc
    .tuple(fc.array(fc.tuple(word, gap)), fc.constantFrom(1, 1, 3, 9000))
    .map(([pairs, times]) => pairs.flat().join('').repeat(times).trim())

  const agrees = fc.asyncProperty(
    fc.array(chapter, { maxLength: 5 }),
    async (chapters) => {
      const uses: Record<string, SentenceRef[]> = {}
      chapters.forEach((text, chapterIndex) => {
        for (const { 0: lemma, index } of text.matchAll(/[a-z]+/g))
          (uses[lemma] ??= []).push({
            chapterIndex,
            offset: index,
            length: lemma.length,
          })
      })

      const { lemmas } = await analyse(...chapters)
      expect(lemmas).toHaveLength(Object.keys(uses).length)
      for (const record of lemmas) {
        const own = uses[record.lemma]
        expect(record.countTotal).toBe(own.length)
        expect(unpackRefs(record.sentenceRefs)).toEqual(
          own.slice(0, MAX_SENTENCE_REFS),
        )
        for (const index of chapters.keys())
          expect(countInChapter(record, index)).toBe(
            own.filter((use) => use.chapterIndex === index).length,
          )
      }
    },
  )
  await fc.assert(agrees, { seed: 1, numRuns: 30 })
})

it('finds by its short cuts the words that the full rules find', async () => {
  const part = fc.constantFrom(
    ...'moss Moss to day re oh ho a I b th zzyzx goin countenance 3 café'.split(
      ' ',
    ),
  )
  const run = fc.array(part, { minLength: 1, maxLength: 3 })
  const text = fc
    .sample(run, { seed: 1, numRuns: 3000 })
    .map((parts) => parts.join('-'))
    .join(' ')
  const { stream } = await readWords([text], dictionary, uninterrupted)
  const spans = findWords(text, dictionary)
  expect([...stream.offsets]).toEqual(spans.map(({ offset }) => offset))
  expect(spans.map((_, at) => formAt(stream, at))).toMatchObject(
    spans.map(({ offset: _, ...span }) => span),
  )
})

it('never takes one run for another', async () => {
  const letter = fc.constantFrom(...'bqzxßł')
  const endings = fc.sample(
    fc.string({ unit: letter, minLength: 1, maxLength: 6 }),
    { seed: 1, numRuns: 20_000 },
  )
  const words = ['zq', 'zzzz', 'extraordinar'].flatMap((stem) =>
    endings.map((ending) => stem + ending),
  )
  const { stream } = await readWords(
    [words.join(' ')],
    dictionary,
    uninterrupted,
  )
  expect(
    words.filter((word, at) => formAt(stream, at).spelling !== word),
  ).toEqual([])
  expect(stream.forms).toHaveLength(new Set(words).size)
})

it.each([
  ['one-letter words', 'a '.repeat(60_000).trim(), 60_000],
  ['one endless compound', 'a-'.repeat(60_000), 60_000],
  ['one endless word', 'z'.repeat(120_000), 1],
  ['one endless plural', 's'.repeat(120_000), 1],
])('copes with %s', async (_, text, totalTokens) => {
  expect((await analyse(text)).totalTokens).toBe(totalTokens)
})

describe('a long chapter', () => {
  const chapters = ['the heron stood. '.repeat(50_000)]

  it('is read in small steps of rising progress', async () => {
    const shares: number[] = []
    await analyseBook(
      chapters,
      dictionary,
      async (share) => void shares.push(share),
    )
    const steps = [...shares.slice(1), 1].map((share, i) => share - shares[i])
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0)
    expect(Math.max(...steps)).toBeLessThan(0.25)
  })

  it('can be cancelled', async () => {
    let steps = 0
    const checkpoint = createCheckpoint(undefined, () => ++steps > 3)
    await expect(
      analyseBook(chapters, dictionary, checkpoint),
    ).rejects.toBeInstanceOf(Cancelled)
    expect(steps).toBe(4)
  })
})
