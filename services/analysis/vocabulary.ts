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
  runs: (Run | OpenRun)[]
}

export const createVocabulary = (): Vocabulary => ({
  forms: [],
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
