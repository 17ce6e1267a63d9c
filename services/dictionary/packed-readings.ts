import { type Reading, ROLES } from './entry'

/** A reading is four characters: its rank, role, weight and handicap. */
export const READING_LENGTH = 4
/** The character of 0. Weights are in tenths. */
const ZERO = 0x100

export const packReading = (reading: Omit<Reading, 'roleIndex'>) =>
  String.fromCharCode(
    reading.rank,
    ZERO + ROLES.indexOf(reading.role),
    ZERO + Math.round(reading.weight * 10),
    ZERO + Math.round(reading.handicap * 10),
  )

export function unpackReading(packed: string, at: number): Reading {
  const roleIndex = packed.charCodeAt(at + 1) - ZERO
  return {
    rank: packed.charCodeAt(at),
    role: ROLES[roleIndex],
    roleIndex,
    weight: (packed.charCodeAt(at + 2) - ZERO) / 10,
    handicap: (packed.charCodeAt(at + 3) - ZERO) / 10,
  }
}
