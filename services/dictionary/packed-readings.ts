import { type Reading, ROLES } from './entry'

/** A reading is four characters: its rank, role, weight and handicap. */
const READING_LENGTH = 4
/** The character of 0. Weights are in tenths. */
const ZERO = 0x100

export const packReading = (reading: Omit<Reading, 'roleIndex'>) =>
  String.fromCharCode(
    reading.rank,
    ZERO + ROLES.indexOf(reading.role),
    ZERO + Math.round(reading.weight * 10),
    ZERO + Math.round(reading.handicap * 10),
  )

function unpackReading(packed: string, at: number): Reading {
  const roleIndex = packed.charCodeAt(at + 1) - ZERO
  return {
    rank: packed.charCodeAt(at),
    role: ROLES[roleIndex],
    roleIndex,
    weight: (packed.charCodeAt(at + 2) - ZERO) / 10,
    handicap: (packed.charCodeAt(at + 3) - ZERO) / 10,
  }
}

export function unpackReadings(packed: string, from = 0, to = packed.length) {
  const readings: Reading[] = []
  for (let at = from; at < to; at += READING_LENGTH)
    readings[readings.length] = unpackReading(packed, at)
  return readings
}
