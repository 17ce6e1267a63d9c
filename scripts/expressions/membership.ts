import {
  ACROSS_CLAUSES,
  IN_CLAUSE,
  type Pattern,
} from '@/services/expressions/pattern'

import type { Lexicon } from './lexicon'

/** By rank: how far the patterns reach that have the lemma as a word of their own. */
export function packMembership(
  patterns: Omit<Pattern, 'expression'>[],
  lexicon: Lexicon,
) {
  const byRank: number[] = []
  for (const { before, lead, after } of patterns) {
    const pieces = [...before, lead, ...after]
    const hasGap = pieces.some(({ stretch }) => stretch === 'gap')
    for (const { isContext, ranks = [], spellings = [] } of pieces) {
      if (isContext) continue
      for (const rank of [...ranks, ...spellings.flatMap(lexicon.ranksOf)])
        byRank[rank] = hasGap ? ACROSS_CLAUSES : (byRank[rank] ?? IN_CLAUSE)
    }
  }
  return Array.from(byRank, (membership = 0) => membership)
}
