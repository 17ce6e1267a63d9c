import { CONTRACTED } from '@/services/grammar/usage'

import type { Lexicon } from './lexicon'
import type { Piece } from './parse-piece'

/** The matcher reads cannot as can, and then not. */
export const spellingsOf = ({ spellings = [] }: Piece) =>
  spellings.includes('can') ? [...spellings, 'cannot'] : spellings

export const isOnlyWords = (piece: Piece) =>
  (piece.roles ??
    piece.traits ??
    piece.edge ??
    piece.clause ??
    piece.phrase ??
    piece.stretch) === undefined

/** The ranks of the lemmas that a piece lists. */
export const wordsOf = (piece: Piece, lexicon: Lexicon) => [
  ...new Set([
    ...(piece.ranks ?? []),
    ...spellingsOf(piece).flatMap(lexicon.ranksOf),
  ]),
]

/** The share of a text that the commonest word has. */
const ZIPF_SHARE = 0.1

/** By Zipf's law. */
export const shareOfWords = (ranks: number[]) =>
  ranks.reduce((sum, rank) => sum + ZIPF_SHARE / rank, 0)

export const contractionsOf = ({ spellings, ranks }: Piece, lexicon: Lexicon) =>
  [...CONTRACTED]
    .filter(([, words]) =>
      words.some(
        (word) =>
          spellings?.includes(word) || ranks?.includes(lexicon.rankOf(word)),
      ),
    )
    .map(([contraction]) => contraction)
