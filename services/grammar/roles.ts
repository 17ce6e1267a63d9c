import { NAME } from '@/services/analysis/lemma-table'
import type { WordStream } from '@/services/analysis/word-stream'
import type { CueTable } from '@/services/dictionary/cue-table'
import { type Reading, ROLES } from '@/services/dictionary/entry'

import { CUE_SLOTS, findFarCues, findNearCues, NEAR_CUES } from './cues'
import { readingsAt } from './usage'

/** A lead, as a natural log of odds, that farther cues hardly ever overturn. */
const CLEAR_LEAD = 4

const keys = CUE_SLOTS.map(() => 0)
/** The last word's scores, by reading. Reused, since a book has many thousands. */
const scores: number[] = []
/** The rows of the cues that the table has. */
const found: number[] = []

function addCues(
  { rows, weights }: CueTable,
  readings: Reading[],
  from: number,
  to: number,
) {
  // Hermes keeps only a function's own variables in registers.
  const ownKeys = keys
  const ownRows = found
  let count = 0
  for (let slot = from; slot < to; slot++) {
    const row = rows.get(ownKeys[slot])
    if (row !== undefined) ownRows[count++] = row
  }
  for (let i = 0, { length } = readings; i < length; i++) {
    const { roleIndex } = readings[i]
    let score = scores[i]
    for (let cue = 0; cue < count; cue++)
      score += weights[ownRows[cue] + roleIndex]
    scores[i] = score
  }
}

/** The best reading's index, or -1 if another role comes within `lead` of it. */
function leader(readings: Reading[], lead: number) {
  const { length } = readings
  let best = 0
  let most = scores[0]
  for (let i = 1; i < length; i++)
    if (scores[i] > most) most = scores[(best = i)]
  const least = most - lead
  for (let i = 0; i < length; i++)
    if (
      i !== best &&
      scores[i] > least &&
      readings[i].roleIndex !== readings[best].roleIndex
    )
      return -1
  return best
}

/**
 * The reading that the neighbours speak for. For counting, a headword that only
 * repeats its base (burning) gives way to that base.
 */
export function chooseReading(
  stream: WordStream,
  position: number,
  isForCounting = false,
) {
  const readings = readingsAt(stream, position)
  const { length } = readings
  if (length === 1) return readings[0]
  for (let i = 0; i < length; i++) {
    const reading = readings[i]
    scores[i] = isForCounting
      ? reading.weight - reading.handicap
      : reading.weight
  }
  const table = stream.dictionary.cueTable()
  findNearCues(stream, position, keys)
  addCues(table, readings, 0, NEAR_CUES)
  const clear = leader(readings, CLEAR_LEAD)
  if (clear >= 0) return readings[clear]
  findFarCues(stream, position, keys)
  addCues(table, readings, NEAR_CUES, CUE_SLOTS.length)
  return readings[leader(readings, 0)]
}

const NOUN = ROLES.indexOf('noun')

/** In ROLES. Kept, since the rules for phrases ask about one word many times. */
function roleIndexAt(stream: WordStream, position: number) {
  if (stream.lemmaIds[position] === NAME) return NOUN
  const roles = (stream.roles ??= new Uint8Array(stream.lemmaIds.length))
  return (roles[position] ||= 1 + chooseReading(stream, position).roleIndex) - 1
}

export const roleAt = (stream: WordStream, position: number) =>
  ROLES[roleIndexAt(stream, position)]

/** Whether a word is used in one of `roles`, which are bits. Its neighbours are asked last. */
export function hasRoleAt(stream: WordStream, position: number, roles: number) {
  if (stream.lemmaIds[position] !== NAME) {
    const possible = stream.forms[stream.formIds[position]].roles
    if ((possible & roles) === 0) return false
    if ((possible & ~roles) === 0) return true
  }
  return ((1 << roleIndexAt(stream, position)) & roles) !== 0
}

/** Each reading of a word with its chance, given the neighbours. */
export function weighReadings(stream: WordStream, position: number) {
  const readings = readingsAt(stream, position)
  if (readings.length === 1) return [{ reading: readings[0], chance: 1 }]
  chooseReading(stream, position)
  const odds = readings.map((_, index) => Math.exp(scores[index]))
  const total = odds.reduce((sum, own) => sum + own)
  return readings.map((reading, i) => ({ reading, chance: odds[i] / total }))
}
