import type { Dictionary } from '@/services/dictionary/dictionary'

import type { Entry } from './entry'
import { createLemmaTable, type LemmaTable } from './lemma-table'
import type { OpenRun, Run } from './runs'
import type { Form } from './word-stream'

/** What has been worked out about the words met so far, wherever they stand. */
export type Vocabulary = {
  forms: Form[]
  /** A copy of one of their fields, since to fetch a rare word's form misses the cache. */
  lemmaIdByForm: number[]
  unrecognised: LemmaTable
  /** By piece, or by a run within one. */
  entries: Map<string, Entry>
  runs: (Run | OpenRun)[]
}

export const createVocabulary = (): Vocabulary => ({
  forms: [],
  lemmaIdByForm: [],
  unrecognised: createLemmaTable(),
  entries: new Map(),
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
