import type { TextItem } from 'pdfjs-dist/types/src/display/api'

import { addToGroup } from '@/services/formats/add-to-group'
import { type Piece, toPieces } from '@/services/formats/pdf/pieces'
import { isInitial } from '@/services/formats/text/shape'

/** One printed line. */
export type Line = Piece & {
  /** A large initial printed beside this line. */
  dropCap?: string
  /** The raised marks that refer from this line to notes. */
  marks?: string[]
}

const NOTE_MARK = /^[\d*†‡,]{1,5}$/
/** Lengths below are in units of the type size. */
const SAME_BASELINE = 0.6
const WORD_GAP = 0.18
const SUPERSCRIPT_RISE = 0.2
const DROP_CAP_SIZE = 1.7

/** Columns that may share a baseline. */
const LINES_IN_A_ROW = 4

/** Bold and shadows are faked by printing the same text again, a hair to one side. */
function reprints(piece: Line, line: Line): boolean {
  const hair = piece.size / 4
  if (
    Math.abs(piece.y - line.y) > hair ||
    piece.left < line.left - hair ||
    piece.right > line.right + hair ||
    piece.left + piece.right > 2 * line.right
  )
    return false
  const { length } = line.text
  const at = (length * (piece.left - line.left)) / (line.right - line.left)
  const slack = 3 + length / 8
  return line.text
    .substring(at - slack, at + piece.text.length + slack)
    .includes(piece.text)
}

/** Gathers a page's pieces of text into lines, in the order they were set. */
export function toLines(items: TextItem[], page: number): Line[] {
  const lines: Line[] = []
  const rows = new Map<number, Line[]>()
  let line: Line | undefined
  let pendingSpace = false
  const isReprint = (piece: Line) =>
    [-1, 0, 1].some((shift) =>
      rows
        .get(Math.round(piece.y) + shift)
        ?.slice(-LINES_IN_A_ROW)
        .some((earlier) => reprints(piece, earlier)),
    )
  for (const piece of toPieces(items, page)) {
    const { text: str, left, y, size } = piece
    if (str === ' ') {
      pendingSpace = true
      continue
    }
    if (isReprint(piece)) {
      pendingSpace = false
      continue
    }

    if (line && isDropCap(line, piece)) {
      line = lines[lines.length - 1] = {
        ...piece,
        left: line.left,
        dropCap: line.text,
      }
    } else if (
      line &&
      Math.abs(y - line.y) < Math.max(size, line.size) * SAME_BASELINE
    ) {
      const isNoteMark =
        size < line.size &&
        y - line.y > line.size * SUPERSCRIPT_RISE &&
        NOTE_MARK.test(str)
      // A reprinted word may come with the text that follows it.
      const repeated =
        left < line.right - size / 4 ? overlapOf(line.text, str) : 0
      if (isNoteMark) line.marks = [...(line.marks ?? []), ...str.split(',')]
      else if (repeated > 0) line.text += str.slice(repeated)
      else {
        const isApart = pendingSpace || left - line.right > size * WORD_GAP
        if (str.length > line.text.length) Object.assign(line, { size, y })
        line.text += isApart ? ` ${str}` : str
      }
      line.right = piece.right
    } else {
      lines.push((line = piece))
      addToGroup(rows, Math.round(y), line)
    }
    pendingSpace = false
  }
  return lines
}

/** How many of `next`'s first characters `text` ends with. */
function overlapOf(text: string, next: string): number {
  let length = Math.min(text.length, next.length)
  while (length > 0 && !text.endsWith(next.slice(0, length))) length--
  return length
}

const isDropCap = (initial: Line, next: Line) =>
  initial.size > next.size * DROP_CAP_SIZE &&
  isInitial(initial.text) &&
  next.left > initial.left &&
  next.left - initial.right < next.size * 2 &&
  next.y > initial.y - next.size * 3
