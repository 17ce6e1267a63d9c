import { ROLES } from './entry'

/** A cue's weights start at its row, one for each role. */
export type CueTable = { rows: Map<number, number>; weights: Float32Array }

/** `counts` says how many of the (role, tenths) pairs in `weights` each key has. */
export type PackedCues = { keys: number[]; counts: number[]; weights: number[] }

export function unpackCues({ keys, counts, weights }: PackedCues): CueTable {
  const width = ROLES.length
  const rows = new Map<number, number>()
  const table = new Float32Array(keys.length * width)
  for (let cue = 0, at = 0; cue < keys.length; cue++) {
    const row = cue * width
    rows.set(keys[cue], row)
    for (const end = at + counts[cue] * 2; at < end; at += 2)
      table[row + weights[at]] = weights[at + 1] / 10
  }
  return { rows, weights: table }
}
