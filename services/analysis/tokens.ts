import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'
import { type Checkpoint, inSlices } from '@/services/pacing'

import type { BookNames } from './book-names'
import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
import { findWords, type WordSpan } from './words'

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
  /** The unrecognised lemmas with their ids, in the order of those. */
  unrecognised: Map<string, number>
  names: BookNames
}

/** Both hold the id that a spelling looks up, whatever it is then read as. */
type Casing = {
  /** By token; 0 for one in lower case. */
  capitalisedIds: Int32Array
  seenInLowerCase: Uint8Array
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

function unrecognisedId(
  { unrecognised }: Tokens,
  spelling: string,
  dictionary: Dictionary,
) {
  const lemma = unrecognisedLemma(spelling, dictionary)
  const id = unrecognised.get(lemma) ?? dictionary.size + 1 + unrecognised.size
  unrecognised.set(lemma, id)
  return id
}

function setToken(
  tokens: Tokens,
  casing: Casing,
  token: number,
  { offset, length, spelling, rank, capitalised }: WordSpan,
  dictionary: Dictionary,
) {
  const id = rank ?? unrecognisedId(tokens, spelling, dictionary)
  if (capitalised) casing.capitalisedIds[token] = id
  else casing.seenInLowerCase[id] = 1
  tokens.offsets[token] = offset
  tokens.lengths[token] = length

  const shared = dictionary.readingsOf(spelling)
  if (shared === undefined)
    tokens.lemmaIds[token] = mayBeNamePart(spelling) ? -id : id
  else if (isContested(shared)) {
    tokens.lemmaIds[token] = -id
    tokens.readings.set(token, shared)
  } else tokens.lemmaIds[token] = shared[0].rank
}

/** A capitalised word is a name unless the book has a form of it in lower case. */
function markNames(
  { starts, lemmaIds }: Tokens,
  { capitalisedIds, seenInLowerCase }: Casing,
) {
  for (let token = 0, end = starts[starts.length - 1]; token < end; token++) {
    const id = capitalisedIds[token]
    if (id > 0 && !seenInLowerCase[id]) lemmaIds[token] = NAME
  }
}

export async function tokenise(
  runs: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
  names?: BookNames,
): Promise<Tokens> {
  const most = runs.reduce((sum, run) => sum + ((run.length + 1) >> 1), 0)
  const tokens: Tokens = {
    starts: new Int32Array(runs.length + 1),
    offsets: new Int32Array(most),
    lengths: new Int32Array(most),
    lemmaIds: new Int32Array(most),
    readings: new Map(),
    unrecognised: new Map(),
    names: { words: [] },
  }
  const casing: Casing = {
    capitalisedIds: new Int32Array(most),
    seenInLowerCase: new Uint8Array(dictionary.size + 1 + most),
  }
  casing.seenInLowerCase[dictionary.rankOf('I') ?? NAME] = 1

  await inSlices(runs.length, RUNS_PER_STEP, checkpoint, (from, to) => {
    for (let id = from, token = tokens.starts[from]; id < to; id++) {
      const words = findWords(runs[id], dictionary)
      for (let i = 0; i < words.length; i++)
        setToken(tokens, casing, token++, words[i], dictionary)
      tokens.starts[id + 1] = token
    }
  })
  for (const word of names?.words ?? [])
    casing.seenInLowerCase[dictionary.rankOf(word) ?? NAME] = 1
  markNames(tokens, casing)
  tokens.names.words = [...new Set(casing.capitalisedIds)]
    .filter((id) => id && id <= dictionary.size && casing.seenInLowerCase[id])
    .map(dictionary.lemmaAt)
  return tokens
}
