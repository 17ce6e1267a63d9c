import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'

import { chooseReading, type Cues, cuesOf } from './homographs'
import { lemmaOfOldSpelling } from './old-spellings'
import type { Tallies, Tally } from './tally'
import { findWords, type WordSpan } from './words'

/** A word of a run, linked to the run's next word. */
export type Token = {
  offset: number
  length: number
  /** The likeliest lemma's; for a homograph the neighbours may choose another. */
  tally: Tally
  homograph: Homograph | null
  next: Token | null
}

type Homograph = {
  readings: Reading[]
  tallies: Tally[]
  /** Whether no punctuation parts it from the run before, and the run after. */
  opensRun: boolean
  closesRun: boolean
}

/**
 * Turns runs (the text between two spaces) into tokens. A book repeats its
 * runs, so each answer is kept in `known` and most cost one look-up.
 */
export function createTokeniser(dictionary: Dictionary, tallies: Tallies) {
  const known = new Map<string, Token | null>()
  const cues = new Map<string, Cues>()

  function toToken(span: WordSpan, run: string, next: Token | null): Token {
    const { offset, length, spelling, capitalised } = span
    const readings = dictionary.readingsOf(spelling)
    if (readings === undefined) {
      const lemma =
        dictionary.lemmaOf(spelling) ??
        lemmaOfOldSpelling(spelling, dictionary) ??
        spelling
      const tally = tallies.tallyFor(lemma, spelling, capitalised)
      return { offset, length, tally, homograph: null, next }
    }
    const homograph = {
      readings,
      tallies: readings.map(({ lemma }) =>
        tallies.tallyFor(lemma, spelling, capitalised),
      ),
      opensRun: offset === 0,
      closesRun: offset + length === run.length,
    }
    return { offset, length, tally: homograph.tallies[0], homograph, next }
  }

  function learn(run: string) {
    const spans = findWords(run, dictionary)
    let token: Token | null = null
    for (let i = spans.length - 1; i >= 0; i--)
      token = toToken(spans[i], run, token)
    known.set(run, token)
    return token
  }

  function cuesFor(run: string | undefined) {
    if (run === undefined) return undefined
    let found = cues.get(run)
    if (found === undefined) cues.set(run, (found = cuesOf(run, dictionary)))
    return found
  }

  function decide(homograph: Homograph, runs: string[], index: number) {
    const before = homograph.opensRun ? cuesFor(runs[index - 1]) : undefined
    const after = homograph.closesRun ? cuesFor(runs[index + 1]) : undefined
    return homograph.tallies[chooseReading(homograph.readings, before, after)]
  }

  return { known, learn, decide }
}

export type Tokeniser = ReturnType<typeof createTokeniser>
