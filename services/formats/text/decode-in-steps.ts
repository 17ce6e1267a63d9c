import { TextDecoder } from '@exodus/bytes/encoding.js'

import { type Checkpoint, inSlices } from '@/services/pacing'

const BYTES_PER_STEP = 256 * 1024

/** Expo's own TextDecoder knows only UTF-8. */
export async function decodeInSteps(
  bytes: Uint8Array,
  label: string,
  checkpoint: Checkpoint,
): Promise<string[]> {
  const decoder = new TextDecoder(label)
  const pieces: string[] = []
  await inSlices(bytes.length, BYTES_PER_STEP, checkpoint, (from, to) =>
    pieces.push(
      decoder.decode(bytes.subarray(from, to), { stream: to < bytes.length }),
    ),
  )
  return pieces
}
