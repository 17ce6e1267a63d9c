import { formatsCopy } from '@/constants/copy/formats'
import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import {
  isMatterName,
  nameOf,
} from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import type { Section, Verdict } from '@/services/formats/structure/shapes'
import { asksQuestions, isItem } from '@/services/formats/structure/wording'
import {
  isProse,
  isRunningProse,
  opensWithQuote,
} from '@/services/formats/text/shape'

/** The title of the piece that each block was left out in. Story has none. */
export type LeftOutIn = Map<Block, string>

const MAX_LABEL_LENGTH = 60
/** Instructions such as "Answer the questions." stand between a box's items. */
const MAX_LINES_BETWEEN_ITEMS = 2

/** Step 3: files every block that is not story under a piece that the reader is shown. */
export function filePieces(
  sections: Section[],
  verdicts: Verdict[],
): LeftOutIn {
  const leftOutIn: LeftOutIn = new Map()
  const story = sections.filter((_, i) => verdicts[i].isStory)
  for (const box of boxesIn(story))
    for (const block of box) leftOutIn.set(block, pieceTitle(box[0].text))
  const titles = new Map<Section | undefined, string>()
  sections.forEach((section, i) => {
    const { blocks, parent, title, at } = section
    if (!verdicts[i].isStory) {
      const place =
        at < story[0].at ? formatsCopy.frontMatter : formatsCopy.backMatter
      const inherited = isMatterName(parent?.name) && titles.get(parent)
      titles.set(section, inherited || pieceTitle(title) || place)
    }
    for (const block of blocks) {
      const piece = titles.get(section)
      if (block.aside && (block.aside === 'gutenberg' || !piece))
        leftOutIn.set(block, formatsCopy.asides[block.aside])
      else if (piece) leftOutIn.set(block, piece)
    }
  })
  return leftOutIn
}

/** "Endnote 1" and "Endnote 2" are one piece. */
const pieceTitle = (label: string) => label.replace(/ \d+$|:$/, '')

/**
 * Inside a chapter, a label takes the list under it and no prose. A story may hold a
 * list too, so the label must be one such as "Vocabulary", or recur through the book.
 */
function boxesIn(story: Section[]): Block[][] {
  const boxes = story.flatMap(({ blocks }) =>
    blocks.flatMap(({ text }, at) =>
      at > 0 && text.length < MAX_LABEL_LENGTH && !isProse(text)
        ? [blocks.slice(at, endOfList(blocks, at))]
        : [],
    ),
  )
  const labelOf = ([{ text }]: Block[]) =>
    parseNumberedHeading(text)?.rest || pieceTitle(text)
  return groupBy(boxes, labelOf).flatMap((same) =>
    same.filter((box) => {
      const name = nameOf(labelOf(box))
      return same.length > 1
        ? isMatterName(name) || asksQuestions(box)
        : (name === 'apparatus' || name === 'preface') && box.length > 1
    }),
  )
}

function endOfList(blocks: Block[], label: number) {
  let end = label + 1
  const reach = () => Math.min(blocks.length - 1, end + MAX_LINES_BETWEEN_ITEMS)
  for (let i = end; i <= reach(); i++) {
    const { text, aside, headingLevel = Infinity } = blocks[i]
    if (headingLevel <= (blocks[label].headingLevel ?? 0)) break
    // Under a Japanese line, more Japanese may be the story's translation.
    if (aside ? !blocks[label].aside : isItem(blocks[i])) end = i + 1
    else if (opensWithQuote(text) || isRunningProse(text)) break
  }
  return end
}
