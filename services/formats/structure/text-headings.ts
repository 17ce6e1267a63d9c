import { formatsCopy } from '@/constants/copy/formats'
import { groupBy } from '@/services/formats/add-to-group'
import type { OutlineEntry } from '@/services/formats/draft'
import { inReadingOrder } from '@/services/formats/reading-order'
import {
  type Counts,
  findCounts,
} from '@/services/formats/structure/counted-series'
import { CONTENTS } from '@/services/formats/structure/lines'
import {
  largestShare,
  LONG_PROSE,
  median,
  sizesUnder,
} from '@/services/formats/structure/measure'
import {
  isChapterHeading,
  isGroupHeading,
  isPlainlyNumbered,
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
import {
  comparable,
  isProse,
  looksLikeTitle,
  opensWithQuote,
} from '@/services/formats/text/shape'

/** The headings that the text itself shows. */
export type TextHeadings = {
  /** Chapters and their groups. */
  chapters: OutlineEntry[]
  /** Lines such as "Preface" or "Epilogue" that stand in no series. */
  named: OutlineEntry[]
  /** Where the lines of contents and other lists are. */
  entries: Set<number>
}

/** Blank lines that only a new chapter has above it. */
const CHAPTER_GAP = 5
/** Numbers that begin this early and leave no half of a book whole are its chapters. */
const OPENING_SHARE = 0.1
/** Parts that leave this much of a book whole belong to one of its stories. */
const ONE_STORY_IN_PARTS = 0.6

export function findTextHeadings(book: Survey): TextHeadings {
  const counts = findCounts(book)
  const entries = placesOf([
    ...counts.lists.flat(),
    ...book.lines.filter(({ inContents }) => inContents === 'entry'),
  ])
  const all = inReadingOrder([...counts.chapters, ...counts.others])
  const free = without(book.lines, all).filter(({ at }) => !entries.has(at))
  const titles = titlesThatRule(counts, free, book)
  const numbered =
    titles.length > 0
      ? all.filter(({ numbered }) => isGroupHeading(numbered))
      : all

  const subtitles = findSubtitles(
    [...numbered, ...free.filter(({ name }) => name === 'story')],
    without(free, titles),
  )
  const subtitleAt = new Map(subtitles.map(({ at, text }) => [at, text]))
  const entryOf = ({ text, at }: Line) => ({
    title: subtitleAt.has(at + 1) ? `${text} ${subtitleAt.get(at + 1)}` : text,
    at,
    depth: 0,
  })
  const rest = without(free, [...subtitles, ...titles])
  const extras = titles.length > 0 ? [] : extraHeadings(numbered, rest, book)
  const chapters = inReadingOrder([
    ...numbered.map(entryOf),
    ...titles,
    ...extras,
  ])
  const first =
    numbered.find(({ numbered }) => !isGroupHeading(numbered)) ??
    chapters.find(
      ({ at }, i) => book.prose(at, chapters[i + 1]?.at) > LONG_PROSE,
    ) ??
    chapters[0]
  const named = namedHeadings(
    without(rest, extras),
    first?.at,
    inReadingOrder([...numbered, ...titles]).pop()?.at,
    book,
  )
  return {
    chapters,
    named: inReadingOrder([
      ...without(contentsBounds(counts.lists, numbered, book), [
        ...named,
        ...chapters,
      ]),
      ...named.map(entryOf),
    ]),
    entries,
  }
}

const placesOf = (lines: { at: number }[]) => new Set(lines.map(({ at }) => at))

function without<Item extends { at: number }>(
  lines: Item[],
  taken: { at: number }[],
) {
  const places = placesOf(taken)
  return lines.filter(({ at }) => !places.has(at))
}

/**
 * Titles are the chapters where they divide the book better than its numbers do,
 * as in a collection, or where they open its parts.
 */
function titlesThatRule(
  { chapters, others }: Counts,
  free: Line[],
  book: Survey,
) {
  const { size, prose } = book
  if (
    isChapterHeading(chapters[0]?.numbered) ||
    (size(0, chapters[0]?.at) < size() * OPENING_SHARE &&
      largestShare(chapters, size) < 0.5)
  )
    return []
  const titles = findTitles(free, book)
  const opened = others.filter(({ at }) => {
    const next = titles.find((title) => title.at > at)
    return next && prose(at, next.at) < LONG_PROSE
  })
  const undivided = largestShare(inReadingOrder([...chapters, ...others]), size)
  return (opened.length >= others.length * 0.75 ||
    undivided > ONE_STORY_IN_PARTS) &&
    largestShare(titles, size) < 0.9 * undivided
    ? titles
    : []
}

/** In "CHAPTER I / INTRODUCTION" the second line is the chapter's title. */
function findSubtitles(headings: Line[], free: Line[]): Line[] {
  const above = new Map(headings.map((line) => [line.at + 1, line]))
  const lines = free.filter(
    ({ at, name, numbered, text, gapAbove, headingLevel }) => {
      const heading = above.get(at)
      return (
        heading &&
        !heading.numbered?.rest &&
        !isPlainlyNumbered(numbered) &&
        !(name && (heading.name || isGroupHeading(heading.numbered))) &&
        (opensWithQuote(text) ||
          looksLikeTitle(text) ||
          ((headingLevel || gapAbove === 0) && !isProse(text)))
      )
    },
  )
  const areUsual =
    lines.length > headings.length / 2 ||
    lines.some(({ text }) => !opensWithQuote(text))
  // Not so a label that opens several chapters, nor one chapter's first shout.
  return groupBy(areUsual ? lines : [], ({ text }) => text)
    .filter((same) => same.length === 1 || !same[0].name)
    .flat()
}

/**
 * Beside numbered chapters: the title over each count where numbering restarts,
 * and a chapter with no number that is set like the others and is of their size.
 */
function extraHeadings(
  numbered: NumberedLine[],
  free: Line[],
  book: Survey,
): OutlineEntry[] {
  const { blocks, size, isSetApart } = book
  const named = placesOf(free.filter(({ name }) => name))
  const titles = free.filter(
    (line) =>
      !line.name && !named.has(line.at - 1) && standsAsTitle(line, book),
  )
  const firsts = placesOf(
    numbered.filter(({ numbered }) => opensCount(numbered)),
  )
  const groups =
    firsts.size > 1 ? titles.filter(({ at }) => firsts.has(at + 1)) : []

  const model = numbered[numbered.length >> 1]
  const looks = new Set(
    [model, ...groups].filter((line) => line && isSetApart(line)).map(lookOf),
  )
  // The story may close with a chapter that has no heading at all.
  const untitled = blocks.flatMap(({ text, gapAbove = 0 }, at) =>
    gapAbove >= CHAPTER_GAP &&
    gapAbove === model?.gapAbove &&
    at > numbered[numbered.length - 1].at &&
    isProse(text)
      ? [{ text: '', at }]
      : [],
  )
  const alike = [
    ...without(titles, groups).filter((line) => looks.has(lookOf(line))),
    ...untitled,
  ]
  const least = median(sizesUnder(numbered, size)) / 3
  const isAlike = new Set(alike.length > numbered.length ? [] : alike)
  const extras = inReadingOrder([...numbered, ...isAlike]).filter(
    (line, i, all) =>
      isAlike.has(line) &&
      size(line.at, all[i + 1]?.at) > least &&
      (i === 0 || size(all[i - 1].at, line.at) > least),
  )
  return [...groups, ...extras].map(({ text, at }) => ({
    title: text,
    at,
    depth: 0,
  }))
}

/**
 * A prologue or an epilogue is a heading anywhere. A line such as "Notes" is one
 * before the chapters, or after them if it stands out as they do.
 */
function namedHeadings(
  free: Line[],
  first = 0,
  last = 0,
  { blocks, prose, isSetApart }: Survey,
): Line[] {
  const level = blocks[last].headingLevel ?? Infinity
  const named = free.filter(({ name }) => name)
  const labels = new Set(
    named.filter(({ at }) => at < last).map(({ text }) => text),
  )
  const ends = new Set(
    named.filter(({ name }) => name === 'end').map(({ at }) => at),
  )
  return named.filter((line) => {
    const { at, name, text, headingLevel = 0, opensFile } = line
    if (name === 'story' || opensFile) return true
    if (at < first || (last === 0 && prose(0, at) === 0)) return true
    if (
      labels.has(text) ||
      prose(last, at) === 0 ||
      blocks[at - 1].text.endsWith(':')
    )
      return false
    if (name === 'end') return isSetApart(line) || prose(at, at + 2) === 0
    return (
      headingLevel <= level &&
      (isSetApart(line) ||
        ends.has(at - 1) ||
        (last > 0 && (name === 'page' || name === 'apparatus')))
    )
  })
}

/** Fences in a numbered contents list, so that it neither passes for prose nor takes any. */
function contentsBounds(
  lists: NumberedLine[][],
  chapters: Line[],
  { blocks, prose }: Survey,
): OutlineEntry[] {
  const before = inReadingOrder(
    lists.flat().filter(({ at }) => at < chapters[0]?.at),
  )
  const last = before.findIndex(
    ({ at }, i) => prose(at, before[i + 1]?.at) > LONG_PROSE,
  )
  const entries = last < 0 ? before : before.slice(0, last + 1)
  const titles = new Set(chapters.map(({ text }) => comparable(text)))
  if (
    !entries.some(
      ({ text, numbered }) => numbered.word || titles.has(comparable(text)),
    )
  )
    return []
  const { at } = entries[0]
  const isHeaded = blocks
    .slice(Math.max(0, at - 3), at)
    .some(({ text }) => CONTENTS.test(text))
  return [
    ...(isHeaded ? [] : [{ title: formatsCopy.contents, at, depth: 0 }]),
    { title: '', at: entries[entries.length - 1].at + 1, depth: 0 },
  ]
}
