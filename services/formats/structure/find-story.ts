import { formatsCopy } from '@/constants/copy/formats'
import { startOfClosingImprint } from '@/services/formats/structure/imprint'
import { createMatterJudge } from '@/services/formats/structure/matter-judge'
import { LONG_PROSE, sum } from '@/services/formats/structure/measure'
import type { Section } from '@/services/formats/structure/sections'
import { splitMatter } from '@/services/formats/structure/split-matter'
import { comparable } from '@/services/formats/text/shape'

/** The story has not begun before these, and is over after these. */
const BEFORE_STORY = /^(?:(?:general )?introduction|(?:table of )?contents)\b/i
const BEFORE_FIRST_CHAPTER = /dedication|preface|foreword/i
const AFTER_STORY =
  /^(?:about the author|acknowledge?ments|afterword|appendix)\b|excerpt|preview|sneak peek|read on for/i
const MAX_SHARE_BEYOND = 0.2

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

  const from = frontBoundary(sections, total)
  const to = backBoundary(sections, total)
  const carries = sections.map(
    (section, i) => i >= from && i < to && judge.carriesStory(section),
  )
  const first = carries.indexOf(true)
  const last = carries.lastIndexOf(true)
  if (first < 0) return { story: sections, leftOut: [] }

  const firstNumbered = sections.findIndex(
    ({ numbered }, i) => numbered && carries[i],
  )
  const story: Section[] = []
  const leftOut: string[] = []
  sections.forEach((section, i) => {
    const isMatter =
      i < first ||
      i > last ||
      (i < firstNumbered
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

/** An essay under a title of its own is still front matter if an introduction follows. */
function frontBoundary(sections: Section[], total: number): number {
  let boundary = 0
  let lastPreliminary = 0
  let passed = 0
  for (const [i, { title, kind, numbered, size }] of sections.entries()) {
    if (kind === 'story' || passed > total * MAX_SHARE_BEYOND) break
    if (numbered) return Math.max(boundary, lastPreliminary)
    if (kind && !sections[i].parent) {
      if (BEFORE_STORY.test(title)) boundary = i
      if (BEFORE_FIRST_CHAPTER.test(title)) lastPreliminary = i
    }
    passed += size
  }
  return boundary
}

/** The first chapter of the author's next book is not this book's last. */
function backBoundary(sections: Section[], total: number): number {
  let boundary = sections.length
  let passed = 0
  for (let i = sections.length - 1; i > 0; i--) {
    const { title, kind, numbered, size } = sections[i]
    if (
      kind === 'story' ||
      (numbered?.number ?? 0) > 3 ||
      passed > total * MAX_SHARE_BEYOND
    )
      break
    if (kind && AFTER_STORY.test(title)) boundary = i
    passed += size
  }
  return boundary
}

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
