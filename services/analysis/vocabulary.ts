import type { Dictionary } from '@/services/dictionary/dictionary'

import type { Entry } from './entry'
import { createLemmaTable, type LemmaTable } from './lemma-table'
import type { OpenRun, Run } from './runs'
import type { Form } from './word-stream'

/** What has been worked out about the words met so far, wherever they stand. */
export type Vocabulary = {
  forms: Form[]
  /** Copies of two of their fields, since to fetch a rare word's form misses the cache. */
  lemmaIdByForm: Int32Array
  lengthByForm: Int32Array
  unrecognised: LemmaTable
  /** By piece, or by a run within one. */
  entries: Map<string, Entry>
  runs: (Run | OpenRun)[]
}

export const createVocabulary = (): Vocabulary => ({
  forms: [],
  lemmaIdByForm: new Int32Array(0),
  lengthByForm: new Int32Array(0),
  unrecognised: createLemmaTable(),
  entries: new Map(),
  runs: [],
})

/** Makes room for this many more forms. */
export function reserveForms(vocabulary: Vocabulary, count: number) {
  const needed = vocabulary.forms.length + count
  if (needed <= vocabulary.lemmaIdByForm.length) return
  for (const column of ['lemmaIdByForm', 'lengthByForm'] as const) {
    const longer = new Int32Array(needed * 2)
    longer.set(vocabulary[column])
    vocabulary[column] = longer
  }
}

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
