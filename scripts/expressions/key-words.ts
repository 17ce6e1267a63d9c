import {
  CLUE_REACH,
  LONGEST_GAP,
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
  REFLEXIVE,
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
    spellings
      ? spellings.includes(word)
      : ranks?.includes(lexicon.rankOf(word)),
  )

/** No contraction is joined to at, a or one's, so the will after them is a word. */
const bearsNoContraction = (piece: Piece | undefined, lexicon: Lexicon) =>
  piece !== undefined &&
  !piece.isOptional &&
  !piece.isExcluded &&
  (
    piece.spellings?.map((word) => TRAITS[lexicon.kindOf(word)]) ?? [
      piece.traits,
    ]
  ).every((traits) =>
    [PREPOSITION, DETERMINER, POSSESSIVE].includes(traits ?? 0),
  ) &&
  !(piece.ranks ?? piece.roles ?? piece.phrase)

function mostWordsIn(piece: Piece) {
  const asides = piece.mayFollowAside ? MOST_ASIDES : 0
  if (piece.isExcluded) return 0
  if (piece.stretch)
    return piece.stretch === 'gap' ? LONGEST_GAP + 1 : MOST_MODIFIERS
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
      : commonness(ranksIn(piece, lexicon)) +
        (mayBeContracted(piece, lexicon) ? 100 : 0),
  )
  // A passive is told by its verb, so a verb that takes an object leads.
  const verb = pieces.findIndex((own, at) => isVerb(own) && costs[at] < 1)
  const hasObject = pieces.some(({ phrase }, at) => phrase && at > verb)
  if (Math.min(...costs) === Infinity)
    throw new Error('A pattern needs a plain word before any OBJ')
  return verb >= 0 && hasObject ? verb : costs.indexOf(Math.min(...costs))
}

type Words = Omit<Pattern, 'expression'>

/** The words by which a pattern is found. A reach is negative to the left. */
export type KeyWords = {
  trigger: number[]
  partner?: { ranks: number[]; reach: number; isLead: boolean }
  clues?: number[]
}

/** The ranks that a piece asks for, if it takes nothing else: its words, or its phrase's heads. */
function ranksAskedBy(piece: Piece, lexicon: Lexicon) {
  const { phrase, traits, ...rest } = piece
  if (
    rest.roles ??
    rest.edge ??
    rest.clause ??
    rest.isOptional ??
    rest.isExcluded
  )
    return []
  if (traits && traits !== REFLEXIVE) return []
  if (phrase && (phrase.classes || !phrase.ranks)) return []
  return [
    ...ranksIn(rest, lexicon),
    ...(phrase?.ranks ?? []),
    ...(traits ? lexicon.reflexives : []),
  ]
}

/** The words besides the lead that a match has, and how far from it at most. */
function otherWords({ before, lead, after }: Words, lexicon: Lexicon) {
  const inOrder = [...[...before].reverse(), lead, ...after]
  return [after, before].flatMap((side) => {
    let reach = 0
    let isJoined = true
    return side.flatMap((piece) => {
      reach += mostWordsIn(piece)
      if (piece.stretch === 'gap') isJoined = false
      const ranks = ranksAskedBy(piece, lexicon)
      const hasPosition =
        !mayBeContracted(piece, lexicon) ||
        bearsNoContraction(inOrder[inOrder.indexOf(piece) - 1], lexicon)
      // A head may stand on the other side of a passive, or beyond a comma.
      const mayBePartner = isJoined && !piece.phrase
      return ranks.length > 0 && hasPosition
        ? { ranks, reach: side === after ? reach : -reach, mayBePartner }
        : []
    })
  })
}

/** A try that fails costs about as much as looking at this many words. */
const COST_OF_TRY = 30
/** The share of a text that the commonest word has. */
const ZIPF_SHARE = 0.1

/** Of the ways to find a pattern, the one that should cost a book least. */
export function findKeyWords(pattern: Words, lexicon: Lexicon): KeyWords {
  const lead = ranksIn(pattern.lead, lexicon)
  const others = otherWords(pattern, lexicon)
  const ways = others
    .filter((own) => own.mayBePartner)
    .flatMap(({ ranks, reach }) => [
      { trigger: lead, partner: { ranks, reach, isLead: false } },
      { trigger: ranks, partner: { ranks: lead, reach: -reach, isLead: true } },
    ])
  const costOf = ({ trigger, partner }: (typeof ways)[number]) =>
    commonness(trigger) *
    Math.abs(partner.reach) *
    (1 + commonness(partner.ranks) * ZIPF_SHARE * COST_OF_TRY)
  const way: KeyWords = ways.sort((a, b) => costOf(a) - costOf(b))[0] ?? {
    trigger: lead,
  }

  const [clues] = others
    .filter(({ reach }) => Math.abs(reach) <= CLUE_REACH)
    .map(({ ranks }) => ranks)
    .concat(pattern.near ? [pattern.near] : [])
    .filter((ranks) => ranks !== way.trigger && ranks !== way.partner?.ranks)
    .filter((ranks) => commonness(ranks) * ZIPF_SHARE * CLUE_REACH * 2 < 1)
    .sort((a, b) => commonness(a) - commonness(b))
  return { ...way, clues }
}
