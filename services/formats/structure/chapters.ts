import { formatsCopy } from '@/constants/copy/formats'
import type { Block } from '@/services/formats/draft'
import { LONG_PROSE, sizeOf, sum } from '@/services/formats/structure/measure'
import { isMatterName } from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  isGroupHeading,
} from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/shapes'
import { comparable, looksLikeTitle } from '@/services/formats/text/shape'

export type Chapter = { title: string; blocks: Block[] }

/** A section's paragraphs that are part of the book. */
export type Passage = { section: Section; blocks: Block[]; isPutBack: boolean }

/** A story this long is read by its sections. About 18,000 words. */
const MAX_FOLDED_SIZE = 100_000

/** Step 4: folds sub-sections into their chapter, and groups into its label. */
export function gatherChapters(
  passages: Passage[],
  bookTitle: string,
): Chapter[] {
  const story = new Set(passages.map(({ section }) => section))
  const kept = (sections: Section[]) =>
    sections.filter((section) => story.has(section) && !section.name)
  const roots = kept([...story].filter(({ parent }) => !parent))
  const hasFewParents = remembering((parent?: Section) => {
    const peers = parent ? kept(parent.children) : roots
    return (
      peers.filter((peer) => kept(peer.children).length === 0).length >
      peers.length / 2
    )
  })

  /** Whether a section's children are its sub-sections rather than chapters. */
  function isOneChapter(section: Section, ownText: Block[]) {
    const { numbered, parent } = section
    const children = kept(section.children)
    if (isChapterHeading(numbered)) return true
    if (
      isGroupHeading(numbered) ||
      children.some((child) => isChapterHeading(child.numbered)) ||
      comparable(section.title) === comparable(bookTitle) ||
      sum(children.map(({ size }) => size)) > MAX_FOLDED_SIZE ||
      (parent ? parent.children : roots).length < 2
    )
      return false
    return (
      (hasFewParents(parent) &&
        !children.some(({ numbered }) => numbered?.rest)) ||
      (sizeOf(ownText) > LONG_PROSE / 4 &&
        !children.some(({ blocks }) => blocks[0]?.opensFile))
    )
  }

  const chapters: Passage[] = []
  const folded = new Set<Section | undefined>()
  let carried: Block[] = []
  for (const [i, passage] of passages.entries()) {
    const { section, blocks, isPutBack } = passage
    const current = chapters[chapters.length - 1]
    const isGroup = kept(section.children).length > 0
    const headsGroup =
      !section.numbered &&
      !section.name &&
      blocks.length === 1 &&
      passages[i + 1]?.section.children.length > 0
    // A line such as "Dedication" that was not dropped only looked like a heading.
    const runsOn =
      section.source === 'named' && isMatterName(section.name) && !isPutBack
    if (current && (runsOn || (folded.has(section.parent) && !section.name))) {
      folded.add(section)
      current.blocks = current.blocks.concat(blocks)
      continue
    }
    if (isGroup && isOneChapter(section, blocks)) folded.add(section)
    else if (
      !isPutBack &&
      sizeOf(blocks) < LONG_PROSE &&
      (isGroup ||
        headsGroup ||
        blocks.every(({ text }) => looksLikeTitle(text)))
    ) {
      // A part's epigraph is read just before its first chapter.
      carried = carried.concat(blocks)
      continue
    }
    chapters.push({ ...passage, blocks: carried.concat(blocks) })
    carried = []
  }
  if (carried.length > 0)
    (chapters[Math.max(0, chapters.length - 1)] ??= {
      ...passages[0],
      blocks: [],
    }).blocks.push(...carried)
  return labelled(
    chapters.filter(({ blocks }) => blocks.length > 0),
    bookTitle,
  )
}

function remembering<Key, Result>(compute: (key: Key) => Result) {
  const results = new Map<Key, Result>()
  return (key: Key) => {
    if (!results.has(key)) results.set(key, compute(key))
    return results.get(key)
  }
}

const ancestorsOf = ({ parent }: Section): Section[] =>
  parent ? [...ancestorsOf(parent), parent] : []

/** Names each chapter by its heading, and by its groups' where headings repeat. */
function labelled(chapters: Passage[], bookTitle: string): Chapter[] {
  const keys = chapters
    .map(({ section: { numbered, title } }) =>
      numbered ? `${numbered.word} ${numbered.number}` : title,
    )
    .filter((key) => key !== '')
  const repeats = new Set(keys).size < keys.length
  const isTelling = (group: Section) =>
    comparable(group.title) !== comparable(bookTitle) &&
    ![chapters[0], chapters[chapters.length - 1]].every(({ section }) =>
      ancestorsOf(section).includes(group),
    )

  const total = sum(chapters.map(({ blocks }) => sizeOf(blocks)))
  let offset = 0
  return chapters.map(({ section, blocks }) => {
    const own =
      section.title ||
      (offset === 0
        ? formatsCopy.opening
        : formatsCopy.untitledAt(Math.floor((offset * 100) / total)))
    offset += sizeOf(blocks)
    const groups =
      repeats && !section.name ? ancestorsOf(section).filter(isTelling) : []
    return {
      title: [...groups.map(({ title }) => title), own].join(' / '),
      blocks,
    }
  })
}
