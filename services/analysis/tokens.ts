import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import { newTally, type Tally } from './tally'
import { findWords, type WordSpan } from './words'

/** A word that counts, linked to the next one in its run. */
export type Token = {
  offset: number
  length: number
  /** The likeliest lemma's; for a homograph the neighbours may choose another. */
  tally: Tally
  homograph: { readings: Reading[]; tallies: Tally[] } | null
  next: Token | null
}

const RUNS_PER_STEP = 2000

/** The first token of each distinct run, and an empty tally for each lemma. */
export async function tokenise(
  runs: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
) {
  const tokens = new Array<Token | null>(runs.length).fill(null)
  const tallies = new Map<string, Tally>()
  const seenInLowerCase = new Set(['i'])
  const withCapitals: { id: number; words: WordSpan[] }[] = []

  function tallyOf(lemma: string) {
    let tally = tallies.get(lemma)
    if (tally === undefined) tallies.set(lemma, (tally = newTally(lemma)))
    return tally
  }

  /** A capitalised word is a name unless the book also has it in lower case. */
  function toTokens(words: WordSpan[]) {
    let next: Token | null = null
    for (let i = words.length - 1; i >= 0; i--) {
      const { offset, length, spelling, lemma, capitalised } = words[i]
      if (capitalised && !seenInLowerCase.has(spelling)) continue
      const readings = dictionary.readingsOf(spelling)
      const homograph = readings
        ? { readings, tallies: readings.map((one) => tallyOf(one.lemma)) }
        : null
      const tally = homograph ? homograph.tallies[0] : tallyOf(lemma)
      next = { offset, length, tally, homograph, next }
    }
    return next
  }

  function readRuns(from: number, to: number) {
    for (let id = from; id < to; id++) {
      const words = findWords(runs[id], dictionary)
      let hasCapital = false
      for (let i = 0; i < words.length; i++)
        if (words[i].capitalised) hasCapital = true
        else seenInLowerCase.add(words[i].spelling)
      if (hasCapital) withCapitals.push({ id, words })
      else tokens[id] = toTokens(words)
    }
  }

  function readCapitalised(from: number, to: number) {
    for (const { id, words } of withCapitals.slice(from, to))
      tokens[id] = toTokens(words)
  }

  await inSlices(runs.length, RUNS_PER_STEP, checkpoint, readRuns)
  await inSlices(
    withCapitals.length,
    RUNS_PER_STEP,
    stage(checkpoint, 1, 1),
    readCapitalised,
  )
  return { tokens, tallies: [...tallies.values()] }
}
