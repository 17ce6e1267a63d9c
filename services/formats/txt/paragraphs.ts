import { inSteps } from '@/services/formats/in-steps'
import { MAX_PARAGRAPHS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { nameOf } from '@/services/formats/structure/named-heading'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { hasJapanese } from '@/services/formats/text/japanese'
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
const USUAL_WRAP = 80
const SHORT_LINE = 50
/** Of the stanza's width. */
const FULL_LINE = 0.8
/** Past this many lines, blank lines are not what separates paragraphs. */
const MAX_PARAGRAPH_LINES = 60
const MAX_HEADING_LINES = 3
const BYLINE = /^by [A-Z]/
const CHAPTER = /^\s*chapter/i
/** "And I" is also a word and a numeral. */
const PRONOUN = /^[A-Z][a-z]+ I\b(?!\.)/

export async function splitParagraphs(
  stanzas: Stanza[],
  checkpoint: Checkpoint,
): Promise<Stanza[]> {
  const paragraphs: Stanza[] = []
  await inSteps(
    stanzas,
    checkpoint,
    (stanza) => {
      // A title may have a rule above it as well.
      if (
        stanza.lines.length === 3 &&
        stanza.lines[0] === stanza.lines[2] &&
        underlineOf(stanza.lines.slice(1))
      )
        stanza.lines.shift()
      if (isOneParagraph(stanza.lines)) paragraphs.push(stanza)
      else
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

/** The row of = or - under a title, as in Markdown. */
export const underlineOf = (lines: string[]) =>
  lines.length === 2 ? /^\s*([=-])\1{2,}\s*$/.exec(lines[1])?.[1] : undefined

/** Most stanzas are full lines of prose, and need no closer look. */
const isOneParagraph = (lines: string[]) =>
  lines.length === 1 ||
  underlineOf(lines) !== undefined ||
  (lines.length <= MAX_PARAGRAPH_LINES &&
    lines.every((line, i) =>
      line.length < SHORT_LINE
        ? i === lines.length - 1 && !CHAPTER.test(line)
        : line.length <= MAX_WRAP,
    ) &&
    !lines.some(hasJapanese) &&
    !(lines[0].length < USUAL_WRAP && isHeadingLine(lines[0])))

/** Groups wrapped lines, but not headings, list entries or whole paragraphs. */
function groupLines(lines: string[]): string[][] {
  const width = Math.max(...lines.map((line) => line.length))
  const halfWidth = Math.min(width, MAX_WRAP) / 2
  const isUnwrapped = width > MAX_WRAP
  const holdsParagraphs = isUnwrapped || lines.length > MAX_PARAGRAPH_LINES
  const headings = lines.map(isHeadingLine)
  const headingCount = headings.filter(Boolean).length
  const isList = headingCount > 1 && headingCount >= lines.length / 3

  /** A byline or a title has no full stop, but it ends well before the margin. */
  const stopsShort = (above: string, line: string) =>
    (holdsParagraphs || BYLINE.test(above)) &&
    above.length < halfWidth &&
    !startsLowerCase(line.trimStart())

  const mayPrecedeHeading = (above: string, line: string) =>
    isList ||
    looksLikeTitle(above) ||
    stopsShort(above, line) ||
    (endsSentence(above) &&
      (holdsParagraphs || headings[0] || CHAPTER.test(line)))

  const continuesHeading = (i: number) =>
    !isList &&
    !isUnwrapped &&
    lines.length <= MAX_HEADING_LINES &&
    lines[i - 1].length >= SHORT_LINE &&
    looksLikeTitle(lines[i].trim())

  function opensParagraph(i: number, lengthSoFar: number) {
    if (!holdsParagraphs) return false
    const [above, line] = [lines[i - 1].trim(), lines[i]]
    if (endsSentence(above) || looksLikeTitle(above))
      return (
        isUnwrapped ||
        above.length < width * FULL_LINE ||
        indentOf(line) > indentOf(lines[i - 1]) ||
        lengthSoFar > MAX_PARAGRAPH_LENGTH / 2
      )
    return (
      (line.length >= halfWidth && stopsShort(above, line)) ||
      lengthSoFar > MAX_PARAGRAPH_LENGTH
    )
  }

  const paragraphs = [[lines[0]]]
  let afterHeading = headings[0]
  let length = lines[0].length
  for (let i = 1; i < lines.length; i++) {
    const line = lines[i]
    const isHeading: boolean =
      headings[i] &&
      (afterHeading || mayPrecedeHeading(lines[i - 1].trim(), line))
    if (
      isHeading ||
      hasJapanese(line) ||
      hasJapanese(lines[i - 1]) ||
      (afterHeading ? !continuesHeading(i) : opensParagraph(i, length))
    ) {
      paragraphs.push([])
      length = 0
    }
    paragraphs[paragraphs.length - 1].push(line)
    length += line.length
    afterHeading = isHeading
  }
  return paragraphs
}

const indentOf = (line: string) => line.length - line.trimStart().length

function isHeadingLine(raw: string): boolean {
  if (raw.length > MAX_WRAP) return false
  const line = raw.trim()
  const numbered = parseNumberedHeading(line)
  if (numbered && (isPlainlyNumbered(numbered) || !PRONOUN.test(line))) {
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
    nameOf(line) !== undefined
  )
}
