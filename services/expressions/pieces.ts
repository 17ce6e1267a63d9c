import { FIRST_LEMMA_ID, NAME, rankAt } from '@/services/analysis/lemma-table'
import { formAt, type WordStream } from '@/services/analysis/word-stream'
import { nounClassesAt } from '@/services/grammar/phrases'
import { hasRoleAt, weighReadings } from '@/services/grammar/roles'
import {
  closingTraitsOf,
  CONTRACTED,
  readingsAt,
  traitsAt,
} from '@/services/grammar/usage'
import {
  ASIDE,
  BE,
  FIRST_OPEN_KIND,
  HAVE,
  NEGATIVE,
  POSSESSIVE,
  TRAITS,
} from '@/services/grammar/word-kinds'

import type { Heads, Piece } from './pattern'

/** A contraction is matched as a word of its own, after the word that bears it. */
export const contractionOf = (stream: WordStream, position: number) =>
  stream.forms[stream.formIds[position]].contraction

/** Twice as fast on Hermes as `includes`, for lists this short. */
export function holds(list: number[], wanted: number) {
  for (let i = 0, { length } = list; i < length; i++)
    if (list[i] === wanted) return true
  return false
}

export function fitsContraction(
  stream: WordStream,
  position: number,
  contraction: string,
  { spellings, traits = 0, ranks }: Piece,
) {
  const own =
    contraction === "n't"
      ? NEGATIVE
      : closingTraitsOf(formAt(stream, position)) |
        (contraction === "'s" ? BE | HAVE : 0)
  return (
    (own & traits) !== 0 ||
    (CONTRACTED.get(contraction) ?? []).some(
      (word) =>
        spellings?.includes(word) ||
        ranks?.includes(stream.dictionary.lookUp(word) ?? 0),
    )
  )
}

/** The neighbours are asked only if the lemma has a role outside `roles`. */
function hasRoleIn(stream: WordStream, position: number, roles: number) {
  if ((formAt(stream, position).roles & ~roles) === 0) return true
  const rank = rankAt(stream, position)
  const readings = readingsAt(stream, position)
  for (let i = 0; i < readings.length; i++)
    if (readings[i].rank === rank && !((1 << readings[i].roleIndex) & roles))
      return hasRoleAt(stream, position, roles)
  return true
}

export const FITS_NOT = 0
export const FITS = 1
/** It fits if `fitsRole` agrees, which costs more and so is asked last. */
export const FITS_IN_ROLE = 2

export function fitWord(stream: WordStream, position: number, piece: Piece) {
  const { places, ranks, traits, roles } = piece
  const id = stream.lemmaIds[position]
  const form = stream.forms[stream.formIds[position]]
  if (places && holds(places, form.place) && id >= FIRST_LEMMA_ID) return FITS
  if (traits !== undefined) {
    const possessive = TRAITS[form.closingKind] & POSSESSIVE
    if ((traitsAt(stream, position) | possessive) & traits) return FITS
  }
  return (roles !== undefined && (id === NAME || form.roles & roles)) ||
    (ranks && holds(ranks, id))
    ? FITS_IN_ROLE
    : FITS_NOT
}

export const isLemmaOf = (
  stream: WordStream,
  position: number,
  { ranks }: Piece,
) => ranks !== undefined && holds(ranks, stream.lemmaIds[position])

export function fitsRole(stream: WordStream, position: number, piece: Piece) {
  const { lemmaRoles = 0, roles } = piece
  return (
    (isLemmaOf(stream, position, piece) &&
      (hasRoleIn(stream, position, lemmaRoles) ||
        (piece.isVouchedFor === true &&
          mayFitRole(stream, position, piece)))) ||
    (roles !== undefined && hasRoleAt(stream, position, roles))
  )
}

/** The grammar often takes the verb of “Hand over” for a noun, so a phrase needs only this chance. */
const LEAST_CHANCE_IN_PHRASE = 0.1

/** Whether a word of a phrase, whose other words all fit, can be in its role. */
export const mayFitRole = (
  stream: WordStream,
  position: number,
  { lemmaRoles = 0 }: Piece,
) =>
  weighReadings(stream, position).some(
    ({ reading, chance }) =>
      chance >= LEAST_CHANCE_IN_PHRASE && (1 << reading.roleIndex) & lemmaRoles,
  )

export const fitsHead = (
  stream: WordStream,
  head: number,
  { classes, ranks }: Heads,
) =>
  (classes === undefined && ranks === undefined) ||
  (nounClassesAt(stream, head) & (classes ?? 0)) !== 0 ||
  (ranks !== undefined && holds(ranks, stream.lemmaIds[head]))

/** Not, never, quite and -ly adverbs, but no particle such as forth or aside. */
export function isAsideAt(stream: WordStream, position: number) {
  if (!(traitsAt(stream, position) & ASIDE)) return false
  const { kind, spelling } = formAt(stream, position)
  return kind < FIRST_OPEN_KIND || spelling.endsWith('ly')
}
