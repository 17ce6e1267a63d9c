import { type File, FileMode } from 'expo-file-system'

import { createCheckpoint, inSlices } from '@/services/pacing'

const CHUNK_BYTES = 2 ** 22

/** On Android, `file.bytes()` holds the whole file twice on the small Java heap. */
export async function readInChunks(file: File) {
  const bytes = new Uint8Array(file.size)
  const handle = file.open(FileMode.ReadOnly)
  try {
    await inSlices(bytes.length, CHUNK_BYTES, createCheckpoint(), (from, to) =>
      bytes.set(handle.readBytes(to - from), from),
    )
  } finally {
    handle.close()
  }
  return bytes
}
