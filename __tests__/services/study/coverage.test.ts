import { toBookContent } from '@/services/storage/book-content'
import { countsIn, measureChapters } from '@/services/study/chapters'
import {
  daysToTarget,
  measureCoverage,
  standingOf,
} from '@/services/study/coverage'

import { readerWith, totalsOf, word, wordsOf } from '../../support/words'

const measure = (counts, reader = {}, target = 95) =>
  measureCoverage(totalsOf(counts), readerWith(reader), target)
const lemmasOf = ({ keyWords }) => keyWords.map(({ lemma }) => lemma)

it('adds the commonest unknown words until the target is reached', () => {
  const rare = { gaunt: 9, gorse: 9, ember: 9, wick: 9, shawl: 9 }
  expect(
    measure({ ...rare, sullen: 10, the: 900, lantern: 30, hearth: 15 }),
  ).toMatchObject({
    totalTokens: 1000,
    percent: 90,
    wordsToTarget: 3,
    targetMet: false,
  })
})

it('rounds down, so that 94.99% does not pass for the target', () => {
  expect(measure({ the: 9499, lantern: 501 })).toMatchObject({
    percent: 94.9,
    targetMet: false,
  })
  expect(measure({ the: 95, lantern: 5 })).toMatchObject({
    percent: 95,
    targetMet: true,
    wordsToTarget: 0,
  })
})

it.each([
  ['the', undefined, 'known'],
  ['the', 'new', 'unknown'],
  ['the', 'learning', 'learning'],
  ['lantern', undefined, 'unknown'],
  ['lantern', 'review', 'known'],
  ['lantern', 'known', 'known'],
])('takes %s in the state %s as %s', (lemma, state, standing) => {
  const words = state ? wordsOf(word(lemma, { state })) : wordsOf()
  expect(standingOf(lemma, readerWith({ words }))).toBe(standing)
})

it('knows a word whose rank is exactly the level', () => {
  const levelRank = word('lantern').frequencyRank
  expect(standingOf('lantern', readerWith({ levelRank }))).toBe('known')
  expect(standingOf('lantern', readerWith({ levelRank: levelRank - 1 }))).toBe(
    'unknown',
  )
})

it('moves only the projection for a word being learned', () => {
  const words = wordsOf(word('lantern', { state: 'learning' }))
  const coverage = measure(
    { the: 80, lantern: 10, hearth: 6, wick: 4 },
    { words },
  )
  expect(coverage).toMatchObject({
    percent: 80,
    projectedPercent: 90,
    wordsToTarget: 2,
    learningToTarget: 1,
  })
  expect(daysToTarget(coverage, 1)).toBe(1)
})

it('counts unrecognised words, and says how far study can go', () => {
  const coverage = measure({ the: 80, lantern: 10, brillig: 10 })
  expect(coverage).toMatchObject({
    percent: 80,
    wordsToTarget: 1,
    ceilingPercent: 90,
  })
  expect(lemmasOf(coverage)).toEqual(['lantern'])
})

it('leaves a marked name out of the totals and the list', () => {
  expect(
    measure({ the: 80, darling: 20 }, { names: ['darling'] }),
  ).toMatchObject({ totalTokens: 80, percent: 100, keyWords: [] })
})

describe('by chapter', () => {
  const lemmas = [
    { lemma: 'the', countTotal: 14, countByChapter: [0, 5, 1, 9] },
    { lemma: 'gorse', countTotal: 6, countByChapter: [0, 5, 1, 1] },
    { lemma: 'cliff', countTotal: 1, countByChapter: [1, 1] },
    { lemma: 'wick', countTotal: 4, countByChapter: [1, 4] },
    { lemma: 'brillig', countTotal: 5, countByChapter: [1, 5] },
  ]
  const chapters = [10, 20].map((tokenCount, index) => ({
    index,
    title: `${index}`,
    tokenCount,
  }))

  it('sorts by the count in that chapter, then by rank', () => {
    const coverage = measureCoverage(countsIn(lemmas, 1), readerWith(), 95)
    expect(lemmasOf(coverage)).toEqual(['wick', 'cliff', 'gorse'])
  })

  it('gives each row its coverage and its words to study', () => {
    const content = toBookContent(chapters, { lemmas, expressions: [] })
    expect(measureChapters(content, readerWith())).toMatchObject([
      { percent: 50, unknownWords: 1 },
      { percent: 45, unknownWords: 3 },
    ])
    expect(
      measureChapters(content, readerWith({ names: ['gorse'] })),
    ).toMatchObject([
      { percent: 100, unknownWords: 0 },
      { percent: 47.3, unknownWords: 2 },
    ])
  })
})
