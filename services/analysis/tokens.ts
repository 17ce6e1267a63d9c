import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import type { BookLemma } from './book-lemma'
import { findWords, type WordSpan } from './words'

/** A word that counts, linked to the next one in its run. */
export type Token = {
  word: WordSpan
  /** The likeliest lemma's; for a homograph the neighbours may choose another. */
  record: BookLemma
  homograph: { readings: Reading[]; records: BookLemma[] } | null
  next: Token | null
}

/** `words` and `tokens` are by the run's id. */
export type Vocabulary = {
  words: WordSpan[][]
  tokens: (Token | null)[]
  /** One for each lemma that a token may have, with nothing counted yet. */
  records: BookLemma[]
}

const RUNS_PER_STEP = 2000

/** Works out the words of each distinct run, and which of them count. */
export async function readVocabulary(
  runs: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
): Promise<Vocabulary> {
  const words = new Array<WordSpan[]>(runs.length).fill([])
  const tokens = new Array<Token | null>(runs.length).fill(null)
  const records: BookLemma[] = []
  const recordsByLemma = new Map<string, BookLemma>()
  const seenInLowerCase = new Set(['i'])

  function recordOf(lemma: string) {
    let record = recordsByLemma.get(lemma)
    if (record === undefined) {
      record = { lemma, countTotal: 0, countByChapter: [], sentenceRefs: [] }
      recordsByLemma.set(lemma, record)
      records.push(record)
    }
    return record
  }

  function toToken(word: WordSpan, next: Token | null): Token {
    const readings = dictionary.readingsOf(word.spelling)
    if (readings === undefined)
      return { word, record: recordOf(word.lemma), homograph: null, next }
    const records = readings.map(({ lemma }) => recordOf(lemma))
    return { word, record: records[0], homograph: { readings, records }, next }
  }

  function readWords(from: number, to: number) {
    for (let id = from; id < to; id++) {
      const own = (words[id] = findWords(runs[id], dictionary))
      for (let i = 0; i < own.length; i++)
        if (!own[i].capitalised) seenInLowerCase.add(own[i].spelling)
    }
  }

  /** A capitalised word is a name unless the book also has it in lower case. */
  function dropNames(from: number, to: number) {
    for (let id = from; id < to; id++)
      for (let own = words[id], i = own.length - 1; i >= 0; i--)
        if (!own[i].capitalised || seenInLowerCase.has(own[i].spelling))
          tokens[id] = toToken(own[i], tokens[id])
  }

  const { length } = runs
  await inSlices(length, RUNS_PER_STEP, stage(checkpoint, 0, 0.6), readWords)
  await inSlices(length, RUNS_PER_STEP, stage(checkpoint, 0.6, 1), dropNames)
  return { words, tokens, records }
}
