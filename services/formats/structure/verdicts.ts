import { groupBy } from '@/services/formats/add-to-group'
import type { Draft } from '@/services/formats/draft'
import {
  descendantsOf,
  LONG_PROSE,
  type Measure,
  sizeOfAll,
  typicalSize,
} from '@/services/formats/structure/measure'
import {
  isEndMark,
  isMatterName,
  mayBeMatter,
} from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  isGroupHeading,
  keyOf,
} from '@/services/formats/structure/numbered-heading'
import type {
  Section,
  Survey,
  Verdict,
} from '@/services/formats/structure/shapes'
import {
  goesOn,
  isExercise,
  isJapanese,
  isList,
  isSentence,
  narrates,
  readsAsMatter,
} from '@/services/formats/structure/wording'
import { comparable, isProse } from '@/services/formats/text/shape'

/** No introduction, notes or preview is more of a book than this. */
const MATTER_SHARE = 0.3

const story = (reason: string): Verdict => ({ isStory: true, reason })
const matter = (reason: string): Verdict => ({ isStory: false, reason })

const headsChapter = (section?: Section) =>
  section?.numbered !== undefined || section?.name === 'story'

/** Step 2: gives each section its one verdict. Nothing else tells story from matter. */
export function judgeSections(
  sections: Section[],
  { title = '', author = '' }: Draft,
  { size: measure, isNarrated }: Survey,
): Verdict[] {
  const others = sections.filter(({ name }) => !isMatterName(name))
  const underMatter = new Set(sectionsUnderMatter(sections, others, measure))
  const usualSize = typicalSize(others.map(({ size }) => size))
  const isShort = ({ size }: Section) => size < usualSize / 3
  const isNumberedBook =
    sizeOfAll(others.filter(({ numbered }) => numbered)) > sizeOfAll(others) / 2
  const bookNames = [title, author].map(comparable).filter(Boolean)

  /** First, what a section shows wherever it stands. */
  const own = sections.map((section, i) => {
    const { blocks, size, name, numbered } = section
    if (size > Math.max(measure() / 2, 4 * LONG_PROSE))
      return story('holds most of the book')
    if (underMatter.has(section)) return matter('belongs to the matter above')
    const standsApart = isNumberedBook || isShort(section)
    const isApparatus =
      name === 'leaf' ? size < LONG_PROSE : name === 'apparatus'
    if (isApparatus && standsApart)
      return matter('headed as notes, answers or the like')
    if (isShort(section) && isExercise(blocks))
      return matter('a list of questions')
    // Printed contents have such headings too, over other entries.
    const isEntry =
      isShort(section) &&
      (isGroupHeading(numbered) || name === 'story'
        ? isList(blocks.slice(1))
        : headsChapter(sections[i + 1]) &&
          !blocks.some(({ text }) => isProse(text)))
    if (headsChapter(section) && !isEntry) return story('headed as a chapter')
    const isMarked = blocks[0]?.isMatter
    if (!name && !isMarked && !standsApart) return story('like the chapters')
    if (narrates(blocks)) return story('narrates')
    if (isEndMark(section.title) && goesOn(blocks.slice(1)))
      return story('goes on after "The End"')
    if (isJapanese(blocks)) return matter('written in Japanese')
    const namesTheBook = bookNames.some((key) =>
      comparable(section.title).includes(key),
    )
    const isSure = name === 'apparatus' || name === 'preface'
    if (isSure || (name && namesTheBook) || isMarked)
      return matter('headed or marked as matter')
    if (isMatterName(name) && (standsApart || readsAsMatter(blocks)))
      return matter('headed as matter, and unlike the chapters')
    return undefined
  })

  /** Then its place: only outside the chapters can anything more be dropped. */
  const isChapter = sections.map((section, i) =>
    isShort(section) && !section.numbered && !section.name
      ? false
      : (own[i]?.isStory ??
        !(
          isShort(section) ||
          isMatterName(section.name) ||
          (isNumberedBook && (isNarrated || readsAsMatter(section.blocks)))
        )),
  )
  const [first, last] = [isChapter.indexOf(true), isChapter.lastIndexOf(true)]
  const titlePage = sections.map(({ name }) => name).lastIndexOf('page', first)
  const near = sections.map(({ blocks, name, title }, i) => {
    if (i < titlePage) return matter('comes before the contents or title page')
    if (own[i]) return own[i]
    return (i < first || i > last) &&
      (readsAsMatter(blocks, title) || (isNarrated && name === 'phrase'))
      ? matter('lies outside the chapters, and reads as matter')
      : undefined
  })

  /** Last, what is still in doubt: is there matter between it and the chapters? */
  const fences = sections.map(
    (section, i) =>
      near[i]?.isStory === false &&
      (i < first ? !section.numbered : mayBeMatter(section)),
  )
  const front = fences.lastIndexOf(true, first)
  const back = [...fences, true].indexOf(true, last)
  const verdicts = sections.map(
    (section, i) =>
      near[i] ??
      ((i < front || i > back) &&
      (isNarrated || section.size < Math.min(usualSize / 3, LONG_PROSE))
        ? matter('lies beyond other matter, and does not narrate')
        : story('nothing speaks against it')),
  )
  const hasStory = sections.some(
    ({ blocks }, i) => verdicts[i].isStory && blocks.some(isSentence),
  )
  return hasStory ? verdicts : sections.map(() => story('all that there is'))
}

/** Flat contents hide an essay's sections: all read as matter, up to more matter or the end. */
function essayFrom(sections: Section[], heading: number) {
  if (!readsAsMatter(sections[heading].blocks)) return []
  for (let i = heading + 1; i < sections.length; i++) {
    const { name, numbered, blocks } = sections[i]
    if (isMatterName(name)) return sections.slice(heading + 1, i)
    if ((name ?? numbered) || !readsAsMatter(blocks)) return []
  }
  return sections.slice(heading + 1)
}

/** An introduction's sections, notes or answers by chapter, and a preview's chapters. */
function sectionsUnderMatter(
  sections: Section[],
  others: Section[],
  measure: Measure,
) {
  const most = measure() * MATTER_SHARE
  const opening = sections.find(({ numbered }) => isChapterHeading(numbered))
  const twins = groupBy(others, keyOf).filter((same) => same.length > 1)
  const recurring = new Set(twins.flat())
  const isNoStory = (run: Section[]) =>
    sizeOfAll(run) < most &&
    !run.some((section) => section === opening) &&
    !narrates(run.flatMap(({ blocks }) => blocks))

  return sections.flatMap((heading, i) => {
    const { name, at, blocks } = heading
    if (!isMatterName(name) || name === 'page') return []
    const closesBook = measure(at + blocks.length) < most
    if (closesBook && name === 'preview') return sections.slice(i)
    const nested = descendantsOf(heading).filter(({ name }) => name !== 'story')
    // Headings that the book has elsewhere too, until they come round again.
    const repeats = new Map<string, Section>()
    let next = sections[i + 1]
    while (recurring.has(next) && !repeats.has(keyOf(next)))
      next = sections[i + 1 + repeats.set(keyOf(next), next).size]
    const isBare = blocks.length < 2
    const runs = [nested, closesBook || isBare ? [...repeats.values()] : []]
    return [...runs, essayFrom(sections, i)].filter(isNoStory).flat()
  })
}
