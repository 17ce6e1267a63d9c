import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import { RUN_CHARACTERS } from './words'

/**
 * A book as its runs of letters, digits, apostrophes and hyphens. Runs repeat,
 * so what each one means is worked out once, and the book is lists of numbers.
 */
export type Runs = {
  distinct: string[]
  /** By position in the book: the run's index in `distinct`. */
  ids: Int32Array
  /** By position in the book: where the run starts in its chapter. */
  offsets: Int32Array
  chapters: ChapterRuns[]
}

/** The chapter's runs have the positions from `first` to just before `end`. */
export type ChapterRuns = {
  index: number
  text: string
  first: number
  end: number
}

/**
 * A short run of these characters is read as the digits of one exact number,
 * which finds it in a Map without making and hashing a string.
 */
const ALPHABET = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'’-"
const EXACT_BELOW = Number.MAX_SAFE_INTEGER

/** By character code: 0 for a separator, Infinity for a run's rarer characters. */
const DIGITS = new Float32Array(0x10000)
for (const [, first, last = first] of RUN_CHARACTERS.matchAll(/(.)(?:-(.))?/g))
  DIGITS.fill(Infinity, first.charCodeAt(0), last.charCodeAt(0) + 1)
for (let i = 0; i < ALPHABET.length; i++) DIGITS[ALPHABET.charCodeAt(i)] = i + 1

const CHARACTERS_PER_STEP = 50_000

export async function findRuns(
  texts: string[],
  checkpoint: Checkpoint,
): Promise<Runs> {
  const bookLength = texts.reduce((sum, text) => sum + text.length + 1, 0)
  const distinct: string[] = []
  const ids = new Int32Array(bookLength >> 1)
  const offsets = new Int32Array(bookLength >> 1)
  const idsByKey = new Map<number | string, number>()
  let count = 0

  /** Reads on to the first separator from `until`, and returns where to resume. */
  function scan(text: string, start: number, until: number) {
    // Hermes keeps only a function's own variables in registers.
    const digits = DIGITS
    const base = ALPHABET.length + 1
    let number = 0
    for (let at = start, length = text.length; ; at++) {
      const digit = at < length ? digits[text.charCodeAt(at)] : 0
      if (digit !== 0) {
        number = number * base + digit
        continue
      }
      if (number !== 0) {
        const key = number < EXACT_BELOW ? number : text.slice(start, at)
        let id = idsByKey.get(key)
        if (id === undefined)
          idsByKey.set(key, (id = distinct.push(text.slice(start, at)) - 1))
        ids[count] = id
        offsets[count++] = start
        number = 0
      }
      start = at + 1
      if (start >= until) return start
    }
  }

  const chapters: ChapterRuns[] = []
  let read = 0
  for (const text of texts) {
    const first = count
    let next = 0
    await inSlices(
      text.length,
      CHARACTERS_PER_STEP,
      stage(checkpoint, read / bookLength, (read += text.length) / bookLength),
      (_from, to) => (next = scan(text, next, to)),
    )
    chapters.push({ index: chapters.length, text, first, end: count })
  }
  return { distinct, ids: ids.subarray(0, count), offsets, chapters }
}
