import { MAX_PARAGRAPHS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { inSteps } from '@/services/formats/steps'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import { MAX_PARAGRAPH_LENGTH } from '@/services/formats/text/long-paragraph'
import {
  couldBeTitle,
  endsSentence,
  looksLikeTitle,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { lineCount, type Stanza } from '@/services/formats/txt/stanzas'
import type { Checkpoint } from '@/services/pacing'

/** No editor wraps wider than this, so a longer line is a whole paragraph. */
const MAX_WRAP = 130
const SHORT_LINE = 50
/** Past this many lines, blank lines are not what separates paragraphs. */
const MAX_PARAGRAPH_LINES = 60
const BYLINE = /^by [A-Z]/
const CHAPTER = /^\s*chapter/i

export async function splitParagraphs(
  stanzas: Stanza[],
  checkpoint: Checkpoint,
): Promise<Stanza[]> {
  const paragraphs: Stanza[] = []
  await inSteps(
    stanzas,
    checkpoint,
    (stanza) => {
      groupLines(stanza.lines).forEach((lines, i) =>
        paragraphs.push({ lines, gapAbove: i === 0 ? stanza.gapAbove : 0 }),
      )
      if (paragraphs.length > MAX_PARAGRAPHS)
        throw new Refusal('file-too-large')
    },
    lineCount,
  )
  return paragraphs
}

/** Groups wrapped lines, but not headings, list entries or whole paragraphs. */
function groupLines(lines: string[]): string[][] {
  if (lines.length === 1) return [lines]
  const isUnwrapped = lines.some((line) => line.length > MAX_WRAP)
  const lacksBlankLines = lines.length > MAX_PARAGRAPH_LINES
  const opensWithHeading =
    lines[0].length < SHORT_LINE + 30 && isHeadingLine(lines[0])
  const hasShortLine = lines.some(
    (line, i) =>
      line.length < SHORT_LINE && (i < lines.length - 1 || CHAPTER.test(line)),
  )
  if (!isUnwrapped && !lacksBlankLines && !opensWithHeading && !hasShortLine)
    return [lines]

  const headings = lines.map(isHeadingLine)
  const headingCount = headings.filter(Boolean).length
  const isList = headingCount > 1 && headingCount >= lines.length / 3
  const width = Math.max(...lines.map((line) => line.length))
  const halfWidth = Math.min(width, MAX_WRAP) / 2
  const paragraphs: string[][] = []
  let afterHeading = false
  let length = 0
  lines.forEach((line, i) => {
    const previous = i === 0 ? '' : lines[i - 1].trim()
    const afterSentence = endsSentence(previous)
    // A byline or a title has no full stop, but it stops well short of the margin.
    const afterShortLine =
      (isUnwrapped || lacksBlankLines || BYLINE.test(previous)) &&
      previous.length < halfWidth &&
      !startsLowerCase(line.trimStart())
    const isHeading: boolean =
      headings[i] &&
      (i === 0 ||
        afterHeading ||
        isList ||
        afterShortLine ||
        looksLikeTitle(previous) ||
        (afterSentence &&
          (lacksBlankLines ||
            opensWithHeading ||
            isUnwrapped ||
            CHAPTER.test(line))))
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
      length >
        (afterSentence ? MAX_PARAGRAPH_LENGTH / 2 : MAX_PARAGRAPH_LENGTH) ||
      (afterHeading && !isWrappedTitle) ||
      (afterShortLine && line.length >= halfWidth) ||
      (isUnwrapped && (afterSentence || looksLikeTitle(previous))) ||
      (lacksBlankLines &&
        (afterSentence || looksLikeTitle(previous)) &&
        (previous.length < width * 0.8 ||
          indentOf(line) > indentOf(lines[i - 1])))
    if (startsParagraph) paragraphs.push([])
    paragraphs[paragraphs.length - 1].push(line)
    afterHeading = isHeading
    length = line.length + (startsParagraph ? 0 : length)
  })
  return paragraphs
}

const indentOf = (line: string) => line.length - line.trimStart().length

function isHeadingLine(raw: string): boolean {
  if (raw.length > MAX_WRAP) return false
  const line = raw.trim()
  const numbered = parseNumberedHeading(line)
  if (numbered) {
    const { rest } = numbered
    return (
      rest === '' ||
      looksLikeTitle(rest) ||
      (line.length < SHORT_LINE && couldBeTitle(rest))
    )
  }
  return (
    line.length < SHORT_LINE &&
    looksLikeTitle(line) &&
    kindOfHeading(line) !== undefined
  )
}
