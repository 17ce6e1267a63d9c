import fc from 'fast-check'

import { foldAroundWord } from '@/services/study/excerpt'

it('folds a long sentence at spaces around its word', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.nat(120), (before, after) => {
      const text = `${'before '.repeat(before)}lantern${' after'.repeat(after)}`
      const start = text.indexOf('lantern')
      const fold = foldAroundWord({ text, start, end: start + 7 })
      const shown = text.slice(fold.start, fold.end)
      expect(shown).toMatch(/^(before )*lantern( after)*$/)
      expect(shown.length).toBeLessThanOrEqual(220)
      expect(shown === text).toBe(text.length <= 220)
    }),
    { seed: 1 },
  )
})
