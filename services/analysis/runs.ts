import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import { WORD_CHARACTER } from './words'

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
export type ChapterRuns = { text: string; first: number; end: number }

/**
 * A short run of these characters is read as the digits of one exact number,
 * which finds it in a Map without making and hashing a string.
 */
const ALPHABET = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'’-"
const BASE = ALPHABET.length + 1
const SEPARATOR = -1
const UNSEEN = 0
const digits = new Float32Array(0x10000)

const CHARACTERS_PER_STEP = 50_000

function learnDigit(code: number) {
  const character = String.fromCharCode(code)
  return (digits[code] = WORD_CHARACTER.test(character)
    ? ALPHABET.indexOf(character) + 1 || Infinity
    : SEPARATOR)
}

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

  function add(text: string, start: number, end: number, number: number) {
    const key = number < 2 ** 53 ? number : text.slice(start, end)
    let id = idsByKey.get(key)
    if (id === undefined)
      idsByKey.set(key, (id = distinct.push(text.slice(start, end)) - 1))
    ids[count] = id
    offsets[count++] = start
  }

  /** Reads on to the first separator from `until`, and returns where to resume. */
  function scan(text: string, start: number, until: number) {
    let number = 0
    for (let at = start, length = text.length; start < until; at++) {
      const code = at < length ? text.charCodeAt(at) : 0
      let digit = digits[code]
      if (digit === UNSEEN) digit = learnDigit(code)
      if (digit !== SEPARATOR) number = number * BASE + digit
      else {
        if (number > 0) add(text, start, at, number)
        number = 0
        start = at + 1
      }
    }
    return start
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
    chapters.push({ text, first, end: count })
  }
  return { distinct, ids: ids.subarray(0, count), offsets, chapters }
}
