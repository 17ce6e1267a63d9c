import { formatsCopy } from '@/constants/copy/formats'
import { startOfClosingImprint } from '@/services/formats/structure/imprint'
import { createMatterJudge } from '@/services/formats/structure/matter-judge'
import { LONG_PROSE, sum } from '@/services/formats/structure/measure'
import { isGroupHeading } from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/sections'
import { splitMatter } from '@/services/formats/structure/split-matter'
import {
  earliestStart,
  latestEnd,
} from '@/services/formats/structure/story-bounds'
import { comparable } from '@/services/formats/text/shape'

/** Splits a book into its story and the labels of what surrounds it. */
export function findStory(
  whole: Section[],
  bookTitle: string,
): { story: Section[]; leftOut: string[] } {
  const titleKey = comparable(bookTitle)
  const total = sum(whole.map(({ size }) => size))
  const sections = whole.flatMap((section) =>
    splitMatter(section, titleKey, total),
  )
  const judge = createMatterJudge(sections, titleKey)

  const from = earliestStart(sections, total)
  const to = latestEnd(sections, total)
  const carries = sections.map(
    (section, i) => i >= from && i < to && judge.carriesStory(section),
  )
  const first = carries.indexOf(true)
  const last = carries.lastIndexOf(true)
  if (first < 0) return { story: sections, leftOut: [] }

  const firstChapter = sections.findIndex(
    (section, i) => carries[i] && isNumberedChapter(section),
  )
  const story: Section[] = []
  const leftOut: string[] = []
  sections.forEach((section, i) => {
    const isMatter =
      i < first ||
      i > last ||
      (i < firstChapter
        ? judge.isCalledMatter(section)
        : judge.isMatterAnywhere(section))
    if (isMatter) {
      const label = labelOf(section, i < first, titleKey)
      if (label && !judge.isInsideMatter(section)) leftOut.push(label)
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

  const closing = story[story.length - 1]
  const imprint = closing.blocks.splice(startOfClosingImprint(closing.blocks))
  if (imprint.length > 0) leftOut.push(formatsCopy.backMatter)
  return { story, leftOut }
}

/** Not "Volume I", which may stand before the preface. */
const isNumberedChapter = ({ numbered, children }: Section) =>
  numbered !== undefined &&
  !(isGroupHeading(numbered) && children.some((child) => child.numbered))

function labelOf(section: Section, isFront: boolean, titleKey: string) {
  const { title, size, kind, blocks } = section
  if (size === 0 || (kind === 'end' && blocks.length === 1)) return undefined
  // A byline or a subtitle says little about what was left out.
  const isTelling = kind
    ? kind !== 'end'
    : title !== '' && size > LONG_PROSE / 4 && comparable(title) !== titleKey
  if (isTelling) return title
  return isFront ? formatsCopy.frontMatter : formatsCopy.backMatter
}
