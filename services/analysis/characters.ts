import { PARAGRAPH, PAUSE, QUOTE, SPACE, STOP } from './word-stream'
import { RUN_CHARACTERS } from './words'

export const SMALL_A = 0x61
export const SMALL_Z = 0x7a

/**
 * A run of up to nine common characters is read as the digits of one exact
 * number, which finds it in a table without making and hashing a string. A small
 * letter's digit is its code, and these have the digits just below.
 */
const OTHER_DIGITS = `ABCDEFGHIJKLMNOPQRSTUVWY'’-`
/** Odd, so that every digit moves the low bits, which choose the slot. */
export const BASE = SMALL_Z - SMALL_A + 1 + OTHER_DIGITS.length

/**
 * By character code. One that can be in a run has its digit from those above, or
 * else Infinity. Any other has 0 less the gap that it makes.
 */
export const DIGITS = new Float32Array(0x10000).fill(-PAUSE)
for (const [, first, last = first] of RUN_CHARACTERS.matchAll(/(.)(?:-(.))?/g))
  DIGITS.fill(Infinity, first.charCodeAt(0), last.charCodeAt(0) + 1)
for (let i = 0; i < OTHER_DIGITS.length; i++)
  DIGITS[OTHER_DIGITS.charCodeAt(i)] = SMALL_A - 1 - i
for (const [marks, gap] of [
  [' ', SPACE],
  ['"“”„«»`', QUOTE],
  ['.!?…', STOP],
  ['\n', PARAGRAPH],
] as const)
  for (const mark of marks) DIGITS[mark.charCodeAt(0)] = 0 - gap

const CASE_BIT = 0x20

/** Where the letters that open a text end. An accented one ends them. */
export function endOfPlainLetters(text: string) {
  const { length } = text
  let end = 0
  for (; end < length; end++) {
    const code = text.charCodeAt(end) | CASE_BIT
    if (code < SMALL_A || code > SMALL_Z) break
  }
  return end
}
