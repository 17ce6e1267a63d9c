import { formatsCopy } from '@/constants/copy/formats'
import { inReadingOrder } from '@/services/formats/reading-order'
import {
  type Counts,
  findCounts,
} from '@/services/formats/structure/counted-series'
import {
  largestShare,
  LONG_PROSE,
  median,
  sizesUnder,
  without,
} from '@/services/formats/structure/measure'
import {
  countsOn,
  isChapterHeading,
  isGroupHeading,
  opensCount,
} from '@/services/formats/structure/numbered-heading'
import type {
  Line,
  NumberedLine,
  Survey,
} from '@/services/formats/structure/shapes'
import {
  findTitles,
  lookOf,
  standsAsTitle,
} from '@/services/formats/structure/title-series'
import { comparable, isUpperCase } from '@/services/formats/text/shape'

/** Blank lines that only a new chapter has above it. */
const CHAPTER_GAP = 5
/** Numbers that begin this early and leave no half of a book whole are its chapters. */
const OPENING_SHARE = 0.1

/** In a book with no chapters, closing matter is looked for only this near the end. */
const CLOSING_SHARE = 0.1

const entryOf = ({ text, at }: Line) => ({ title: text, at, depth: 0 })

/** The line under a number may be its title, whatever it says. */
const under = (lines: Line[]) => lines.map(({ at }) => ({ at: at + 1 }))

/** The chapters and their groups, and lines such as "Preface" that stand in no series. */
export function findTextHeadings(book: Survey) {
  const counts = findCounts(book)
  const all = inReadingOrder([...counts.chapters, ...counts.others])
  const free = without(book.lines, [...all, ...counts.listed]).filter(
    ({ inContents }) => inContents !== 'entry',
  )
  const titles = titlesThatRule(counts, free, book)
  const groups = all.filter(({ numbered }) => isGroupHeading(numbered))
  const chapters = inReadingOrder(
    titles.length > 0
      ? [...groups.map(entryOf), ...titles]
      : [...all, ...titlesBeside(all, free, book)].map(entryOf),
  )
  // A title page may be set as the chapters are.
  const prose = sizesUnder(chapters, book.prose)
  const first =
    counts.chapters[0] ?? chapters.find((_, i) => prose[i] > LONG_PROSE)
  // Closing notes may repeat the headings, each over a few lines.
  const headings = inReadingOrder([...all, ...titles])
  const sizes = sizesUnder(headings, book.prose)
  const least = median(sizes) / 8
  const last = headings.filter((_, i) => sizes[i] >= least).pop()
  const rest = without(free, [...chapters, ...under(counts.chapters)])
  const named = namedHeadings(rest, first?.at, last?.at, book)
  named.push(...without(contentsBounds(counts), [...named, ...chapters]))
  return { chapters, named: inReadingOrder(named).map(entryOf) }
}

/** Titles are the chapters where they divide the book better than its numbers do. */
function titlesThatRule(counts: Counts, free: Line[], book: Survey) {
  const { chapters, others } = counts
  const { size } = book
  if (
    isChapterHeading(chapters[0]?.numbered) ||
    (size(0, chapters[0]?.at) < size() * OPENING_SHARE &&
      largestShare(chapters, size) < 0.5)
  )
    return []
  const titles = findTitles(free, book)
  const undivided = largestShare(inReadingOrder([...chapters, ...others]), size)
  return largestShare(titles, size) < 0.9 * undivided ? titles : []
}

/**
 * Beside numbered chapters: the title over each count where numbering restarts,
 * and a chapter with no number that is set like the others and is of their size.
 */
function titlesBeside(numbered: NumberedLine[], free: Line[], book: Survey) {
  const { blocks, size, isSetApart } = book
  if (numbered.length === 0) return []
  const named = free.filter(({ name }) => name)
  const titles = without(free, [
    ...named,
    ...under([...numbered, ...named]),
  ]).filter((line) => standsAsTitle(line, book))
  const firsts = numbered.filter(({ numbered }) => opensCount(numbered))
  const above = new Set(firsts.map(({ at }) => at - 1))
  const groups = titles.filter(({ at }) => above.size > 1 && above.has(at))

  const model = numbered[numbered.length >> 1]
  const looks = [model, ...groups].filter(isSetApart).map(lookOf)
  // The story may close with a chapter that has no heading at all.
  const untitled = blocks
    .map(({ gapAbove = 0 }, at) => ({ text: '', at, gapAbove }))
    .slice(numbered[numbered.length - 1].at)
    .filter(
      ({ gapAbove }) => gapAbove >= CHAPTER_GAP && gapAbove === model.gapAbove,
    )
  const alike = [
    ...without(titles, groups).filter((line) => looks.includes(lookOf(line))),
    ...without(untitled, book.lines),
  ]
  if (alike.length > numbered.length) return groups
  const least = median(sizesUnder(numbered, size)) / 3
  const chapters = inReadingOrder([...numbered, ...alike]).filter(
    ({ at }, i, all) =>
      size(at, all[i + 1]?.at) > least &&
      (i === 0 || size(all[i - 1].at, at) > least),
  )
  return [...groups, ...without(chapters, numbered)]
}

/**
 * A prologue, an epilogue or a file's first line is a heading anywhere. A line such as
 * "Notes" is one before the chapters, or after them if it stands out as they do.
 */
function namedHeadings(
  free: Line[],
  first = 0,
  last = 0,
  { blocks, prose, isSetApart, isNarrated }: Survey,
): Line[] {
  const level = blocks[last].headingLevel ?? Infinity
  const named = free.filter(({ name }) => name)
  const earlier = named.filter(({ at }) => at < last)
  const labels = new Set(earlier.map(({ text }) => text))
  return named.filter((line) => {
    const { at, name, text, headingLevel = 0, opensFile } = line
    if (name === 'story' || opensFile || at < first || prose(0, at) === 0)
      return true
    if (labels.has(text) || prose(last, at) === 0) return false
    if (blocks[at - 1].text.endsWith(':') || headingLevel > level) return false
    if (isSetApart(line)) return true
    if (last === 0 && prose(at) > prose() * CLOSING_SHARE) return false
    // Where the story narrates, the verdict can tell whether it goes on below the line.
    return name === 'phrase'
      ? prose(at, at + 2) === 0 || (isNarrated && isUpperCase(text))
      : isNarrated || !['essay', 'leaf'].includes(name!)
  })
}

/** Fences in a numbered contents list with its summaries, which tell the story. */
function contentsBounds({ chapters, listed }: Counts): Line[] {
  const titled = chapters.filter(({ numbered }) => numbered.rest)
  const titles = new Set(titled.map(({ text }) => comparable(text)))
  const entries: NumberedLine[] = []
  const front = listed.filter(({ at }) => at < chapters[0]?.at)
  for (const line of inReadingOrder(front))
    if (
      isChapterHeading(line.numbered) ||
      titles.has(comparable(line.text)) ||
      // The contents may word a title differently.
      countsOn(entries[entries.length - 1]?.numbered, line.numbered)
    )
      entries.push(line)
  if (entries.length < 2) return []
  const [before, last] = entries.slice(-2).map(({ at }) => at)
  return [
    { text: formatsCopy.contents, at: entries[0].at },
    // The last entry has as many lines as the one before it.
    { text: '', at: Math.min(2 * last - before, chapters[0].at) },
  ]
}
