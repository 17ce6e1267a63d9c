import { type Reading, ROLES } from './entry'

/** A reading is three characters: its rank, its role and its weight in tenths. */
export const READING_LENGTH = 3
const FIRST_PRINTABLE = 0x23
const LEAST_WEIGHT = -16

export const packReading = ({ rank, role, weight }: Omit<Reading, 'lemma'>) =>
  String.fromCharCode(
    rank,
    FIRST_PRINTABLE + ROLES.indexOf(role),
    Math.round((Math.max(weight, LEAST_WEIGHT) - LEAST_WEIGHT) * 10),
  )

export function unpackReading(
  packed: string,
  at: number,
  lemmas: string[],
): Reading {
  const rank = packed.charCodeAt(at)
  return {
    rank,
    lemma: lemmas[rank - 1],
    role: ROLES[packed.charCodeAt(at + 1) - FIRST_PRINTABLE],
    weight: packed.charCodeAt(at + 2) / 10 + LEAST_WEIGHT,
  }
}
