import { type Entry, MIXED, PADDED } from './entry'
import { addForm } from './forms'
import { entryOfRun } from './runs'
import type { Scanner } from './scanner'
import { PARAGRAPH, PAUSE, QUOTE, SPACE, STOP } from './word-stream'
import { findUnlisted, findWords, RUN_CHARACTERS } from './words'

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

/** The commonest marks that have no space after them. Each is given one on either side. */
export const PADDED_MARKS = ['\n', '—', '--', '“', '"']

const REST_OF_RUN = new RegExp(`[${RUN_CHARACTERS}]*`, 'y')

export function endOfRun(text: string, from: number) {
  REST_OF_RUN.lastIndex = from
  REST_OF_RUN.test(text)
  return REST_OF_RUN.lastIndex
}

/** For a piece that does not end in a mark. */
function readEntry(scanner: Scanner, piece: string): Entry {
  const { dictionary } = scanner.stream
  const lower = piece.toLowerCase()
  const place = dictionary.placeOf(lower)
  if (place !== 0)
    return addForm(scanner, piece, lower, place, '', piece.length)
  if (piece === '--') return PADDED | PAUSE

  let spans = findUnlisted(piece, lower, dictionary)
  if (spans === undefined) {
    if (endOfRun(piece, 0) < piece.length) return MIXED
    spans = findWords(piece, dictionary)
  }
  return entryOfRun(scanner, piece, spans)
}

/** Works out the entry of a piece that is met for the first time. */
export function addEntry(scanner: Scanner, piece: string): Entry {
  const { entries } = scanner
  const { length } = piece
  let end = length
  let gapAfter = SPACE
  for (; end > 0; end--) {
    const gap = GAP_BY_CODE[piece.charCodeAt(end - 1)]
    if (gap === IN_RUN) break
    gapAfter |= gap
  }

  let entry
  if (end === 0)
    entry = PADDED_MARKS.includes(piece) ? PADDED | gapAfter : MIXED
  else if (end === length) entry = readEntry(scanner, piece)
  else {
    const head = piece.slice(0, end)
    entry = entries.get(head)
    if (entry === undefined)
      entries.set(head, (entry = readEntry(scanner, head)))
    if (entry !== MIXED) entry |= gapAfter
  }
  entries.set(piece, entry)
  return entry
}
