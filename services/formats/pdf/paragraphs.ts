import { createBlockList } from '@/services/formats/block-list'
import type { Line } from '@/services/formats/pdf/lines'
import {
  commonestSize,
  type Typography,
} from '@/services/formats/pdf/typography'
import { namesHeading } from '@/services/formats/structure/named-heading'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import {
  endsSentence,
  endsWithAbbreviation,
  hasWords,
  isProse,
  looksLikeTitle,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { tidy } from '@/services/formats/text/tidy'
import type { LineJoiner } from '@/services/formats/text/word-breaks'
import type { Checkpoint } from '@/services/pacing'

/** A line, with what its place on the page says about it. */
type Placed = Line & {
  headingLevel?: number
  isIndented: boolean
  /** The room left at its end, in characters. */
  room: number
}

/** In units of the body's type size. */
const HEADING_SIZE = 1.15
const MAJOR_HEADING_SIZE = 1.6
const INDENT = 0.6
const CHARACTER_WIDTH = 0.5
/** In units of the leading. */
const PARAGRAPH_GAP = 1.3
const FULL_PAGE_LINES = 12
const SHORT_LINE_ROOM = 12
const MAX_PARAGRAPH_LINES = 300
const CONTENTS_ENTRY = /\. ?\. ?\. ?\d+$/

/**
 * Joins lines into paragraphs, across pages. Each of `breaks` starts a block,
 * and a page's notes follow the paragraph that is open at its foot.
 */
export async function toParagraphs(
  pages: Line[][],
  footnotes: Line[][],
  breaks: Set<Line | undefined>,
  typography: Typography,
  joinLines: LineJoiner,
  checkpoint: Checkpoint,
) {
  const { blocks, add } = createBlockList()
  const blockAt = new Map<Line | undefined, number>()
  let open: Placed[] = []
  let notes: Line[] = []
  const close = () => {
    if (open.length === 0) return
    const { page, headingLevel } = open[0]
    add({ text: tidy(joinLines(open)), page, headingLevel })
    add({ text: tidy(joinLines(notes)), page, aside: 'note' })
    open = []
    notes = []
  }

  for (const [index, page] of pages.entries()) {
    await checkpoint(index / pages.length)
    place(page, typography).forEach((line, i) => {
      const isBreak = breaks.has(page[i])
      const previous = open[open.length - 1]
      if (
        previous &&
        (isBreak ||
          open.length > MAX_PARAGRAPH_LINES ||
          startsParagraph(line, previous, open.length === 1, typography))
      )
        close()
      if (isBreak) blockAt.set(page[i], blocks.length)
      open.push(line)
    })
    notes.push(...footnotes[index])
  }
  close()
  return { blocks, blockAt }
}

function place(page: Line[], body: Typography): Placed[] {
  // Some pages, such as a preface, are set in larger type throughout.
  const size = Math.max(
    body.size,
    page.length > FULL_PAGE_LINES ? commonestSize(page) : 0,
  )
  const left = page.reduce(
    (least, line) => Math.min(least, line.left),
    Infinity,
  )
  const right = page.reduce(
    (most, line) => Math.max(most, line.right),
    left + body.width,
  )
  return page.map((line, i) => {
    const scale = line.size / size
    const isHeading =
      scale >= HEADING_SIZE &&
      !line.dropCap &&
      (scale >= MAJOR_HEADING_SIZE || !isProse(line.text))
    // Against its neighbours, so that columns and text beside a picture work too.
    const margin = Math.min(
      page[i - 1]?.left ?? Infinity,
      page[i + 1]?.left ?? Infinity,
    )
    const edge = Math.max(page[i - 1]?.right ?? 0, page[i + 1]?.right ?? 0)
    const isNarrow = Math.abs(edge - line.right) < 1 && line.text.length > 25
    return {
      ...line,
      headingLevel: isHeading
        ? scale >= MAJOR_HEADING_SIZE
          ? 1
          : 2
        : undefined,
      isIndented: line.left - margin > size * INDENT,
      room: isNarrow ? 0 : (right - line.right) / (size * CHARACTER_WIDTH),
    }
  })
}

function startsParagraph(
  line: Placed,
  previous: Placed,
  previousIsFirst: boolean,
  { leading }: Typography,
): boolean {
  const drop = line.page === previous.page ? previous.y - line.y : 0
  if (line.headingLevel || previous.headingLevel) {
    const isSameHeading =
      line.headingLevel === previous.headingLevel &&
      Math.abs(line.size - previous.size) < 1 &&
      drop > 0 &&
      drop < line.size * 1.6 &&
      !isPlainlyNumbered(parseNumberedHeading(line.text))
    return !isSameHeading
  }
  if (line.dropCap) return true
  const isApart = drop > leading * PARAGRAPH_GAP
  if (startsLowerCase(line.text))
    return (
      isApart && endsSentence(previous.text) && previous.room > SHORT_LINE_ROOM
    )
  if (endsSentence(previous.text) && !endsWithAbbreviation(previous.text)) {
    const firstWord = line.text.split(' ', 1)[0]
    if (isApart || line.isIndented || previous.room > firstWord.length + 4)
      return true
    return line.room > SHORT_LINE_ROOM && isHeadingText(line.text)
  }
  if (CONTENTS_ENTRY.test(previous.text.slice(-12))) return true
  if (previous.room <= SHORT_LINE_ROOM)
    return isApart && previousIsFirst && looksLikeTitle(previous.text)
  return (
    isApart ||
    isHeadingText(line.text) ||
    (previousIsFirst &&
      (looksLikeTitle(previous.text) || isHeadingText(previous.text))) ||
    !hasWords(previous.text)
  )
}

const isHeadingText = (text: string) => !isProse(text) && namesHeading(text)
