import {
  MOST_ASIDES,
  MOST_MODIFIERS,
  type Pattern,
  type Piece,
} from '@/services/expressions/pattern'
import { LONGEST_NOUN_PHRASE } from '@/services/grammar/phrases'
import { CONTRACTED } from '@/services/grammar/usage'
import {
  DETERMINER,
  POSSESSIVE,
  PREPOSITION,
  TRAITS,
} from '@/services/grammar/word-kinds'

import type { Lexicon } from './lexicon'
import { isVerb } from './parse-piece'

const CONTRACTED_WORDS = [...CONTRACTED.values()].flat()

/** The ranks of which one must stand in the piece's place, if it is only words. */
function ranksIn(piece: Piece, lexicon: Lexicon) {
  const { spellings = [], ranks = [] } = piece
  const isOpen =
    piece.roles ?? piece.traits ?? piece.edge ?? piece.clause ?? piece.phrase
  if (isOpen || piece.stretch || piece.isOptional || piece.isExcluded) return []
  // The matcher reads cannot as can.
  const words = spellings.includes('can') ? [...spellings, 'cannot'] : spellings
  return [...new Set([...ranks, ...words.flatMap(lexicon.ranksOf)])]
}

/** By Zipf's law. */
const commonness = (ranks: number[]) =>
  ranks.length === 0 ? Infinity : ranks.reduce((sum, rank) => sum + 1 / rank, 0)

/** Such a word may have no position of its own. */
const mayBeContracted = ({ spellings, ranks }: Piece, lexicon: Lexicon) =>
  CONTRACTED_WORDS.some((word) =>
    spellings ? spellings.includes(word) : ranks?.includes(lexicon.rankOf(word)),
  )

/** No contraction is joined to at, a or one's, so the will after them is a word. */
const bearsNoContraction = (piece: Piece | undefined, lexicon: Lexicon) =>
  piece !== undefined &&
  !piece.isOptional &&
  !piece.isExcluded &&
  (piece.spellings?.map((word) => TRAITS[lexicon.kindOf(word)]) ?? [piece.traits]).every(
    (traits) => [PREPOSITION, DETERMINER, POSSESSIVE].includes(traits ?? 0),
  ) &&
  !(piece.ranks ?? piece.roles ?? piece.phrase)

function mostWordsIn(piece: Piece) {
  const asides = piece.mayFollowAside ? MOST_ASIDES : 0
  if (piece.isExcluded) return 0
  if (piece.stretch) return piece.stretch === 'gap' ? Infinity : MOST_MODIFIERS
  if (piece.phrase) return LONGEST_NOUN_PHRASE
  return asides + (piece.traits === POSSESSIVE ? MOST_MODIFIERS : 1)
}

/** The rarest word with no object before it, which could not be matched backwards. */
export function findLead(pieces: Piece[], lexicon: Lexicon) {
  const barrier = pieces.findIndex(
    ({ phrase, isContext, traits }, at) =>
      (phrase && !isContext) || (traits === POSSESSIVE && !isContext && at > 0),
  )
  const costs = pieces.map((piece, at) =>
    piece.isContext || (barrier >= 0 && at > barrier)
      ? Infinity
      : commonness(ranksIn(piece, lexicon)) + (mayBeContracted(piece, lexicon) ? 100 : 0),
  )
  // A passive is told by its verb, so a verb that takes an object leads.
  const verb = pieces.findIndex((own, at) => isVerb(own) && costs[at] < 1)
  const hasObject = pieces.some(({ phrase }, at) => phrase && at > verb)
  if (Math.min(...costs) === Infinity)
    throw new Error('A pattern needs a plain word before any OBJ')
  return verb >= 0 && hasObject ? verb : costs.indexOf(Math.min(...costs))
}

/** The words by which a pattern is found. A reach is negative to the left. */
export type KeyWords = {
  trigger: number[]
  partner?: { ranks: number[]; reach: number; isLead: boolean }
}

/** The words besides the lead that must stand within some reach of it. */
function otherWords({ before, lead, after }: Omit<Pattern, 'expression'>, lexicon: Lexicon) {
  const inOrder = [...[...before].reverse(), lead, ...after]
  return [after, before].flatMap((side) => {
    let reach = 0
    return side.flatMap((piece) => {
      reach += mostWordsIn(piece)
      const ranks = ranksIn(piece, lexicon)
      const hasPosition =
        !mayBeContracted(piece, lexicon) ||
        bearsNoContraction(inOrder[inOrder.indexOf(piece) - 1], lexicon)
      return ranks.length > 0 && reach < Infinity && hasPosition
        ? { ranks, reach: side === after ? reach : -reach }
        : []
    })
  })
}

/** A try that fails costs about as much as looking at this many words. */
const COST_OF_TRY = 30
/** The share of a text that the commonest word has. */
const ZIPF_SHARE = 0.1

/** Of the ways to find a pattern, the one that should cost a book least. */
export function findKeyWords(pattern: Omit<Pattern, 'expression'>, lexicon: Lexicon): KeyWords {
  const lead = ranksIn(pattern.lead, lexicon)
  const ways = otherWords(pattern, lexicon).flatMap(({ ranks, reach }) => [
    { trigger: lead, partner: { ranks, reach, isLead: false } },
    { trigger: ranks, partner: { ranks: lead, reach: -reach, isLead: true } },
  ])
  const costOf = ({ trigger, partner }: (typeof ways)[number]) =>
    commonness(trigger) *
    Math.abs(partner.reach) *
    (1 + commonness(partner.ranks) * ZIPF_SHARE * COST_OF_TRY)
  return ways.sort((a, b) => costOf(a) - costOf(b))[0] ?? { trigger: lead }
}
