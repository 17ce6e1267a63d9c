import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'
import { type Checkpoint, inSlices } from '@/services/pacing'

import { unrecognisedLemma } from './unlisted-forms'
import { findWords } from './words'

/** In place of a lemma's id. */
export const NAME = 0
const HOMOGRAPH = -1

/** The words of a book's distinct runs, as columns by token number. */
export type Tokens = {
  /** By run id. A run's tokens end where the next run's start. */
  starts: Int32Array
  /** Where the word stands in its run. */
  offsets: Int32Array
  lengths: Int32Array
  /** A lemma's id is its rank; unrecognised lemmas follow the last rank. */
  lemmaIds: Int32Array
  readings: Map<number, Reading[]>
  lemmaIdCount: number
  lemmaOf(lemmaId: number): string
}

const RUNS_PER_STEP = 2000

export async function tokenise(
  runs: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
): Promise<Tokens> {
  const most = runs.reduce((sum, run) => sum + ((run.length + 1) >> 1), 0)
  const starts = new Int32Array(runs.length + 1)
  const offsets = new Int32Array(most)
  const lengths = new Int32Array(most)
  const lemmaIds = new Int32Array(most)
  const readings = new Map<number, Reading[]>()
  const unrecognised = new Map<string, number>()
  const firstUnrecognised = dictionary.size + 1
  const seenInLowerCase = new Set(['i'])
  const capitalised = new Map<number, string>()

  function unrecognisedId(spelling: string) {
    const lemma = unrecognisedLemma(spelling, dictionary)
    const id = unrecognised.get(lemma) ?? firstUnrecognised + unrecognised.size
    unrecognised.set(lemma, id)
    return id
  }

  await inSlices(runs.length, RUNS_PER_STEP, checkpoint, (from, to) => {
    for (let id = from, token = starts[from]; id < to; id++) {
      const words = findWords(runs[id], dictionary)
      for (let i = 0; i < words.length; i++, token++) {
        const word = words[i]
        if (word.capitalised) capitalised.set(token, word.spelling)
        else seenInLowerCase.add(word.spelling)

        const shared = dictionary.readingsOf(word.spelling)
        if (shared) readings.set(token, shared)
        offsets[token] = word.offset
        lengths[token] = word.length
        lemmaIds[token] = shared
          ? HOMOGRAPH
          : (word.rank ?? unrecognisedId(word.spelling))
      }
      starts[id + 1] = token
    }
  })

  // A capitalised word is a name unless the book also has it in lower case.
  capitalised.forEach((spelling, token) => {
    if (!seenInLowerCase.has(spelling)) lemmaIds[token] = NAME
  })
  const unlisted = [...unrecognised.keys()]
  return {
    starts,
    offsets,
    lengths,
    lemmaIds,
    readings,
    lemmaIdCount: firstUnrecognised + unlisted.length,
    lemmaOf: (id) =>
      id < firstUnrecognised
        ? dictionary.lemmaAt(id)
        : unlisted[id - firstUnrecognised],
  }
}
