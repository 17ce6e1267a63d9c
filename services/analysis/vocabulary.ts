import type { Dictionary } from '@/services/dictionary/dictionary'

import { type Entry, UNMET } from './entry'
import { createLemmaTable, type LemmaTable } from './lemma-table'
import type { OpenRun, Run } from './runs'
import type { Form } from './word-stream'

/** What has been worked out about the words met so far, wherever they stand. */
export type Vocabulary = {
  forms: Form[]
  unrecognised: LemmaTable
  /** For the runs that are written just as the dictionary lists them. */
  entryByPlace: Int32Array
  /** For the others. */
  entries: Map<string, Entry>
  /** A quicker way to most short runs: the number that one spells, its entry and its lemma's id. */
  slots: Float64Array
  runs: (Run | OpenRun)[]
}

export const SLOTS = 0x10000
export const SLOT_LENGTH = 3

export const createVocabulary = ({ facts }: Dictionary): Vocabulary => ({
  forms: [],
  unrecognised: createLemmaTable(),
  entryByPlace: new Int32Array(facts.length).fill(UNMET),
  entries: new Map(),
  slots: new Float64Array(SLOTS * SLOT_LENGTH),
  runs: [],
})

/** A few megabytes. */
const MOST_SHARED_ENTRIES = 30_000
const shared = new WeakMap<Dictionary, Vocabulary>()

/** Single sentences share one, since most of a sentence's words were in the last few. */
export function sharedVocabulary(dictionary: Dictionary) {
  let vocabulary = shared.get(dictionary)
  if (
    !vocabulary ||
    vocabulary.forms.length + vocabulary.entries.size > MOST_SHARED_ENTRIES
  )
    shared.set(dictionary, (vocabulary = createVocabulary(dictionary)))
  return vocabulary
}
