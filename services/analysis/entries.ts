import { addForm } from './forms'
import { readRun } from './runs'
import type { Scanner } from './scanner'
import { PARAGRAPH, PAUSE, QUOTE, SPACE, STOP } from './word-stream'
import { placeOfRun, RUN_CHARACTERS } from './words'

/**
 * The entry of a bare word, with or without marks after it, is its form's id
 * and then five bits for their gap. That of any other run is FIRST_RUN less its
 * index in `runs`. A MIXED piece has several runs or none, or opens with a mark.
 */
export const GAP_BITS = 5
export const MIXED = -1
export const FIRST_RUN = -2

const IN_RUN = -1
/** By character code: the gap that a separator makes. */
export const GAP_BY_CODE = new Int8Array(0x10000).fill(PAUSE)
for (const [, first, last = first] of RUN_CHARACTERS.matchAll(/(.)(?:-(.))?/g))
  GAP_BY_CODE.fill(IN_RUN, first.charCodeAt(0), last.charCodeAt(0) + 1)
for (const [marks, gap] of [
  [' ', SPACE],
  ['"“”„«»`', QUOTE],
  ['.!?…', STOP],
  ['\n', PARAGRAPH],
] as const)
  for (const mark of marks) GAP_BY_CODE[mark.charCodeAt(0)] = gap

/**
 * A short piece of these characters is read as the digits of one exact number,
 * which finds it in a table without making and hashing a string.
 */
const ALPHABET = `abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPRSTUVWY'’-,.;“”`
/** Odd, so that every digit moves the low bits, which choose the slot. */
export const BASE = 59
export const LAST_EXACT = Number.MAX_SAFE_INTEGER
/** By character code: 0 for a space, -1 for a line's end, Infinity for a rarer character. */
export const DIGITS = new Float32Array(0x10000).fill(Infinity)
for (let i = 0; i < ALPHABET.length; i++) DIGITS[ALPHABET.charCodeAt(i)] = i + 1
DIGITS[' '.charCodeAt(0)] = 0
DIGITS['\n'.charCodeAt(0)] = -1

export function endOfRun(text: string, from: number) {
  const { length } = text
  let end = from
  while (end < length && GAP_BY_CODE[text.charCodeAt(end)] === IN_RUN) end++
  return end
}

function entryOfRun({ stream, runs }: Scanner, text: string) {
  const run = readRun(stream, text)
  return run.id === undefined
    ? FIRST_RUN - (runs.push(run) - 1)
    : run.id << GAP_BITS
}

/** Works out the entry of a piece that is met for the first time. */
export function addEntry(scanner: Scanner, piece: string): number {
  const { stream, entries } = scanner
  const { length } = piece
  let end = length
  let gapAfter = SPACE
  for (; end > 0; end--) {
    const gap = GAP_BY_CODE[piece.charCodeAt(end - 1)]
    if (gap === IN_RUN) break
    gapAfter |= gap
  }

  let entry = MIXED
  if (end < length) {
    const head = piece.slice(0, end)
    const word = entries.get(head) ?? addEntry(scanner, head)
    if (word >= 0) entry = word | gapAfter
  } else if (length > 0) {
    const lower = piece.toLowerCase()
    const place = placeOfRun(lower, stream.dictionary)
    const rank = stream.dictionary.rankAt(place)
    if (place !== 0)
      entry = addForm(stream, piece, lower, place, rank, '').id << GAP_BITS
    else if (endOfRun(piece, 0) === length) entry = entryOfRun(scanner, piece)
  }
  entries.set(piece, entry)
  return entry
}
