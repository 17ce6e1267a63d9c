import {
  endOfPlainLetters,
  endOfRun,
  GAP_BY_CODE,
  IN_RUN,
  PADDED_MARKS,
} from './characters'
import { type Entry, MIXED, PADDED } from './entry'
import { addForm } from './forms'
import { entryOfRun, keepRun } from './runs'
import type { Scanner } from './scanner'
import { lookUpUnlisted } from './unlisted-forms'
import { HYPHEN, PAUSE, SPACE } from './word-stream'
import { arePlainParts, findWords, LONGEST_FRAGMENT } from './words'

/** Undefined unless the piece is just two listed words, one on either side of `hyphen`. */
function readCompound(
  scanner: Scanner,
  piece: string,
  lower: string,
  hyphen: number,
) {
  const after = hyphen + 1
  const head = lower.slice(0, hyphen)
  const tail = lower.slice(after)
  if (
    tail.includes('-') ||
    !arePlainParts(head, tail, scanner.stream.dictionary)
  )
    return undefined
  const isLower = piece === lower
  return keepRun(scanner, [
    SPACE,
    0,
    entryOf(scanner, isLower ? head : piece.slice(0, hyphen)) | HYPHEN,
    after,
    entryOf(scanner, isLower ? tail : piece.slice(after)),
  ])
}

/** For a piece that does not end in a mark. */
function readEntry(scanner: Scanner, piece: string): Entry {
  const { dictionary } = scanner.stream
  const lower = piece.toLowerCase()
  const place = dictionary.placeOf(lower)
  if (place !== 0)
    return addForm(scanner, piece, lower, place, '', piece.length)

  const { length } = piece
  const end = endOfPlainLetters(piece)
  if (end === length && length > LONGEST_FRAGMENT) {
    const rank = lookUpUnlisted(lower, dictionary)
    return addForm(scanner, piece, lower, 0, '', length, rank)
  }
  const compound =
    piece[end] === '-' && readCompound(scanner, piece, lower, end)
  if (compound) return compound
  if (piece === '--') return PADDED | PAUSE
  return endOfRun(piece, end) < length
    ? MIXED
    : entryOfRun(scanner, piece, findWords(piece, dictionary))
}

/** The same, worked out only once. */
export function entryOf(scanner: Scanner, piece: string) {
  const { entries } = scanner.vocabulary
  let entry = entries.get(piece)
  if (entry === undefined)
    entries.set(piece, (entry = readEntry(scanner, piece)))
  return entry
}

/** Works out the entry of a piece that is met for the first time. */
export function addEntry(scanner: Scanner, piece: string): Entry {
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
    entry = entryOf(scanner, piece.slice(0, end))
    if (entry !== MIXED) entry |= gapAfter
  }
  scanner.vocabulary.entries.set(piece, entry)
  return entry
}
