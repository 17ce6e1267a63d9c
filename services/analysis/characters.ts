import { PARAGRAPH, PAUSE, QUOTE, SPACE, STOP } from './word-stream'
import { RUN_CHARACTERS } from './words'

export const IN_RUN = -1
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

/** The commonest marks that have no space after them. The scanner gives each one on either side. */
export const PADDED_MARKS = ['\n', '—', '--', '“', '"']

export function endOfRun(text: string, from: number) {
  const { length } = text
  let end = from
  while (end < length && GAP_BY_CODE[text.charCodeAt(end)] === IN_RUN) end++
  return end
}

const CASE_BIT = 0x20
const SMALL_A = 0x61
const SMALL_Z = 0x7a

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
