import { groupBy } from '@/services/formats/add-to-group'
import type { Block, Draft } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { median } from '@/services/formats/structure/measure'
import { namesHeading } from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { MAX_PARAGRAPH_LENGTH } from '@/services/formats/text/long-paragraph'
import {
  endsSentence,
  endsWithAbbreviation,
  looksLikeTitle,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { learnSpelling } from '@/services/formats/text/word-breaks'
import type { Checkpoint } from '@/services/pacing'

/** In a book of real paragraphs, next to none start in the middle of a sentence. */
const MIN_SHARE_OF_RUN_ONS = 0.2
/** Of the usual line's length. */
const FULL_LINE = 0.7
const MIN_REPEATS = 2
const PAGE_NUMBER = /^\d+ ?| \d+$/

const runsOn = (before: Block | undefined, after: Block | undefined) =>
  before &&
  after &&
  startsLowerCase(after.text) &&
  !endsSentence(before.text.replace(/-$/, ''))

/** A converter from PDF may make a paragraph of each printed line. This joins them again. */
export async function joinPrintedLines(
  draft: Draft,
  checkpoint: Checkpoint,
): Promise<Draft> {
  const lines = draft.blocks
  const cut = lines.filter((line, i) => runsOn(line, lines[i + 1]))
  if (cut.length < lines.length * MIN_SHARE_OF_RUN_ONS) return draft

  const fullLength = median(cut.map(({ text }) => text.length)) * FULL_LINE
  const listed = new Set(draft.outline.map(({ at }) => at))
  const heads = runningHeads(lines)
  const continues = (last: Block, line: Block) =>
    !last.headingLevel &&
    !line.headingLevel &&
    last.aside === line.aside &&
    (startsLowerCase(line.text) ||
      (last.text.length > fullLength &&
        !namesHeading(line.text) &&
        (!endsSentence(last.text) ||
          /[A-Za-z]-$/.test(last.text) ||
          endsWithAbbreviation(last.text))))

  const paragraphs: Block[][] = []
  const paragraphAt: number[] = []
  await inSteps(lines, checkpoint, (line, at) => {
    const open = paragraphs[paragraphs.length - 1]
    paragraphAt.push(paragraphs.length)
    if (heads.has(line) && !listed.has(at)) return
    if (
      open &&
      !listed.has(at) &&
      open.length * fullLength < MAX_PARAGRAPH_LENGTH &&
      continues(open[open.length - 1], line)
    )
      open.push(line)
    else paragraphs.push([line])
  })
  const join = await learnSpelling(lines, checkpoint)
  const blocks: Block[] = []
  await inSteps(paragraphs, checkpoint, (parts) =>
    blocks.push({ ...parts[0], text: join(parts) }),
  )
  return {
    ...draft,
    blocks,
    outline: draft.outline.map((entry) => ({
      ...entry,
      at: paragraphAt[entry.at] ?? blocks.length,
    })),
  }
}

/** Titles and numbers that interrupt a sentence more than once, wherever else they stand. */
function runningHeads(lines: Block[]): Set<Block> {
  const isHead = lines.map(
    ({ text, headingLevel }) =>
      !headingLevel && looksLikeTitle(text) && !endsSentence(text),
  )
  const interrupts = (at: number) =>
    runsOn(
      lines[isHead[at - 1] ? at - 2 : at - 1],
      lines[isHead[at + 1] ? at + 2 : at + 1],
    )
  const places = lines.flatMap((_, at) => (isHead[at] ? [at] : []))
  const isChapter = (at: number) =>
    isChapterHeading(parseNumberedHeading(lines[at].text))
  return new Set(
    groupBy(places, (at) =>
      isChapter(at) ? lines[at].text : lines[at].text.replace(PAGE_NUMBER, ''),
    )
      .filter((same) => same.filter(interrupts).length >= MIN_REPEATS)
      // A chapter's heading stands once before it runs along the top of its pages.
      .flatMap((same) => (isChapter(same[0]) ? same.slice(1) : same))
      .map((at) => lines[at]),
  )
}
