import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_HEADINGS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { measureBlocks, median } from '@/services/formats/structure/measure'
import { nameOf } from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  MAX_HEADING_LENGTH,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type {
  Line,
  NumberedLine,
  Survey,
} from '@/services/formats/structure/shapes'
import {
  comparable,
  couldBeTitle,
  isRunningProse,
  looksLikeTitle,
  opensWithQuote,
  startsLowerCase,
} from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const MAX_NUMBERED_SENTENCE = 80
const MAX_CONTENTS_BLOCKS = 400

export const CONTENTS = /^\W*(?:(?:table of )?contents|目次)\W*$/i

export const isNumbered = (line: Line): line is NumberedLine =>
  line.numbered !== undefined

export async function survey(
  blocks: Block[],
  checkpoint: Checkpoint,
): Promise<Survey> {
  const lines: Line[] = []
  const isSentence: boolean[] = []
  let numberedCount = 0
  await inSteps(blocks, checkpoint, (block, at) => {
    const line = lineOf(block, at)
    isSentence.push(!line)
    if (line) lines.push(line)
    if (line?.numbered && ++numberedCount > MAX_HEADINGS)
      throw new Refusal('file-too-large')
  })
  numberLeadingI(lines)
  matchContents(lines, blocks)
  const usualGap = median(blocks.map(({ gapAbove = 0 }) => gapAbove))
  return {
    blocks,
    lines,
    size: measureBlocks(blocks),
    prose: measureBlocks(blocks, (_, at) => isSentence[at]),
    isSetApart: ({ headingLevel, opensFile, gapAbove = 0 }) =>
      Boolean(headingLevel || opensFile) || gapAbove > usualGap,
  }
}

function lineOf(block: Block, at: number): Line | undefined {
  const { text, aside, headingLevel, opensFile, gapAbove = 0 } = block
  if (text.length > MAX_HEADING_LENGTH || (aside && aside !== 'japanese'))
    return undefined
  // Dialogue makes up most short paragraphs.
  if (
    opensWithQuote(text) &&
    !headingLevel &&
    !looksLikeTitle(text.replace(/^.|['"’”]$/g, ''))
  )
    return undefined
  const numbered = parseNumberedHeading(text)
  if (
    numbered &&
    (isChapterHeading(numbered) ||
      numbered.rest.length <= MAX_NUMBERED_SENTENCE ||
      looksLikeTitle(numbered.rest))
  )
    return { ...block, at, numbered }
  const isTitle =
    headingLevel ||
    opensWithQuote(text) ||
    looksLikeTitle(text) ||
    (couldBeTitle(text) && (!startsLowerCase(text) || gapAbove > 1 || at === 0))
  const name = isTitle || opensFile ? nameOf(text) : undefined
  return name || isTitle ? { ...block, at, name } : undefined
}

/** Pairs the unnumbered entries under "Contents" with the headings that they name. */
function matchContents(lines: Line[], blocks: Block[]) {
  const heading = lines.find(({ text }) => CONTENTS.test(text))
  if (!heading) return
  const list = blocks.slice(heading.at + 1, heading.at + MAX_CONTENTS_BLOCKS)
  const end = list.findIndex(({ text }) => isRunningProse(text))
  const keys = list
    .slice(0, Math.max(0, end))
    .map(({ text }) => comparable(text))
  const whole = keys.join('')
  const later = lines.filter(({ at }) => at > heading.at)
  // One line of the list may hold several entries.
  for (const [first, second] of groupBy(later, ({ text }) =>
    comparable(text),
  )) {
    const key = comparable(first.text)
    const above =
      first.at > heading.at + keys.length
        ? whole
        : keys.slice(0, first.at - heading.at - 1).join('')
    if (!opensWithQuote(first.text) && above.includes(key))
      first.inContents = 'announced'
    else if (second && first.at <= heading.at + keys.length) {
      first.inContents = 'entry'
      second.inContents = 'announced'
    }
  }
}

/** "I THE MILL" is numbered only if "II THE FORD" comes next. */
function numberLeadingI(lines: Line[]) {
  let first: Line | undefined
  for (const line of lines) {
    if (first && line.text.startsWith('II '))
      first.numbered = parseNumberedHeading(`I. ${first.text.slice(2)}`)
    if (line.numbered) first = undefined
    else if (line.text.startsWith('I ')) first ??= line
  }
}
