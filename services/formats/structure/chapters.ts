import { formatsCopy } from '@/constants/copy/formats'
import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import {
  descendantsOf,
  LONG_PROSE,
  median,
  sizeOf,
  sizeOfAll,
  sum,
} from '@/services/formats/structure/measure'
import {
  isChapterHeading,
  isGroupHeading,
  keyOf,
} from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/shapes'
import { comparable } from '@/services/formats/text/shape'

export type Chapter = { title: string; blocks: Block[] }

/** A section's paragraphs that are part of the book. */
export type Passage = { section: Section; blocks: Block[]; isPutBack: boolean }

/** A story this long is read by its sections. About 18,000 words. */
const MAX_FOLDED_SIZE = 100_000

/** Unlike a part, it has a text of its own, and its sections follow in the same file. */
const runsIntoChildren = ({ blocks, size, children }: Section) =>
  size > LONG_PROSE &&
  blocks[0].opensFile &&
  !children.some((child) => child.blocks[0]?.opensFile)

/** Step 4: folds sub-sections into their chapter, and groups into its label. */
export function gatherChapters(
  passages: Passage[],
  bookTitle: string,
): Chapter[] {
  const kept = new Set(passages.map(({ section }) => section))
  const childrenOf = ({ children }: Section) =>
    children.filter((child) => kept.has(child) && !child.name)
  const peers = groupBy([...kept], ({ parent }) => parent)
  /** Where most have no sections under them, the few that do are chapters all the same. */
  const isLeaf = (section: Section) => childrenOf(section).length === 0
  const ofChapters = new Set(
    peers.filter((same) => same.filter(isLeaf).length > same.length / 2).flat(),
  )
  const withOwnText = new Set(
    peers
      .map((same) => same.filter(runsIntoChildren))
      .filter((same) => same.length > 1)
      .flat(),
  )
  const usualSize = median(passages.map(({ section }) => section.size))

  /** Whether a section's children are its sub-sections rather than chapters. */
  const isOneChapter = (section: Section, children: Section[]) =>
    isChapterHeading(section.numbered) ||
    (!isGroupHeading(section.numbered) &&
      ((ofChapters.has(section) && children.length > 1) ||
        withOwnText.has(section)) &&
      !children.some(({ numbered }) =>
        numbered
          ? isChapterHeading(numbered) || numbered.rest
          : comparable(section.title) === comparable(bookTitle),
      ) &&
      sizeOfAll(descendantsOf(section)) < MAX_FOLDED_SIZE)

  const chapters: Passage[] = []
  const folded = new Set<Section | undefined>()
  let carried: Block[] = []
  for (const passage of passages) {
    const { section, blocks, isPutBack } = passage
    const current = chapters[chapters.length - 1]
    const isSubSection = folded.has(section.parent) && !section.name
    if (current && (isSubSection || (section.runsOn && !isPutBack))) {
      folded.add(section)
      current.blocks = current.blocks.concat(carried, blocks)
      carried = []
      continue
    }
    const children = childrenOf(section)
    const { numbered, name, size } = section
    const opensBook = !current && !numbered && !name && size < usualSize / 3
    if (isOneChapter(section, children)) folded.add(section)
    else if (
      sizeOf(blocks) < LONG_PROSE &&
      (children.length > 0 || opensBook)
    ) {
      // A part's epigraph, or a few lines before the first chapter, are read with it.
      carried = carried.concat(blocks)
      continue
    }
    chapters.push({ ...passage, blocks: carried.concat(blocks) })
    carried = []
  }
  const withText = chapters.filter(({ blocks }) => blocks.length > 0)
  return labelled(withText, bookTitle)
}

const ancestorsOf = ({ parent }: Section): Section[] =>
  parent ? [...ancestorsOf(parent), parent] : []

/** Names each chapter by its heading, and by its groups' where headings repeat. */
function labelled(chapters: Passage[], bookTitle: string): Chapter[] {
  const keys = chapters.map(({ section }) => keyOf(section))
  const repeats = new Set(keys).size < keys.length
  const isTelling = (group: Section) =>
    comparable(group.title) !== comparable(bookTitle) &&
    ![chapters[0], chapters[chapters.length - 1]].every(({ section }) =>
      ancestorsOf(section).includes(group),
    )

  const total = sum(chapters.map(({ blocks }) => sizeOf(blocks)))
  let offset = 0
  return chapters.map(({ section, blocks }) => {
    const percent = Math.floor((offset * 100) / total)
    const own =
      section.title ||
      (offset === 0 ? formatsCopy.opening : formatsCopy.untitledAt(percent))
    offset += sizeOf(blocks)
    const groups =
      repeats && !section.name ? ancestorsOf(section).filter(isTelling) : []
    const titles = [...groups.map(({ title }) => title), own]
    return { title: titles.join(' / '), blocks }
  })
}
