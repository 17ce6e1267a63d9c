import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_HEADINGS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { measureBlocks, median } from '@/services/formats/structure/measure'
import { nameOf } from '@/services/formats/structure/named-heading'
import {
  countsOn,
  isChapterHeading,
  MAX_HEADING_LENGTH,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type {
  Line,
  NumberedLine,
  Survey,
} from '@/services/formats/structure/shapes'
import { narrates } from '@/services/formats/structure/wording'
import {
  comparable,
  couldBeTitle,
  isProse,
  isQuotedTitle,
  isRunningProse,
  looksLikeTitle,
  opensWithQuote,
} from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const MAX_NUMBERED_SENTENCE = 100
const SAMPLE_BLOCKS = 40
const MAX_CONTENTS_BLOCKS = 400
const CONTENTS = /^\W*(?:(?:table of )?contents|目次)\W*$/i

export const isNumbered = (line: Line): line is NumberedLine =>
  line.numbered !== undefined

export async function survey(
  blocks: Block[],
  checkpoint: Checkpoint,
): Promise<Survey> {
  const lines: Line[] = []
  const isSentence: boolean[] = []
  await inSteps(blocks, checkpoint, (block, at) => {
    const line = lineOf(block, at)
    isSentence.push(!line)
    if (line) lines.push(line)
  })
  if (lines.filter(isNumbered).length > MAX_HEADINGS)
    throw new Refusal('file-too-large')
  numberLeadingI(lines)
  matchContents(lines, blocks)
  const usualGap = median(blocks.map(({ gapAbove = 0 }) => gapAbove))
  const stride = Math.ceil(blocks.length / SAMPLE_BLOCKS)
  return {
    blocks,
    lines,
    isNarrated: narrates(blocks.filter((_, at) => at % stride === 0)),
    size: measureBlocks(blocks),
    prose: measureBlocks(blocks, (_, at) => isSentence[at]),
    isSetApart: ({ headingLevel, opensFile, gapAbove = 0 }) =>
      Boolean(headingLevel || opensFile) || gapAbove > usualGap,
  }
}

const chapterIn = (text = '') =>
  [parseNumberedHeading(text)].find(isChapterHeading)

function lineOf(block: Block, at: number): Line | undefined {
  const { text, aside, headingLevel } = block
  if (text.length > MAX_HEADING_LENGTH || (aside && aside !== 'japanese'))
    return undefined
  // Dialogue makes up most short paragraphs.
  if (opensWithQuote(text) && !headingLevel)
    return isQuotedTitle(text) ? { ...block, at } : undefined
  const numbered = parseNumberedHeading(text)
  // Wrapped contents run several entries into one line.
  if (countsOn(numbered, chapterIn(numbered?.rest))) return { ...block, at }
  // A long numbered sentence is a paragraph, unless it is called a chapter.
  const isSentence = text.length > MAX_NUMBERED_SENTENCE && isProse(text)
  if (isSentence ? isChapterHeading(numbered) : numbered)
    return { ...block, at, numbered }
  return headingLevel ||
    looksLikeTitle(text) ||
    couldBeTitle(text) ||
    (block.opensFile && nameOf(text))
    ? { ...block, at, name: nameOf(text) }
    : undefined
}

/** Pairs the unnumbered entries under "Contents" with the headings that they name. */
function matchContents(lines: Line[], blocks: Block[]) {
  const heading = lines.find(({ text }) => CONTENTS.test(text))
  if (!heading) return
  const from = heading.at + 1
  const list = blocks.slice(from, from + MAX_CONTENTS_BLOCKS)
  const length = list.findIndex(({ text }) => isRunningProse(text))
  const keyOf = ({ text }: Block) => comparable(text)
  const keys = list.slice(0, length).map(keyOf)
  const later = lines.filter(
    ({ at, text }) => at >= from && !opensWithQuote(text),
  )
  for (const [first, second] of groupBy(later, keyOf)) {
    // One block of the list may hold several entries.
    const above = keys.slice(0, first.at - from).join('')
    if (above.includes(keyOf(first))) first.inContents = 'announced'
    else if (second && first.at < from + length) {
      first.inContents = 'entry'
      second.inContents = 'announced'
    }
  }
}

/** "I THE MILL" is numbered only if "II THE FORD" comes next. */
function numberLeadingI(lines: Line[]) {
  lines
    .filter(({ text, numbered }) => numbered || text.startsWith('I '))
    .forEach((line, i, all) => {
      if (all[i + 1]?.text.startsWith('II '))
        line.numbered ??= parseNumberedHeading(`I.${line.text.slice(1)}`)
    })
}
