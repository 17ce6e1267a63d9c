import type { MMKV } from 'react-native-mmkv'

import { logError } from '@/services/error-log'

/** No record's key starts with #. */
const WRITES = '#writes'
const BLANKS = '#blanks'

/** The largest page on a phone. MMKV never rewrites or shrinks a file of one page. */
const PAGE = 16_384

/** Where a store's count of writes is also kept, in another file. */
export type Witness = { file: MMKV; key: string; onLoss(): void }

/**
 * One MMKV file as a store. MMKV appends each change and erases nothing, and
 * after damage it goes back, in silence, to the last time it rewrote the file.
 */
export function toStore(file: MMKV, witness?: Witness) {
  let writes = file.getNumber(WRITES) ?? 0
  let hasChanged = false

  /** The store's own count comes first, so that a cut is never taken for a loss. */
  function noteWrites(count: number) {
    if (!witness) return
    try {
      file.set(WRITES, count)
      writes = count
      witness.file.set(witness.key, count)
    } catch (error) {
      // The record itself is written, so this must not fail the change.
      logError('count a write', error)
    }
  }

  function remove(key: string) {
    // False also stands for a key that was not there.
    if (!file.remove(key) && file.contains(key))
      throw new Error('Failed to remove a key')
  }

  /** A value too long for the file makes MMKV rewrite it, then covers the old bytes. */
  function overwriteRemoved() {
    file.trim()
    file.set(BLANKS, ' '.repeat(2 * file.byteSize + PAGE))
    remove(BLANKS)
    file.trim()
  }

  const witnessed = witness?.file.getNumber(witness.key) ?? 0
  if (writes < witnessed) {
    witness?.onLoss()
    noteWrites(witnessed)
  }

  return {
    read: (key: string) => file.getString(key),
    readAll: () =>
      file
        .getAllKeys()
        .filter((key) => key !== WRITES && key !== BLANKS)
        .map((key): [string, string] => [key, file.getString(key) ?? '']),
    write(key: string, value: string | undefined) {
      if (value === undefined) remove(key)
      else file.set(key, value)
      hasChanged = true
      noteWrites(writes + 1)
    },
    /** Leaves the first page's bytes in the file. */
    empty() {
      witness?.file.remove(witness.key)
      file.clearAll()
    },
    overwriteRemoved,
    /** Rewrites a changed file, which is then the state that damage goes back to. */
    secure() {
      if (!hasChanged) return
      if (file.byteSize > PAGE) file.trim()
      else overwriteRemoved()
      hasChanged = false
    },
  }
}

export type Store = ReturnType<typeof toStore>
