import type { Dictionary } from '@/services/dictionary/dictionary'

import { createLemmaTable, type LemmaTable } from './lemma-table'
import type { OpenRun, Run } from './runs'
import type { Form } from './word-stream'

/** What has been worked out about the words met so far, wherever they stand. */
export type Vocabulary = {
  forms: Form[]
  unrecognised: LemmaTable
  /** By piece, which is the text between two spaces, or a run within it. */
  entries: Map<string, number>
  /** The same for short pieces, as a table by the number that they spell. */
  numberBySlot: Float64Array
  entryBySlot: Int32Array
  runs: (Run | OpenRun)[]
}

const SLOTS = 0x10000

export const createVocabulary = (): Vocabulary => ({
  forms: [],
  unrecognised: createLemmaTable(),
  entries: new Map(),
  numberBySlot: new Float64Array(SLOTS).fill(-1),
  entryBySlot: new Int32Array(SLOTS),
  runs: [],
})

/** A few megabytes. */
const MOST_SHARED_ENTRIES = 30_000
const shared = new WeakMap<Dictionary, Vocabulary>()

/** Single sentences share one, since most of a sentence's words were in the last few. */
export function sharedVocabulary(dictionary: Dictionary) {
  let vocabulary = shared.get(dictionary)
  if (!vocabulary || vocabulary.entries.size > MOST_SHARED_ENTRIES)
    shared.set(dictionary, (vocabulary = createVocabulary()))
  return vocabulary
}
