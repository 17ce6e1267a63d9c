import type { TextItem } from 'pdfjs-dist/types/src/display/api'

import { isInitial } from '@/services/formats/text/shape'

/** One printed line. `y` is its baseline and grows upwards, in points. */
export type Line = {
  text: string
  left: number
  right: number
  y: number
  size: number
  page: number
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

/** Gathers a page's pieces of text into lines, in the order they were set. */
export function toLines(items: TextItem[], page: number): Line[] {
  const lines: Line[] = []
  let line: Line | undefined
  let pendingSpace = false
  for (const { str, width, transform } of items) {
    if (str === ' ') {
      pendingSpace = true
      continue
    }
    const [a, b, c, d, e, f] = transform as number[]
    const scale = Math.hypot(a, b)
    // Slanted text is a watermark; quarter turns are pages scanned sideways.
    if (Math.min(Math.abs(a), Math.abs(b)) > scale / 4 || scale === 0) continue
    const left = (e * a + f * b) / scale
    const y = (f * a - e * b) / scale
    const size = Math.abs(a * d - b * c) / scale
    const piece = { text: str, left, right: left + width, y, size, page }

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
      // Bold is sometimes faked by printing the same text twice.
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
    } else lines.push((line = piece))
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
