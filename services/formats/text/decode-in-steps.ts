import { TextDecoder } from '@exodus/bytes/encoding.js'

import type { Checkpoint } from '@/services/pacing'

const BYTES_PER_STEP = 256 * 1024

/** Expo's own TextDecoder knows only UTF-8. */
export async function decodeInSteps(
  bytes: Uint8Array,
  label: string,
  checkpoint: Checkpoint,
): Promise<string[]> {
  const decoder = new TextDecoder(label)
  const pieces: string[] = []
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
    await checkpoint(at / bytes.length)
    const end = at + BYTES_PER_STEP
    pieces.push(
      decoder.decode(bytes.subarray(at, end), { stream: end < bytes.length }),
    )
  }
  return pieces
}
