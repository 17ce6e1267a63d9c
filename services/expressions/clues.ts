import type { WordStream } from '@/services/analysis/word-stream'

import { CLUE_REACH } from './pattern'

/** Where each lemma last stood, which tells at once if one is near. */
export type Sightings = {
  /** By a rank's last bits: one past its last position. To share a slot only costs a try. */
  ends: Int32Array
  /** The words before this position have been noted. */
  next: number
}

const MOST_SLOTS = 4096
const SLOTS_PER_WORD = 4

export function createSightings({ lemmaIds }: WordStream): Sightings {
  let slots = 1
  while (slots < MOST_SLOTS && slots < lemmaIds.length * SLOTS_PER_WORD)
    slots *= 2
  return { ends: new Int32Array(slots), next: 0 }
}

/** False only if none of the ranks is within reach of `lead`. */
export function mayHaveClue(
  { lemmaIds }: WordStream,
  sightings: Sightings,
  clues: number[],
  lead: number,
) {
  const { ends } = sightings
  const lastSlot = ends.length - 1
  const end = Math.min(lead + CLUE_REACH + 1, lemmaIds.length)
  let { next } = sightings
  while (next < end) ends[lemmaIds[next] & lastSlot] = ++next
  sightings.next = next

  const first = lead > CLUE_REACH ? lead - CLUE_REACH : 0
  for (let i = 0, { length } = clues; i < length; i++)
    if (ends[clues[i] & lastSlot] > first) return true
  return false
}
