import type { TextItem } from 'pdfjs-dist/types/src/display/api'

/** A run of text. `y` is its baseline and grows upwards, in points. */
export type Piece = {
  text: string
  left: number
  right: number
  y: number
  size: number
  page: number
}

const LETTER_SPACED = /^\D(?: \D)+$/
const LINE_NUMBER = /^\d{0,3}[05]$/

function toPiece(
  { str, width, transform }: TextItem,
  page: number,
): Piece | undefined {
  const [a, b, c, d, e, f] = transform as number[]
  const scale = Math.hypot(a, b)
  // Slanted text is a watermark; quarter turns are pages scanned sideways.
  if (Math.min(Math.abs(a), Math.abs(b)) > scale / 4 || scale === 0)
    return undefined
  const left = (e * a + f * b) / scale
  const y = (f * a - e * b) / scale
  const size = Math.abs(a * d - b * c) / scale
  return { text: str, left, right: left + width, y, size, page }
}

/** School editions number every fifth line, in the margin. */
function withoutLineNumbers(pieces: Piece[]): Piece[] {
  const isNumber = ({ text }: Piece) =>
    text.length < 5 && LINE_NUMBER.test(text)
  if (!pieces.some(isNumber)) return pieces
  const words = pieces.filter((piece) => piece.text !== ' ' && !isNumber(piece))
  const left = words.reduce(
    (least, { left }) => Math.min(least, left),
    Infinity,
  )
  const right = words.reduce((most, { right }) => Math.max(most, right), 0)
  const inMargin = new Set(
    pieces.filter(
      (piece) => isNumber(piece) && (piece.right < left || piece.left > right),
    ),
  )
  // One alone may be the page's number, or a chapter's.
  return inMargin.size > 1
    ? pieces.filter((piece) => !inMargin.has(piece))
    : pieces
}

const isSpaced = (piece: Piece | undefined) =>
  LETTER_SPACED.test(piece?.text ?? '')

/** Where the gaps between letter-spaced words are wider, each word is a piece of its own. */
function closeUpWords(pieces: Piece[]): Piece[] {
  const isNext = (at: number, step: number) =>
    pieces[at + step]?.text === ' ' && isSpaced(pieces[at + 2 * step])
  return pieces.map((piece, at) =>
    isSpaced(piece) && (isNext(at, -1) || isNext(at, 1))
      ? { ...piece, text: piece.text.replace(/ /g, '') }
      : piece,
  )
}

export const toPieces = (items: TextItem[], page: number) =>
  closeUpWords(
    withoutLineNumbers(items.flatMap((item) => toPiece(item, page) ?? [])),
  )
