import { formatsCopy } from '@/constants/copy/formats'
import type { Block } from '@/services/formats/draft'
import {
  LONG_PROSE,
  sum,
  typicalSize,
} from '@/services/formats/structure/measure'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import {
  type Section,
  sizeWithChildren,
} from '@/services/formats/structure/sections'
import {
  comparable,
  isProse,
  looksLikeTitle,
} from '@/services/formats/text/shape'

const IMPRINT =
  /all rights reserved|\bISBN\b|©|\bcopyright,? (?:\(c\)|\d{4}|by)|first published (?:in|by)|library of congress|is a work of fiction|public domain|https?:\/\/|\bwww\./i
const MAX_IMPRINT = 4 * LONG_PROSE

/** Splits a book into its story and the labels of what surrounds it. */
export function findStory(
  whole: Section[],
  bookTitle: string,
): { story: Section[]; leftOut: string[] } {
  const titleKey = comparable(bookTitle)
  const total = sum(whole.map(({ size }) => size))
  const sections = whole.flatMap((section) => splitMatter(section, titleKey))
  const chapterSize = typicalSize(sections.map(({ size }) => size))

  // When in doubt keep the text: what is most of a book is not its preface.
  const isMostOfBook = (size: number) =>
    size > total / 2 && size > 4 * LONG_PROSE
  const isInsideMatter = ({ parent }: Section): boolean =>
    parent !== undefined &&
    (parent.kind === 'essay' || parent.kind === 'notes'
      ? !parent.inferred && !isMostOfBook(sizeWithChildren(parent))
      : isInsideMatter(parent))
  const isCalledMatter = (section: Section) =>
    section.kind !== 'story' &&
    !isMostOfBook(section.size) &&
    (section.kind !== undefined ||
      isInsideMatter(section) ||
      (!section.numbered?.word && isMarkedAsMatter(section)))

  const hasNumbers = sections.filter(({ numbered }) => numbered).length > 1
  const carriesStory = (section: Section) => {
    if (isCalledMatter(section)) return false
    if (section.numbered || section.kind === 'story') return section.size > 0
    if (isImprint(section)) return false
    const { title, blocks, size } = section
    const prose = sum(
      blocks.filter(({ text }) => isProse(text)).map(({ text }) => text.length),
    )
    const mayBeTitlePage =
      hasNumbers || title === '' || comparable(title) === titleKey
    const enough = mayBeTitlePage
      ? Math.min(LONG_PROSE, chapterSize / 2)
      : Math.min(LONG_PROSE / 2, chapterSize / 8)
    return prose >= enough || size > total / 2
  }

  const carries = sections.map(carriesStory)
  const first = carries.indexOf(true)
  const last = carries.lastIndexOf(true)
  if (first < 0) return { story: sections, leftOut: [] }

  const story: Section[] = []
  const leftOut: string[] = []
  sections.forEach((section, i) => {
    const isOutside = i < first || i > last
    if (isOutside || (isCalledMatter(section) && isMatterAnywhere(section))) {
      const label = labelOf(section, i < first, titleKey)
      if (label && !isInsideMatter(section)) leftOut.push(label)
    } else if (
      section.inferred &&
      section.kind &&
      section.kind !== 'story' &&
      story.length > 0
    ) {
      // A line such as "Dedication" inside a chapter only looked like a heading.
      const previous = story[story.length - 1]
      previous.blocks = previous.blocks.concat(section.blocks.slice(1))
      previous.size += section.size
    } else story.push(section)
  })
  return { story, leftOut }

  /** Between chapters, "The Map" or "A Note from Home" may well be a chapter. */
  function isMatterAnywhere(section: Section) {
    const { kind, title, size, blocks } = section
    const isBetweenChapters = !section.inferred || blocks[0]?.opensFile
    return (
      isMarkedAsMatter(section) ||
      isInsideMatter(section) ||
      (kind === 'list' && size < MAX_IMPRINT) ||
      (kind === 'notes' &&
        (isBetweenChapters || /foot|end|transcriber/i.test(title))) ||
      (kind === 'page' && isBetweenChapters && size < LONG_PROSE) ||
      (kind === 'essay' &&
        (/preface|foreword|acknowledg|afterword|['’]s (?:note|intro)|^introduction\W*$/i.test(
          title,
        ) ||
          (!sections
            .slice(0, sections.indexOf(section))
            .some(({ numbered }) => numbered) &&
            hasNumbers)))
    )
  }
}

function labelOf(section: Section, isFront: boolean, titleKey: string) {
  const { title, size, kind, blocks } = section
  if (size === 0) return undefined
  if (kind === 'end')
    return blocks.length > 1 ? formatsCopy.backMatter : undefined
  if (title !== '' && comparable(title) !== titleKey) return title
  return isFront ? formatsCopy.frontMatter : formatsCopy.backMatter
}

const isMarkedAsMatter = ({ blocks }: Section) =>
  blocks.length > 0 && blocks.every(({ isMatter }) => isMatter)

const isImprint = ({ blocks, size }: Section) =>
  size < MAX_IMPRINT && blocks.some(({ text }) => IMPRINT.test(text))

/**
 * Contents often skip a page, so story can follow matter with no entry of its
 * own, and matter can follow story. Cuts such a section where it changes.
 */
function splitMatter(section: Section, titleKey: string): Section[] {
  const { blocks, kind } = section
  const isEssay = kind === 'essay' || kind === 'notes'
  const isMatter = kind !== undefined && kind !== 'story' && kind !== 'end'
  const isUnlabelled =
    section.title === '' || comparable(section.title) === titleKey
  const startsAfresh = (block: Block, i: number) => {
    if (Boolean(block.isMatter) !== Boolean(blocks[i - 1].isMatter))
      return (
        block.isMatter || block.opensFile || block.headingLevel !== undefined
      )
    if (
      block.opensFile &&
      ((isMatter && !isEssay) || (isUnlabelled && section.depth === Infinity))
    )
      return true
    return (
      isMatter &&
      kind !== 'notes' &&
      i > 1 &&
      block.text.length < 100 &&
      looksLikeTitle(block.text) &&
      comparable(block.text) === titleKey
    )
  }
  const cuts = [0]
  blocks.forEach((block, i) => {
    if (i > 0 && startsAfresh(block, i)) cuts.push(i)
  })
  if (cuts.length === 1) return [section]

  return cuts.map((from, i) => {
    const piece = blocks.slice(from, cuts[i + 1])
    const size = sum(piece.map(({ text }) => text.length))
    if (i === 0) return Object.assign(section, { blocks: piece, size })
    const title = piece[0].headingLevel ? piece[0].text : ''
    return {
      title,
      blocks: piece,
      size,
      depth: section.depth,
      inferred: true,
      parent: section.parent,
      children: [],
      kind: kindOfHeading(title),
    }
  })
}
