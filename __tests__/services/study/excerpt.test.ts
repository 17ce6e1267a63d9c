import fc from 'fast-check'

import { dictionary } from '@/services/dictionary/bundled'
import { dictionaryExcerpt, foldAroundWord } from '@/services/study/excerpt'

const highlightOf = ({ text, start, end }) => text.slice(start, end)

it('folds a long sentence at spaces, and keeps its word highlighted', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.nat(120), (before, after) => {
      const text = `${'before '.repeat(before)}lantern${' after'.repeat(after)}`
      const start = text.indexOf('lantern')
      const folded = foldAroundWord({ text, start, end: start + 7 })
      expect(highlightOf(folded)).toBe('lantern')
      expect(folded.text).toMatch(/^(… )?(before )*lantern( after)*( …)?$/)
      expect(folded.text.length).toBeLessThanOrEqual(220)
      expect(folded.text === text).toBe(text.length <= 220)
    }),
    { seed: 1 },
  )
})

it("highlights the word's own form in the dictionary's example", () => {
  const excerptOf = (lemma, example) =>
    dictionaryExcerpt({ ...dictionary.find(lemma), example }, dictionary)
  expect(highlightOf(excerptOf('goose', 'Two Geese flew by.'))).toBe('Geese')
  expect(excerptOf('art', 'They parted over art.')).toMatchObject({
    start: 17,
    end: 20,
  })
})
