/**
 * Long work awaits this between small steps, with the share done (0 to 1).
 * It rejects with `Cancelled` once the reader has cancelled.
 */
export type Checkpoint = (share: number) => Promise<void>

export class Cancelled extends Error {}

/** Long enough that timers cost little, short enough that taps get through. */
const SLICE_MS = 30

export const uninterrupted: Checkpoint = async () => {}

export function createCheckpoint(
  onProgress: (share: number) => void = () => {},
  isCancelled = () => false,
): Checkpoint {
  let sliceStart = Date.now()
  return async (share) => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      onProgress(share)
      // Only a timer lets Hermes draw and handle touches; a promise does not.
      await new Promise((resume) => setTimeout(resume, 0))
      sliceStart = Date.now()
    }
    if (isCancelled()) throw new Cancelled()
  }
}

/** Maps a stage's own 0 to 1 onto its stretch of the whole job. */
export const stage =
  (checkpoint: Checkpoint, from: number, to: number): Checkpoint =>
  (share) =>
    checkpoint(from + (to - from) * share)

/** Hands `work` the range from 0 to `length` in slices, with a checkpoint before each. */
export async function inSlices(
  length: number,
  sliceLength: number,
  checkpoint: Checkpoint,
  work: (from: number, to: number) => void,
) {
  for (let from = 0; from < length; from += sliceLength) {
    await checkpoint(from / length)
    work(from, Math.min(from + sliceLength, length))
  }
}
