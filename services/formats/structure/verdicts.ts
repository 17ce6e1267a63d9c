import type { Block } from '@/services/formats/draft'
import {
  LONG_PROSE,
  MAX_PAGE,
  median,
  sizeOf,
  sum,
  typicalSize,
} from '@/services/formats/structure/measure'
import {
  type HeadingName,
  isMatterName,
} from '@/services/formats/structure/named-heading'
import {
  countsOn,
  isChapterHeading,
  isGroupHeading,
  opensCount,
} from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/sections'
import {
  comparable,
  isListItem,
  isNotice,
  isProse,
} from '@/services/formats/text/shape'

export type Verdict = { isStory: boolean; reason: string }

/** What the rules know of a section's place in its book. */
type Facts = Section & {
  share: number
  /** Its size against a usual chapter's. */
  chapters: number
  /** Story stands both before and after it. */
  isAmidStory: boolean
  hasEnoughProse: boolean
  belongsToMatter: boolean
  evidence: number
}

/** Step 2. The first rule that applies decides, and a section that none fits is story. */
const RULES: (Verdict & { applies: (section: Facts) => boolean })[] = [
  {
    isStory: false,
    reason: 'written in Japanese',
    applies: ({ blocks, size }) =>
      sum(blocks.filter(isJapanese).map(({ text }) => text.length)) > size * 3,
  },
  {
    isStory: true,
    reason: 'holds most of the book',
    applies: ({ share, size }) => share > 0.5 && size > MAX_PAGE,
  },
  {
    isStory: false,
    reason: 'belongs to the matter above it',
    applies: ({ belongsToMatter }) => belongsToMatter,
  },
  {
    isStory: true,
    reason: 'a prologue, an epilogue or an extra chapter',
    applies: ({ name }) => name === 'story',
  },
  {
    isStory: false,
    reason: 'marked as front or back matter',
    applies: ({ blocks, numbered }) =>
      !numbered?.word &&
      blocks.length > 0 &&
      blocks.every(({ isMatter }) => isMatter),
  },
  {
    isStory: true,
    reason: 'numbered in a series',
    applies: ({ numbered }) => numbered !== undefined,
  },
  {
    isStory: false,
    reason: 'its heading and place outweigh its size',
    applies: (section) => section.evidence >= evidenceNeeded(section),
  },
  {
    isStory: true,
    reason: 'stands between chapters',
    applies: ({ isAmidStory }) => isAmidStory,
  },
  {
    isStory: false,
    reason: 'a title page or a notice, with little prose',
    applies: ({ hasEnoughProse }) => !hasEnoughProse,
  },
]

const IN_DOUBT = { isStory: true, reason: 'prose with too little against it' }

/** Evidence that a section is matter. The sum has to reach `evidenceNeeded`. */
const BY_NAME: Record<HeadingName, number> = {
  story: 0,
  phrase: 1,
  end: 1,
  essay: 3,
  apparatus: 4,
  page: 4,
}
const NAMES_THE_BOOK_OR_AUTHOR = 2
const OUTSIDE_THE_NUMBERING = 1
const BEYOND_OTHER_MATTER = 2
const AMID_STORY = -2

function evidenceNeeded({ chapters, share, size }: Facts) {
  if (chapters < 1 / 3 && size < MAX_PAGE) return 1
  if (chapters < 0.6 && size < 2 * MAX_PAGE) return 2
  return share < 0.1 ? 3 : 4
}

/** Front or back matter is at most this much of a book, beyond its first sure heading. */
const MAX_SHARE_OF_MATTER = 0.2

const isJapanese = ({ aside }: Block) => aside === 'japanese'

export function judgeSections(
  sections: Section[],
  { title = '', author = '' }: { title?: string; author?: string },
): Verdict[] {
  const total = sum(sections.map(({ size }) => size))
  const unnamed = sections.filter(({ name }) => !isMatterName(name))
  const chapterSize = typicalSize(unnamed.map(({ size }) => size))
  // Most poems and fables are far shorter than a collection's few long ones.
  const pieceSize = median(
    unnamed
      .filter(({ blocks }) => blocks.some(({ text }) => isProse(text)))
      .map(({ size }) => size),
  )
  const strays = strayCounts(sections, total)
  const isCounted = (section: Section) =>
    section.numbered !== undefined &&
    !strays.has(section) &&
    !(isGroupHeading(section.numbered) && section.size < LONG_PROSE)
  const isNumberedBook =
    sum(sections.filter(isCounted).map(({ size }) => size)) >
    sum(unnamed.map(({ size }) => size)) / 2
  const [firstCounted, lastCounted] = boundsOf(sections.map(isCounted))
  // Where chapters have titles alone, any long piece may be one.
  const reach = Math.min(
    total * MAX_SHARE_OF_MATTER,
    isNumberedBook ? Infinity : MAX_PAGE / 2,
  )
  const front = lastSureMatter(sections, reach, strays)
  const back =
    sections.length - 1 - lastSureMatter([...sections].reverse(), reach, strays)

  const hasEnoughProse = sections.map((section, i) => {
    const { blocks, size } = section
    if (
      size < LONG_PROSE &&
      blocks.some(({ text, aside }) => !aside && isNotice(text))
    )
      return false
    const mayBeTitlePage =
      (isNumberedBook && i < firstCounted) ||
      section.title === '' ||
      [title, author].map(comparable).includes(comparable(section.title))
    const enough = mayBeTitlePage
      ? Math.min(LONG_PROSE, chapterSize / 2)
      : Math.min(LONG_PROSE / 2, chapterSize / 8, pieceSize / 4)
    // Verse has few full stops, so under a title of its own any text counts.
    const counts = ({ text, headingLevel }: Block) =>
      !isListItem(text) && (mayBeTitlePage ? isProse(text) : !headingLevel)
    return size > MAX_PAGE * 2 || sizeOf(blocks.filter(counts)) > enough
  })
  const [first, last] = boundsOf(
    sections.map(
      (section, i) =>
        isCounted(section) ||
        (i > front &&
          i < back &&
          !isMatterName(section.name) &&
          !strays.has(section) &&
          hasEnoughProse[i]),
    ),
  )

  function evidenceAgainst({ name, source, title: own }: Section, i: number) {
    const isOutside = isNumberedBook && (i < firstCounted || i > lastCounted)
    const isBeyond = i < front || i > back
    if (!name && !isBeyond) return 0
    const namesTheBook = [title, author].some(
      (key) => key !== '' && own !== key && own.includes(key),
    )
    // "The End" is a chapter's title only where the contents or a series has it.
    const weight = name === 'end' && source === 'named' ? 'essay' : name
    return (
      (weight ? BY_NAME[weight] : 0) +
      (name && namesTheBook ? NAMES_THE_BOOK_OR_AUTHOR : 0) +
      (isOutside ? OUTSIDE_THE_NUMBERING : 0) +
      (isBeyond ? BEYOND_OTHER_MATTER : 0) +
      (i > first && i < last ? AMID_STORY : 0)
    )
  }

  const matter = new Set<Section | undefined>()
  const verdicts = sections.map((section, i): Verdict => {
    const { size, parent, numbered } = section
    const facts = {
      ...section,
      share: size / total,
      chapters: size / chapterSize,
      isAmidStory: i > first && i < last,
      hasEnoughProse: hasEnoughProse[i],
      // Contents that are nested wrongly may put the story under a preface.
      belongsToMatter:
        strays.has(section) ||
        (matter.has(parent) &&
          section.name !== 'story' &&
          !(
            isChapterHeading(numbered) &&
            parent &&
            parent.at <= sections[firstCounted]?.at
          )),
      evidence: evidenceAgainst(section, i),
    }
    const { isStory, reason } =
      RULES.find(({ applies }) => applies(facts)) ?? IN_DOUBT
    if (
      !isStory &&
      (facts.belongsToMatter ||
        section.name === 'essay' ||
        section.name === 'apparatus') &&
      sizeUnder(section) < total / 2
    )
      matter.add(section)
    return { isStory, reason }
  })
  return verdicts.some(({ isStory }, i) => isStory && sections[i].size > 0)
    ? verdicts
    : sections.map(() => ({
        isStory: true,
        reason: 'the file has nothing else',
      }))
}

const boundsOf = (flags: boolean[]) => [
  flags.indexOf(true),
  flags.lastIndexOf(true),
]

const sizeUnder = ({ children }: Section): number =>
  sum(children.map((child) => child.size + sizeUnder(child)))

/** The index of the last heading that is surely matter, before the story begins. */
function lastSureMatter(
  sections: Section[],
  reach: number,
  strays: Set<Section>,
) {
  let found = -1
  let passed = 0
  for (const [i, section] of sections.entries()) {
    const { name, numbered, title, size } = section
    const isStory = !strays.has(section) && (numbered || name === 'story')
    if (isStory || passed > reach) break
    if (
      name === 'page' ||
      name === 'apparatus' ||
      (name === 'end' && section.source === 'named')
    ) {
      // An anthology has "About the Author" beside each of its stories.
      if (sections.filter((other) => other.title === title).length > 2) break
      found = i
    }
    if (!name && !strays.has(section)) passed += size
  }
  return found
}

/**
 * Headings that only look like the story's: the numbered sections of an
 * introduction, the first chapters of a preview, and notes arranged by chapter.
 */
function strayCounts(sections: Section[], total: number): Set<Section> {
  const strays = new Set<Section>()
  const titles = new Set<string>()
  let passed = 0
  let latest: Section | undefined
  let isAfterMatter = false
  sections.forEach((section, i) => {
    const { numbered, name, title, size } = section
    const before = sections[i - 1]
    if (
      isAfterMatter &&
      (titles.has(title) ||
        /^prolog/i.test(title) ||
        (numbered &&
          !isGroupHeading(numbered) &&
          !countsOn(latest?.numbered, numbered)))
    ) {
      if (!isMatterName(name) && title !== '') strays.add(section)
    } else if (opensCount(numbered) && before && isEssayTitle(before)) {
      const end = sections.findIndex(
        (later, n) =>
          n > i && !countsOn(sections[n - 1].numbered, later.numbered),
      )
      const run = sections.slice(i, Math.max(end, i))
      if (
        sections.slice(end).some((later) => opensCount(later.numbered)) &&
        sum(run.map(({ size }) => size)) < total * MAX_SHARE_OF_MATTER
      )
        for (const part of run) strays.add(part)
    } else if (numbered && !strays.has(section)) {
      latest = section
      isAfterMatter = false
    }
    if (!isAfterMatter) titles.add(title)
    isAfterMatter ||=
      name !== undefined &&
      BY_NAME[name] > BY_NAME.phrase &&
      passed > total * (1 - MAX_SHARE_OF_MATTER)
    passed += size
  })
  return strays
}

const isEssayTitle = ({ name, blocks }: Section) =>
  (name === 'essay' || name === 'apparatus') && blocks.length === 1
