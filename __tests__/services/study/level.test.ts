import pool from '@/assets/level-check.json'
import { dictionary } from '@/services/dictionary/bundled'
import {
  BANDS,
  bandToOffer,
  drawLevelCheck,
  scoreLevelCheck,
} from '@/services/study/level'

import { word, wordsOf } from '../../support/words'

const draw = () => drawLevelCheck(pool, Math.random)

it('draws 30 real words over every band and 5 fakes, afresh each time', () => {
  const items = draw()
  expect(new Set(items.map((item) => item.word)).size).toBe(35)
  expect(
    [...BANDS, undefined].map(
      (own) => items.filter(({ band }) => band === own).length,
    ),
  ).toEqual([4, 4, 5, 5, 4, 4, 4, 5])
  expect(draw()).not.toEqual(items)
})

it.each([
  ['nothing', {}, 1000],
  ['four of five at 3k', { 1000: 4, 2000: 4, 3000: 4 }, 3000],
  ['three of four at 8k', { 5000: 5, 8000: 3 }, 5000],
  ['a band above a failed one', { 1000: 4, 12000: 4 }, 12_000],
  ['one fake', { 5000: 5, fake: 1 }, 5000],
  ['two fakes', { 5000: 5, fake: 2 }, 3000],
  ['fakes at the lowest band', { 1000: 4, fake: 5 }, 1000],
])('scores a reader who knows %s', (_, quota, band) => {
  const items = draw()
  const left = { ...quota }
  const known = items.map((item) => left[item.band ?? 'fake']-- > 0)
  expect(scoreLevelCheck(items, known).band).toBe(band)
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

  it('does not count words that were learned here', () => {
    expect(offerAfter([30, { state: 'known', stage: 6 }])).toBeUndefined()
  })
})
