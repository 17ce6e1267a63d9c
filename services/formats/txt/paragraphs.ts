import { MAX_PARAGRAPHS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import {
  endsSentence,
  isProse,
  looksLikeTitle,
} from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

/** Lines with no blank line between them. */
export type Stanza = { lines: string[]; gapAbove: number }

/** No editor wraps wider than this, so a longer line is a whole paragraph. */
const MAX_WRAP = 130
const SHORT_LINE = 50
/** Past this many lines, blank lines are not what separates paragraphs. */
const MAX_PARAGRAPH_LINES = 60
/** Bounds the work of one step in a file that never ends a paragraph. */
const MAX_STANZA_LINES = 2_000
const MAX_LINE = 20_000

export async function splitStanzas(pieces: string[], checkpoint: Checkpoint) {
  const stanzas: Stanza[] = []
  let open: Stanza | undefined
  let gapAbove = 0
  const add = (line: string) => {
    if (line.trim() === '') {
      gapAbove++
      open = undefined
      return
    }
    if (
      !open ||
      open.lines.length >= MAX_STANZA_LINES ||
      line.length > MAX_LINE / 2
    )
      stanzas.push((open = { lines: [], gapAbove }))
    open.lines.push(line)
    gapAbove = 0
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
    const lines = text.split('\f').join('\n').split('\n')
    const last = cutLongLine(lines.pop() ?? '')
    unfinished = last.pop() + heldBack
    for (const line of lines) {
      if (line.length > MAX_LINE) cutLongLine(line).forEach(add)
      else add(line)
    }
    last.forEach(add)
    if (stanzas.length > MAX_PARAGRAPHS) throw new Refusal('file-too-large')
  }
  add(unfinished)
  return stanzas
}

/** A book on one line is cut between sentences, or failing that between words. */
function cutLongLine(line: string): string[] {
  const cuts: string[] = []
  let rest = line
  while (rest.length > MAX_LINE) {
    const stop = rest.lastIndexOf('. ', MAX_LINE / 4) + 1
    const end = stop || rest.lastIndexOf(' ', MAX_LINE) + 1 || MAX_LINE
    cuts.push(rest.slice(0, end))
    rest = rest.slice(end)
  }
  return [...cuts, rest]
}

/** Groups wrapped lines, but not headings, list entries or whole paragraphs. */
export function splitParagraphs(lines: string[]): string[][] {
  if (lines.length === 1) return [lines]
  const isUnwrapped = lines.some((line) => line.length > MAX_WRAP)
  const lacksBlankLines = lines.length > MAX_PARAGRAPH_LINES
  const opensWithHeading =
    lines[0].length < SHORT_LINE + 30 && isHeadingLine(lines[0])
  const hasShortLine = lines.some(
    (line, i) => line.length < SHORT_LINE && i < lines.length - 1,
  )
  if (!isUnwrapped && !lacksBlankLines && !opensWithHeading && !hasShortLine)
    return [lines]

  const headings = lines.map(isHeadingLine)
  const headingCount = headings.filter(Boolean).length
  const isList = headingCount > 1 && headingCount >= lines.length / 3
  const width = Math.max(...lines.map((line) => line.length))
  const paragraphs: string[][] = []
  let afterHeading = false
  lines.forEach((line, i) => {
    const previous = i === 0 ? '' : lines[i - 1].trim()
    const afterSentence = endsSentence(previous)
    const isHeading: boolean =
      headings[i] &&
      (i === 0 ||
        afterHeading ||
        isList ||
        looksLikeTitle(previous) ||
        (afterSentence &&
          (lacksBlankLines ||
            opensWithHeading ||
            isUnwrapped ||
            /^\s*chapter/i.test(line))))
    const isWrappedTitle =
      afterHeading &&
      !isList &&
      lines[i - 1].length >= SHORT_LINE &&
      lines.length <= 3 &&
      !isUnwrapped &&
      looksLikeTitle(line.trim())
    const startsParagraph =
      i === 0 ||
      isHeading ||
      (afterHeading && !isWrappedTitle) ||
      (isUnwrapped && (afterSentence || looksLikeTitle(previous))) ||
      (lacksBlankLines &&
        (afterSentence || looksLikeTitle(previous)) &&
        (previous.length < width * 0.8 ||
          indentOf(line) > indentOf(lines[i - 1])))
    if (startsParagraph) paragraphs.push([])
    paragraphs[paragraphs.length - 1].push(line)
    afterHeading = isHeading
  })
  return paragraphs
}

const indentOf = (line: string) => line.length - line.trimStart().length

function isHeadingLine(raw: string): boolean {
  if (raw.length > MAX_WRAP) return false
  const line = raw.trim()
  const numbered = parseNumberedHeading(line)
  if (numbered) {
    const { rest, word } = numbered
    return (
      rest === '' ||
      looksLikeTitle(rest) ||
      (word !== '' && line.length < SHORT_LINE && !isProse(rest))
    )
  }
  return (
    line.length < SHORT_LINE &&
    looksLikeTitle(line) &&
    kindOfHeading(line) !== undefined
  )
}
