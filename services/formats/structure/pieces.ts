import { formatsCopy } from '@/constants/copy/formats'
import type { Block } from '@/services/formats/draft'
import { LONG_PROSE } from '@/services/formats/structure/measure'
import {
  isMatterName,
  nameOf,
} from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import type { Section, Verdict } from '@/services/formats/structure/shapes'
import { asksQuestions } from '@/services/formats/structure/wording'
import {
  comparable,
  isListItem,
  isProse,
  isRunningProse,
  looksLikeTitle,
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
  bookTitle: string,
): LeftOutIn {
  const leftOutIn: LeftOutIn = new Map()
  const firstStory = verdicts.findIndex(({ isStory }) => isStory)
  const titles = new Map<Section | undefined, string>()
  sections.forEach((section, i) => {
    const { blocks, parent } = section
    const title = verdicts[i].isStory
      ? undefined
      : (titles.get(parent) ?? titleOf(section, i < firstStory, bookTitle))
    if (title && isMatterName(section.name) && section.name !== 'page')
      titles.set(section, title)
    for (const block of blocks) {
      const piece =
        block.aside && (block.aside === 'gutenberg' || !title)
          ? formatsCopy.asides[block.aside]
          : title
      if (piece) leftOutIn.set(block, piece)
    }
    if (!title) fileBoxes(section, leftOutIn)
  })
  return leftOutIn
}

/** A byline or a subtitle says little about what was left out. */
function titleOf(
  { title, name, size }: Section,
  isFront: boolean,
  bookTitle: string,
) {
  const isTelling = name
    ? name !== 'end'
    : title !== '' &&
      (size === 0 || size > LONG_PROSE / 4) &&
      comparable(title) !== comparable(bookTitle)
  // "Endnote 1" and "Endnote 2" are one piece.
  if (isTelling) return name ? title.replace(/ \d+$/, '') : title
  return isFront ? formatsCopy.frontMatter : formatsCopy.backMatter
}

/**
 * Inside a chapter, a label takes the list under it and no prose. It is known by its
 * name, as "Vocabulary" is, or by heading questions or the list that ends the chapter.
 */
function fileBoxes({ blocks }: Section, leftOutIn: LeftOutIn) {
  blocks.forEach((label, at) => {
    const { text } = label
    if (at === 0 || !couldBeLabel(text)) return
    const box = blocks.slice(at, endOfList(blocks, at))
    const items = box.filter((block) => isListItem(block.text))
    const name = nameOf(parseNumberedHeading(text)?.rest ?? text)
    const isBox =
      (isMatterName(name) && name !== 'phrase' && name !== 'end') ||
      asksQuestions(box) ||
      (looksLikeTitle(text) &&
        items.length > 1 &&
        at + box.length === blocks.length)
    if (!isBox) return
    for (const block of box)
      if (!block.aside) leftOutIn.set(block, text.replace(/:$/, ''))
  })
}

const couldBeLabel = (text: string) =>
  text.length < MAX_LABEL_LENGTH &&
  !opensWithQuote(text) &&
  !isProse(text) &&
  !isListItem(text)

function endOfList(blocks: Block[], label: number) {
  let end = label + 1
  for (
    let i = end;
    i < blocks.length && i <= end + MAX_LINES_BETWEEN_ITEMS;
    i++
  ) {
    const { text, aside, headingLevel } = blocks[i]
    // Under a Japanese line, more Japanese may be the story's translation.
    if (aside ? !blocks[label].aside : isListItem(text)) end = i + 1
    else if (headingLevel || opensWithQuote(text) || isRunningProse(text)) break
  }
  return end
}
