import fc from 'fast-check'

import pool from '@/assets/level-check.json'
import { dictionary } from '@/services/dictionary/bundled'
import {
  BANDS,
  bandToOffer,
  drawLevelCheck,
  nextLevelItem,
  scoreLevelCheck,
} from '@/services/study/level'

import { word, wordsOf } from '../../support/words'

function takeCheck(knows, random = Math.random) {
  const drawn = drawLevelCheck(pool, random)
  const answers = []
  for (let item; (item = nextLevelItem(drawn, answers));)
    answers.push({ ...item, known: knows(item, answers.length) })
  return answers
}

it('asks 30 different real words and 5 fakes, whatever the answers', () => {
  const replies = fc.array(fc.boolean(), { minLength: 35, maxLength: 35 })
  fc.assert(
    fc.property(replies, (known) => {
      const answers = takeCheck((_, index) => known[index])
      const asked = answers.map((item) => item.word).filter(Boolean)
      expect(new Set(asked).size).toBe(35)
      expect(asked.filter((own) => pool.fakes.includes(own))).toHaveLength(5)
      expect(answers[0].band).toBe(1000)
    }),
    { examples: [[Array(35).fill(false)], [Array(35).fill(true)]] },
  )
})

it.each(BANDS)('finds a reader who knows every word up to %i', (level) => {
  expect(scoreLevelCheck(takeCheck(({ band }) => band <= level)).band).toBe(
    level,
  )
})

it("finds a simulated learner's band at least 68% of the time", () => {
  const LEARNERS = 10_000
  let seed = 1
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647
  const middles = BANDS.map((band, i) => (band + (BANDS[i - 1] ?? 0)) / 2)
  let found = 0
  for (let i = 0; i < LEARNERS; i++) {
    const half = 1800 * (25_000 / 1800) ** random()
    const slope = 2.5 + 1.5 * random()
    const chance = (rank) => 1 / (1 + (rank / half) ** slope)
    const answers = takeCheck(
      (item) => !!item.band && random() < chance(dictionary.rankOf(item.word)),
      random,
    )
    const own = BANDS[middles.findLastIndex((rank) => chance(rank) >= 0.8)]
    if (scoreLevelCheck(answers).band === own) found++
  }
  expect(found / LEARNERS).toBeGreaterThanOrEqual(0.68)
})

it.each([
  ['nothing', { 1000: [0, 30] }, 1000],
  ['four of five at 3k', { 2000: [4, 4], 3000: [4, 5] }, 3000],
  ['12 of 15 at 5k', { 3000: [4, 4], 5000: [12, 15] }, 5000],
  ['three of four at 8k', { 5000: [5, 5], 8000: [3, 4] }, 5000],
  ['a band above a failed one', { 8000: [1, 4], 12000: [4, 4] }, 12_000],
  ['one fake', { 5000: [5, 5], fake: [1, 5] }, 5000],
  ['two fakes', { 5000: [5, 5], fake: [2, 5] }, 3000],
  ['fakes at the lowest band', { 1000: [4, 4], fake: [5, 5] }, 1000],
])('scores a reader who knows %s', (_, tallies, band) => {
  const answers = Object.entries(tallies).flatMap(([own, [known, length]]) =>
    Array.from({ length }, (_, i) => ({
      band: Number(own) || undefined,
      known: i < known,
    })),
  )
  expect(scoreLevelCheck(answers).band).toBe(band)
})

describe('the offer to raise the band', () => {
  const offerAfter = (...groups) =>
    bandToOffer(
      3000,
      wordsOf(
        ...groups
          .flatMap(([length, fields]) => Array(length).fill(fields))
          .map((fields, i) => word(dictionary.entryAt(3001 + i).lemma, fields)),
      ),
    )
  const [knew, learning] = [{ state: 'known' }, { state: 'learning' }]

  it('comes once enough answers in the next band would pass the check', () => {
    expect(offerAfter([16, knew], [4, learning])).toBe(5000)
    expect(offerAfter([15, knew], [5, learning])).toBeUndefined()
    expect(offerAfter([19, knew])).toBeUndefined()
  })

  it('takes a word picked for study as not known', () => {
    expect(offerAfter([20, knew], [38, { state: 'new' }])).toBeUndefined()
  })

  it('does not count expressions, which the level check does not ask', () => {
    expect(
      offerAfter([19, knew], [1, { ...knew, lemma: 'by and by' }]),
    ).toBeUndefined()
  })

  it('does not count words that were learned here', () => {
    expect(offerAfter([30, { state: 'known', stage: 6 }])).toBeUndefined()
  })
})
