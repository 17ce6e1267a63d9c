import { MAX_CHARACTERS, MAX_LINES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import {
  cutLongParagraph,
  MAX_PARAGRAPH_LENGTH,
} from '@/services/formats/text/long-paragraph'
import type { Checkpoint } from '@/services/pacing'

/** Lines with no blank line between them. */
export type Stanza = {
  lines: string[]
  gapAbove: number
  /** A form feed stands above it. */
  opensPage?: boolean
  isNote?: boolean
}

/** Bounds the work of one step in a file that has no blank lines. */
export const MAX_STANZA_LINES = 2_000

export const lineCount = ({ lines }: Stanza) => lines.length

/** `pieces` are the file's text, cut anywhere. */
export async function splitStanzas(pieces: string[], checkpoint: Checkpoint) {
  const stanzas: Stanza[] = []
  let open: Stanza | undefined
  let gapAbove = 0
  let opensPage = false
  let linesSeen = 0
  let characters = 0
  function add(line: string) {
    const { length } = line.trim()
    characters += length
    if (characters > MAX_CHARACTERS) throw new Refusal('too-many-words')
    if (++linesSeen > MAX_LINES) throw new Refusal('file-too-large')
    if (length === 0) {
      opensPage ||= line === '\f'
      gapAbove++
      open = undefined
      return
    }
    if (!open || open.lines.length >= MAX_STANZA_LINES)
      stanzas.push((open = { lines: [], gapAbove, opensPage }))
    open.lines.push(line)
    gapAbove = 0
    opensPage = false
  }

  let unfinished = ''
  for (const [i, piece] of pieces.entries()) {
    await checkpoint(i / pieces.length)
    let text = unfinished + piece
    // A piece may end between the two halves of a CRLF.
    const heldBack = text.endsWith('\r') && i < pieces.length - 1 ? '\r' : ''
    if (heldBack) text = text.slice(0, -1)
    if (text.includes('\r'))
      text = text.split('\r\n').join('\n').split('\r').join('\n')
    const lines = text.split('\f').join('\n\f\n').split('\n')
    const last = cutLongParagraph(lines.pop() ?? '')
    unfinished = last.pop() + heldBack
    lines.forEach((line) =>
      line.length > MAX_PARAGRAPH_LENGTH
        ? cutLongParagraph(line).forEach(add)
        : add(line),
    )
    last.forEach(add)
  }
  add(unfinished)
  return stanzas
}
