import { hasImprint } from '@/services/formats/structure/imprint'
import {
  LONG_PROSE,
  MAX_PAGE,
  median,
  sizeOf,
  sum,
  typicalSize,
} from '@/services/formats/structure/measure'
import { isChapterHeading } from '@/services/formats/structure/numbered-heading'
import {
  type Section,
  sizeWithChildren,
} from '@/services/formats/structure/sections'
import { comparable, isProse } from '@/services/formats/text/shape'

const NEVER_A_CHAPTER =
  /preface|foreword|acknowledg|afterword|['’]s (?:note|intro)|^introduction\W*$/i
const OPENING_ESSAY = /introduction|preface|foreword/i
const PLAIN_NOTES = /foot|end|transcriber/i
/** More than this after "The End" is another story, not advertisements. */
const MAX_SHARE_AFTER_END = 0.1
/** A book with more unnumbered pieces than this is a collection. */
const MAX_UNNUMBERED_ESSAYS = 5

const isMarkedAsMatter = ({ blocks }: Section) =>
  blocks.length > 0 && blocks.every(({ isMatter }) => isMatter)

const isChapterCalledTheEnd = ({ kind, blocks, size }: Section) =>
  kind === 'end' && size > MAX_PAGE && blocks[0].opensFile

const isImprint = ({ title, blocks, size }: Section) =>
  size < (title === '' ? MAX_PAGE : LONG_PROSE) && hasImprint(blocks)

/** Tells story from matter, one section at a time. When in doubt it keeps the text. */
export function createMatterJudge(sections: Section[], titleKey: string) {
  const sizes = sections.map(({ size }) => size)
  const total = sum(sizes)
  const chapterSize = typicalSize(sizes)
  // Most poems and fables are far shorter than a collection's few long ones.
  const pieceSize =
    median(
      sections
        .filter(
          ({ kind, blocks }) =>
            !kind && blocks.some(({ text }) => isProse(text)),
        )
        .map(({ size }) => size),
    ) || Infinity
  const unnumberedWorks = sections.filter(
    ({ title, kind, numbered, parent, size }) =>
      title && !kind && !numbered && !parent && size > LONG_PROSE,
  )
  const numbersItsChapters =
    sections.filter(({ numbered }) => numbered).length > 1 &&
    unnumberedWorks.length <= MAX_UNNUMBERED_ESSAYS
  const followsChapter = new Set(
    sections.filter((_, i) => sections[i - 1]?.numbered),
  )
  const exceeds = (size: number, share: number) =>
    size > total * share && size > MAX_PAGE

  const holdsMatter = new Set(
    sections.filter(
      (section) =>
        (section.kind === 'essay' || section.kind === 'notes') &&
        // Contents that are nested wrongly may put the story under a preface.
        sizeWithChildren(section) - section.size < total / 2 &&
        !(
          OPENING_ESSAY.test(section.title) &&
          section.children.some(({ numbered }) => isChapterHeading(numbered))
        ),
    ),
  )
  const isInsideMatter = ({ parent }: Section): boolean =>
    parent !== undefined && (holdsMatter.has(parent) || isInsideMatter(parent))

  /** By its heading, its parent's heading or its markup. */
  function isCalledMatter(section: Section): boolean {
    const { kind, size, numbered } = section
    if (
      kind === 'story' ||
      isChapterCalledTheEnd(section) ||
      exceeds(size, kind === 'end' ? MAX_SHARE_AFTER_END : 0.5)
    )
      return false
    return (
      kind !== undefined ||
      isInsideMatter(section) ||
      (!numbered?.word && isMarkedAsMatter(section))
    )
  }

  /** Between chapters, "The Map" or "A Note from Home" may well be a chapter. */
  function isMatterAnywhere(section: Section): boolean {
    if (!isCalledMatter(section)) return false
    if (isMarkedAsMatter(section) || isInsideMatter(section)) return true
    const { kind, title, size, inferred, blocks } = section
    const isBetweenChapters = !inferred || blocks[0]?.opensFile === true
    switch (kind) {
      case 'list':
        return size < MAX_PAGE
      case 'notes':
        return isBetweenChapters || PLAIN_NOTES.test(title)
      case 'page':
        return isBetweenChapters && size < LONG_PROSE
      default:
        return (
          NEVER_A_CHAPTER.test(title) && (isBetweenChapters || size < MAX_PAGE)
        )
    }
  }

  /** Whether the story could begin or end with this section. */
  function carriesStory(section: Section): boolean {
    const { title, blocks, size, numbered, kind } = section
    if (isCalledMatter(section)) return false
    if (numbered || kind === 'story') return size > 0
    if (size > total / 2) return true
    if (isImprint(section)) return false
    const mayBeTitlePage =
      (numbersItsChapters && !followsChapter.has(section)) ||
      title === '' ||
      comparable(title) === titleKey
    const enough = mayBeTitlePage
      ? Math.min(LONG_PROSE, chapterSize / 2)
      : Math.min(LONG_PROSE / 2, chapterSize / 8, pieceSize / 4)
    // Verse has few full stops, so under a title of its own any text counts.
    const text = blocks.filter((block) =>
      mayBeTitlePage ? isProse(block.text) : !block.headingLevel,
    )
    return sizeOf(text) >= enough
  }

  return { isInsideMatter, isCalledMatter, isMatterAnywhere, carriesStory }
}
