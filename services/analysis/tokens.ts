import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'
import { type Checkpoint, inSlices } from '@/services/pacing'

import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
import { findWords } from './words'

/** In place of a lemma's id. */
export const NAME = 0

/** The words of a book's distinct runs, as columns by token number. */
export type Tokens = {
  /** By run id. A run's tokens end where the next run's start. */
  starts: Int32Array
  /** Where the word stands in its run. */
  offsets: Int32Array
  lengths: Int32Array
  /**
   * A lemma's id is its rank; unrecognised lemmas follow the last rank.
   * It is negated where the word's neighbours have the last say.
   */
  lemmaIds: Int32Array
  readings: Map<number, Reading[]>
  lemmaIdCount: number
  lemmaOf(lemmaId: number): string
}

const RUNS_PER_STEP = 2000
/** A reading about 400 times rarer than the likeliest is never worth choosing. */
const HOPELESS_GAP = 6

/** Whether the neighbours can matter: they tell roles apart, and nothing else. */
const isContested = (readings: Reading[]) =>
  readings.some(
    ({ rank, role, weight }) =>
      rank !== readings[0].rank &&
      role !== readings[0].role &&
      weight > readings[0].weight - HOPELESS_GAP,
  )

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
  /** By token: 0 in lower case, or else the id that its spelling looks up. */
  const capitalisedIds = new Int32Array(most)
  const seenInLowerCase = new Uint8Array(firstUnrecognised + most)
  seenInLowerCase[dictionary.rankOf('I') ?? NAME] = 1

  function unrecognisedId(spelling: string) {
    const lemma = unrecognisedLemma(spelling, dictionary)
    const id = unrecognised.get(lemma) ?? firstUnrecognised + unrecognised.size
    unrecognised.set(lemma, id)
    return id
  }

  function idOfToken(token: number, spelling: string, lemmaId: number) {
    const shared = dictionary.readingsOf(spelling)
    if (shared === undefined)
      return mayBeNamePart(spelling) ? -lemmaId : lemmaId
    if (!isContested(shared)) return shared[0].rank
    readings.set(token, shared)
    return -lemmaId
  }

  await inSlices(runs.length, RUNS_PER_STEP, checkpoint, (from, to) => {
    for (let id = from, token = starts[from]; id < to; id++) {
      const words = findWords(runs[id], dictionary)
      for (let i = 0; i < words.length; i++, token++) {
        const { offset, length, spelling, rank, capitalised } = words[i]
        const lemmaId = rank ?? unrecognisedId(spelling)
        if (capitalised) capitalisedIds[token] = lemmaId
        else seenInLowerCase[lemmaId] = 1

        offsets[token] = offset
        lengths[token] = length
        lemmaIds[token] = idOfToken(token, spelling, lemmaId)
      }
      starts[id + 1] = token
    }
  })

  // A capitalised word is a name unless the book has a form of it in lower case.
  for (let token = 0; token < starts[runs.length]; token++) {
    const lemmaId = capitalisedIds[token]
    if (lemmaId > 0 && !seenInLowerCase[lemmaId]) lemmaIds[token] = NAME
  }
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
