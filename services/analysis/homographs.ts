import type { Reading } from '@/services/dictionary/entry'
import { chooseReading } from '@/services/grammar/roles'

import { lemmaIdOf } from './lemma-table'
import type { WordStream } from './word-stream'

/** A reading about 400 times rarer than the likeliest is never worth choosing. */
const HOPELESS_GAP = 6

/** The readings, if the neighbours can matter: they tell roles apart, and nothing else. */
export function contestedReadings(readings: Reading[]) {
  const [first] = readings
  const least = first.weight - first.handicap - HOPELESS_GAP
  return readings.some(
    ({ rank, role, weight, handicap }) =>
      rank !== first.rank && role !== first.role && weight - handicap > least,
  )
    ? readings
    : undefined
}

/** The id of the lemma that a shared form has here: by its neighbours, then by frequency. */
export const chooseLemma = (stream: WordStream, position: number) =>
  lemmaIdOf(
    stream.lemmas,
    chooseReading(stream, position, true).rank,
    stream.dictionary,
  )
