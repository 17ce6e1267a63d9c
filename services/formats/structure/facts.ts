import type { Block, Draft } from '@/services/formats/draft'
import {
  LONG_PROSE,
  MAX_PAGE,
  median,
  sizeOf,
  sum,
  typicalSize,
} from '@/services/formats/structure/measure'
import { isMatterName } from '@/services/formats/structure/named-heading'
import {
  countsOn,
  isChapterHeading,
  isGroupHeading,
  opensCount,
} from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/shapes'
import { comparable, isNotice, isProse } from '@/services/formats/text/shape'

/** What is known of a section and its place in the book. */
export type Facts = Section & {
  /** Of the book. */
  share: number
  /** Its size in usual chapters. */
  chapters: number
  isJapanese: boolean
  isMarkedAsMatter: boolean
  /** Its heading has the book's title or its author's name in it. */
  namesTheBook: boolean
  hasEnoughProse: boolean
  /** Before the first numbered chapter or after the last. */
  isOutsideNumbering: boolean
  /** Before a page such as the contents, or after one such as "About the Author". */
  isBeyondMatter: boolean
  isUnderMatter: boolean
  /** Story stands both before and after it. */
  isAmidStory: boolean
}

/** How far into a book its front or back matter may reach. */
const MATTER_SHARE = 0.2
const JAPANESE_TO_ENGLISH = 3

const sizeOfAll = (sections: Section[]) => sum(sections.map(({ size }) => size))
const boundsOf = (flags: boolean[]) => [
  flags.indexOf(true),
  flags.lastIndexOf(true),
]
const isEssay = ({ name }: Section) => name === 'essay' || name === 'apparatus'

export function gatherFacts(
  sections: Section[],
  { title = '', author = '' }: Draft,
): Facts[] {
  const total = sizeOfAll(sections)
  const underMatter = new Set([
    ...nestedInEssays(sections, total),
    ...countsOfEssays(sections, total),
    ...repeatsAtTheBack(sections, total),
  ])
  const mayBeStory = (section: Section) =>
    !isMatterName(section.name) && !underMatter.has(section)
  const isCounted = (section: Section) =>
    mayBeStory(section) &&
    (isGroupHeading(section.numbered)
      ? section.size > LONG_PROSE
      : section.numbered !== undefined ||
        isGroupHeading(section.parent?.numbered))
  const story = sections.filter(mayBeStory)
  const chapterSize = typicalSize(story.map(({ size }) => size))
  // Most poems and fables are far shorter than a collection's few long ones.
  const pieceSize = median(story.map(({ size }) => size))
  const isNumberedBook =
    sizeOfAll(sections.filter(isCounted)) > sizeOfAll(story) / 2
  const [firstCounted, lastCounted] = boundsOf(sections.map(isCounted))

  // Where chapters have titles alone, any long piece may be one.
  const reach = Math.min(
    total * MATTER_SHARE,
    isNumberedBook ? Infinity : MAX_PAGE / 2,
  )
  const front = lastSureMatter(sections, mayBeStory, reach)
  const back =
    sections.length -
    1 -
    lastSureMatter([...sections].reverse(), mayBeStory, reach)

  const hasEnoughProse = sections.map(({ blocks, size, title: own }, i) => {
    if (
      size < LONG_PROSE &&
      blocks.some(({ text, aside }) => !aside && isNotice(text))
    )
      return false
    const before = sections[i - 1]
    const continuesStory =
      own === '' && before?.size > LONG_PROSE && mayBeStory(before)
    if (continuesStory) return blocks.some(({ text }) => isProse(text))
    const mayBeTitlePage =
      (isNumberedBook && i < firstCounted) ||
      ['', title, author].map(comparable).includes(comparable(own))
    // Verse has few full stops, so under a title of its own any text counts.
    const counts = ({ text, headingLevel }: Block) =>
      mayBeTitlePage ? isProse(text) : !headingLevel
    const enough = mayBeTitlePage
      ? Math.min(LONG_PROSE, chapterSize / 2)
      : Math.min(LONG_PROSE / 2, chapterSize / 8, pieceSize / 4)
    return sizeOf(blocks.filter(counts)) > enough
  })
  const [first, last] = boundsOf(
    sections.map((section, i) => mayBeStory(section) && hasEnoughProse[i]),
  )

  return sections.map((section, i) => {
    const { blocks, size, name, numbered, source } = section
    const japanese = blocks.filter(({ aside }) => aside === 'japanese')
    return {
      ...section,
      // "The End" is a chapter's title only where the contents or a series has it.
      name: name === 'end' && source === 'named' ? 'essay' : name,
      share: size / total,
      chapters: size / chapterSize,
      isJapanese:
        sum(japanese.map(({ text }) => text.length)) >
        size * JAPANESE_TO_ENGLISH,
      isMarkedAsMatter:
        !numbered?.word &&
        blocks.length > 0 &&
        blocks.every(({ isMatter }) => isMatter),
      namesTheBook: [title, author, 'the author'].some(
        (key) => key && comparable(section.title).includes(comparable(key)),
      ),
      hasEnoughProse: hasEnoughProse[i],
      isOutsideNumbering:
        isNumberedBook && (i < firstCounted || i > lastCounted),
      isBeyondMatter:
        i < front ||
        i > back ||
        (name === 'phrase' && /^epilog/i.test(sections[i - 1]?.title ?? '')),
      isUnderMatter: underMatter.has(section),
      isAmidStory: i > first && i < last,
    }
  })
}

/** The index of the last heading that is surely matter, before the story begins. */
function lastSureMatter(
  sections: Section[],
  mayBeStory: (section: Section) => boolean,
  reach: number,
) {
  let found = -1
  let passed = 0
  for (const [i, section] of sections.entries()) {
    const { name, title, size, source } = section
    if (mayBeStory(section)) {
      if (name || (passed += size) > reach) break
    } else if (
      name === 'page' ||
      name === 'apparatus' ||
      (name === 'end' && source === 'named')
    ) {
      // An anthology has "About the Author" beside each of its stories.
      if (sections.filter((other) => other.title === title).length > 2) break
      found = i
    }
  }
  return found
}

const descendantsOf = ({ children }: Section): Section[] =>
  children.flatMap((child) => [child, ...descendantsOf(child)])

/** What the contents put under an essay, unless it is the story, nested there wrongly. */
function nestedInEssays(sections: Section[], total: number) {
  const firstChapter = sections.find(({ numbered }) =>
    isChapterHeading(numbered),
  )
  return sections
    .filter(isEssay)
    .map(descendantsOf)
    .filter(
      (inside) =>
        sizeOfAll(inside) < total / 2 &&
        !inside.some((section) => section === firstChapter),
    )
    .flat()
    .filter(({ name }) => name !== 'story')
}

/** A short count that starts directly under "Introduction", before the book's own. */
function countsOfEssays(sections: Section[], total: number) {
  return sections.flatMap((essay, i) => {
    if (
      !isEssay(essay) ||
      essay.blocks.length > 1 ||
      !opensCount(sections[i + 1]?.numbered)
    )
      return []
    let end = i + 2
    while (countsOn(sections[end - 1].numbered, sections[end]?.numbered)) end++
    const run = sections.slice(i + 1, end)
    const startsAgain = sections
      .slice(end)
      .some(({ numbered }) => opensCount(numbered))
    return startsAgain && sizeOfAll(run) < total * MATTER_SHARE ? run : []
  })
}

/** After back matter, headings that begin again belong to notes, answers or a preview. */
function repeatsAtTheBack(sections: Section[], total: number) {
  const titles = new Set<string>()
  let passed = 0
  let latest: Section | undefined
  let isAfterMatter = false
  return sections.filter((section) => {
    const { numbered, name, title, size } = section
    const beginsAgain =
      isAfterMatter &&
      (numbered
        ? !isGroupHeading(numbered) && !countsOn(latest?.numbered, numbered)
        : titles.has(title) || /^prolog/i.test(title))
    if (numbered && !beginsAgain) {
      latest = section
      isAfterMatter = false
    }
    if (title) titles.add(title)
    isAfterMatter ||=
      (isEssay(section) || name === 'page') &&
      passed > total * (1 - MATTER_SHARE)
    passed += size
    return beginsAgain
  })
}
