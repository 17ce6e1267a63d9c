import {
  ACROSS_CLAUSES,
  AS_TRIGGER,
  IN_CLAUSE,
  type Pattern,
} from '@/services/expressions/pattern'

import type { KeyWords } from './key-words'
import type { Lexicon } from './lexicon'

/** By rank: how far away the trigger may be of a pattern that has the lemma as a word of its own. */
export function packMembership(
  patterns: Omit<Pattern, 'expression'>[],
  keyWords: KeyWords[],
  lexicon: Lexicon,
) {
  const byRank: number[] = []
  patterns.forEach(({ before, lead, after }, index) => {
    const pieces = [...before, lead, ...after]
    const ranksByPiece = pieces.map(({ ranks = [], spellings = [] }) =>
      ranks.concat(spellings.flatMap(lexicon.ranksOf)),
    )
    const isTrigger = (rank: number) =>
      keyWords[index].trigger.includes(rank) &&
      ranksByPiece.filter((ranks) => ranks.includes(rank)).length === 1
    const hasGap = pieces.some(({ stretch }) => stretch === 'gap')
    const otherwise = hasGap ? ACROSS_CLAUSES : IN_CLAUSE
    const own = ranksByPiece.filter((_, at) => !pieces[at].isContext).flat()
    for (const rank of own)
      byRank[rank] = Math.max(
        byRank[rank] ?? 0,
        isTrigger(rank) ? AS_TRIGGER : otherwise,
      )
  })
  return Array.from(byRank, (membership = 0) => membership)
}
