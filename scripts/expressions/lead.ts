import type { Lexicon } from './lexicon'
import { isVerb, type Piece } from './parse-piece'
import {
  contractionsOf,
  isOnlyWords,
  shareOfWords,
  wordsOf,
} from './piece-words'

/** A word that may be contracted may have no position of its own. */
const COST_OF_CONTRACTION = 100

function costAsLead(piece: Piece, lexicon: Lexicon) {
  if (piece.isContext || piece.isOptional || !isOnlyWords(piece))
    return Infinity
  const mayBeContracted = contractionsOf(piece, lexicon).length > 0
  return (
    shareOfWords(wordsOf(piece, lexicon)) +
    (mayBeContracted ? COST_OF_CONTRACTION : 0)
  )
}

/** The rarest word with no object before it, which could not be matched backwards. */
export function findLead(pieces: Piece[], lexicon: Lexicon) {
  const barrier = pieces.findIndex(
    ({ phrase, isContext }) => phrase && !isContext,
  )
  const costs = pieces.map((piece, at) =>
    barrier >= 0 && at > barrier ? Infinity : costAsLead(piece, lexicon),
  )
  // A passive is told by its verb, so a verb that takes an object leads.
  const verb = pieces.findIndex(
    (own, at) => isVerb(own) && costs[at] < COST_OF_CONTRACTION,
  )
  const hasObject = pieces.some(({ phrase }, at) => phrase && at > verb)
  if (Math.min(...costs) === Infinity)
    throw new Error('A pattern needs a plain word before any OBJ')
  return verb >= 0 && hasObject ? verb : costs.indexOf(Math.min(...costs))
}
