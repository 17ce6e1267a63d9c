import {
  EDGE,
  type Gate,
  GATE_LENGTH,
  UNTOLD,
} from '@/services/expressions/gates'
import type { Piece } from '@/services/expressions/pattern'
import { MODIFIER_ROLES, NOUN_ROLES } from '@/services/grammar/phrases'
import {
  ASIDE,
  AUXILIARY,
  DEGREE,
  DETERMINER,
  NUMERAL,
  POSSESSIVE,
  PREPOSITION,
  SUBJECT,
  TRAITS,
} from '@/services/grammar/word-kinds'

import { type Kinds, kindsOf, type Lexicon } from './lexicon'

/**
 * A gate must admit whatever the matcher would take in its place, so these
 * rules follow match-pattern.ts. A test holds the two together.
 */
export const ANYTHING = (1n << BigInt(TRAITS.length)) - 1n
const EDGES = kindsOf([EDGE])

const withTraits = (traits: number) =>
  kindsOf(TRAITS.flatMap((own, kind) => (own & traits ? kind : [])))

const PHRASE_OPENERS = ANYTHING & ~withTraits(PREPOSITION | AUXILIARY) & ~EDGES
const ASIDES = withTraits(ASIDE)

const modifiers = (lexicon: Lexicon) =>
  withTraits(DETERMINER | NUMERAL | DEGREE) |
  lexicon.kindsInRoles(MODIFIER_ROLES)

/** The kinds of the single words that fit a piece. */
export const kindsFitting = (piece: Piece, lexicon: Lexicon): Kinds =>
  kindsOf((piece.spellings ?? []).map(lexicon.kindOf)) |
  lexicon.kindsOfRanks(piece.ranks ?? []) |
  (piece.traits ? withTraits(piece.traits) : 0n) |
  (piece.roles ? lexicon.kindsInRoles(piece.roles) : 0n) |
  (piece.clause ? withTraits(SUBJECT) | kindsOf([lexicon.kindOf('that')]) : 0n)

/** The kinds that can stand next to the lead, given the pieces on that side. */
export function kindsBeside(
  [piece, ...farther]: Piece[],
  isForward: boolean,
  lexicon: Lexicon,
): Kinds {
  if (
    !piece ||
    piece.stretch === 'gap' ||
    (piece.phrase && !isForward && !piece.isExcluded)
  )
    return ANYTHING
  const withoutIt = () => kindsBeside(farther, isForward, lexicon)
  if (piece.isExcluded) return withoutIt()
  if (piece.stretch) return modifiers(lexicon) | withoutIt()
  return (
    kindsFitting(piece, lexicon) |
    (piece.edge ? EDGES : 0n) |
    // Any word is a noun as a name.
    (piece.phrase || (piece.roles ?? 0) & NOUN_ROLES ? PHRASE_OPENERS : 0n) |
    (piece.traits === POSSESSIVE && isForward ? modifiers(lexicon) : 0n) |
    (piece.mayFollowAside ? ASIDES : 0n) |
    // A passive verb has no object after it.
    (piece.isOptional || piece.phrase ? withoutIt() : 0n)
  )
}

/** Collects gates, each of them once. */
export function createGates() {
  const gates: number[] = []
  const known = new Map<Kinds, Gate>()
  function gateOf(kinds: Kinds): Gate {
    const gate = known.get(kinds) ?? gates.length
    known.set(kinds, gate)
    for (
      let left = kinds | kindsOf([UNTOLD]);
      gates.length < gate + GATE_LENGTH;
      left >>= 32n
    )
      gates.push(Number(BigInt.asIntN(32, left)))
    return gate
  }
  // The first is OPEN_GATE.
  gateOf(ANYTHING)
  return { gates, gateOf }
}
