import type { Block } from '@/services/formats/draft'
import {
  labelChapters,
  type Unlabelled,
} from '@/services/formats/structure/labels'
import { LONG_PROSE, sizeOf } from '@/services/formats/structure/measure'
import {
  isChapterHeading,
  isGroupHeading,
} from '@/services/formats/structure/numbered-heading'
import {
  isBareTitle,
  type Section,
} from '@/services/formats/structure/sections'
import { storyBlocks } from '@/services/formats/structure/story-blocks'
import { comparable, looksLikeTitle } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

export type Chapter = { title: string; blocks: Block[] }

/** Folds sub-sections into their chapter and groups into their chapters' labels. */
export async function gatherChapters(
  story: Section[],
  bookTitle: string,
  checkpoint: Checkpoint,
): Promise<Chapter[]> {
  const chapters: Unlabelled[] = []
  const folded = new Set<Section>()
  const inStory = new Set(story)
  const roots = story.filter(({ parent }) => !parent)
  let carried: Block[] = []
  for (const [i, section] of story.entries()) {
    await checkpoint(i / story.length)
    const blocks = storyBlocks(section)
    const { parent } = section
    const current = chapters[chapters.length - 1]
    if (parent && folded.has(parent) && section.kind !== 'story') {
      folded.add(section)
      for (const block of blocks) current.blocks.push(block)
      continue
    }
    const hasChildren = section.children.some((child) => inStory.has(child))
    if (hasChildren && isOneChapter(section, roots, bookTitle))
      folded.add(section)
    else if (isOnlyTitlePage(section, blocks)) continue
    else if (
      hasChildren
        ? sizeOf(blocks) < LONG_PROSE
        : isBareTitle(section) && story[i + 1]?.numbered?.number === 1
    ) {
      // A part's epigraph is read just before its first chapter.
      carried = carried.concat(blocks)
      continue
    }
    chapters.push({ section, blocks: carried.concat(blocks) })
    carried = []
  }
  for (const block of carried) chapters[chapters.length - 1]?.blocks.push(block)
  return labelChapters(
    chapters.filter(({ blocks }) => blocks.length > 0),
    bookTitle,
  )
}

/** A volume's title page, between the chapters of an omnibus. */
const isOnlyTitlePage = ({ numbered, kind }: Section, blocks: Block[]) =>
  !numbered &&
  !kind &&
  blocks.every(({ text }) => looksLikeTitle(text)) &&
  sizeOf(blocks) < LONG_PROSE / 4

/** Whether a section's children are its sub-sections rather than chapters. */
function isOneChapter(section: Section, roots: Section[], bookTitle: string) {
  const { numbered, children, parent, title, size } = section
  if (
    isGroupHeading(numbered) ||
    children.some((child) => isChapterHeading(child.numbered))
  )
    return false
  if (
    isChapterHeading(numbered) ||
    (children.length === 1 && !children[0].numbered && section.kind === 'story')
  )
    return true
  if (comparable(title) === comparable(bookTitle)) return false
  const peers = (parent?.children ?? roots).filter(({ kind }) => !kind)
  if (peers.length < 2) return false
  if (numbered?.word) return true
  if (children.some((child) => child.numbered))
    return (
      children.every((child) => !child.numbered?.rest) &&
      peers.filter(
        (peer) => peer.children.length === 0 && peer.size > LONG_PROSE,
      ).length >
        peers.length / 2
    )
  // A part has next to no text before its first chapter.
  return size > (numbered ? LONG_PROSE / 4 : LONG_PROSE / 2)
}
