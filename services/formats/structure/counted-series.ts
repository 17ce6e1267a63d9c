import { groupBy } from '@/services/formats/add-to-group'
import { inReadingOrder } from '@/services/formats/reading-order'
import { isNumbered } from '@/services/formats/structure/lines'
import {
  largestShare,
  median,
  sizesUnder,
  typicalSize,
  without,
} from '@/services/formats/structure/measure'
import { nameOf } from '@/services/formats/structure/named-heading'
import {
  countsOn,
  isChapterHeading,
  isGroupHeading,
} from '@/services/formats/structure/numbered-heading'
import type { NumberedLine, Survey } from '@/services/formats/structure/shapes'
import {
  isProse,
  isUpperCase,
  startsLowerCase,
} from '@/services/formats/text/shape'

/** A contents entry may be followed by a summary of its chapter. */
const MAX_SUMMARY = 1_200
const CHAPTER_TO_SUMMARY = 8
/** Numbers that leave this much of a book whole divide only one of its stories. */
const MAX_UNDIVIDED_SHARE = 0.9

export type Counts = {
  /** The book's chapters, if it numbers them. */
  chapters: NumberedLine[]
  /** Parts and volumes, and series such as the letters that open a novel. */
  others: NumberedLine[]
  /** The lines of contents, questions and other numbered lists. */
  listed: NumberedLine[]
}

const formOf = ({ numbered }: NumberedLine) =>
  numbered.word || `${numbered.notation} ${numbered.rest === ''}`

/** Sorts the numbered lines into series by their form, and picks the chapters. */
export function findCounts(book: Survey): Counts {
  const numbered = book.lines.filter(isNumbered)
  const forms = groupBy(numbered, formOf).map((form) =>
    form.filter((line, i) => !repeats(line, form[i - 1])),
  )
  const listed = forms.flatMap((form) => listsIn(form, book))
  const series = forms
    .map((form) => counted(without(form, listed)))
    .filter((members) => areHeadings(members, book))
  const unlisted = without(numbered, listed)

  const called = calledChapters(series.flat())
  // The outermost series opens first: "I. A Title" comes before its "I".
  const [outermost] = series
    .filter(([first]) => !isGroupHeading(first.numbered))
    .filter((members) => !groupsAnother(members, series, book))
    .map((members) => withStrays(members, unlisted))
    .filter(
      (members) =>
        book.size(members[0].at) > book.size() / 2 &&
        largestShare(members, book.size) < MAX_UNDIVIDED_SHARE,
    )
    .sort((a, b) => a[0].at - b[0].at)
  const chapters =
    outermost && called.length < 2 ? outermost : withStrays(called, unlisted)

  const others = series.filter(
    (members) =>
      isGroupHeading(members[0].numbered) ||
      (members[0].numbered.word !== '' && members[0].at < chapters[0]?.at) ||
      groupsAnother(members, [chapters], book),
  )
  return { chapters, others: without(others.flat(), chapters), listed }
}

/** "Volume 1, Chapter 3" is a heading where that is the book's way, else a reference. */
function calledChapters(lines: NumberedLine[]) {
  const called = inReadingOrder(
    lines.filter(({ numbered }) => isChapterHeading(numbered)),
  )
  const plain = called.filter(({ numbered }) => numbered.lead === '')
  return plain.length > called.length * 0.75 ? plain : called
}

/** A list counts up with next to no prose between its lines. */
function listsIn(form: NumberedLine[], { prose }: Survey): NumberedLine[] {
  const under = sizesUnder(form, prose)
  const thin = Math.min(MAX_SUMMARY, typicalSize(under) / CHAPTER_TO_SUMMARY)
  const lists: NumberedLine[][] = []
  let latest: NumberedLine | undefined
  const follows = (before: NumberedLine | undefined, i: number) =>
    countsOn(before?.numbered, form[i]?.numbered)

  for (let from = 0, to = 1; from < form.length; from = to++) {
    while (under[to - 1] <= thin && follows(form[to - 1], to)) to++
    const isBare = prose(form[from].at, form[to - 1].at) === 0
    const isShortChapters =
      follows(latest, from) ||
      (follows(form[to - 1], to) && !follows(latest, to))
    if (to - from > (isBare ? 1 : 2) && !isShortChapters)
      lists.push(form.slice(from, to))
    else latest = form[to - 1]
  }
  return lists.flat()
}

/** Keeps "Chapter N" and the lines that count on from a neighbour, with one missing or misprinted. */
function counted(form: NumberedLine[]): NumberedLine[] {
  const numbers = form.map(({ numbered }) => numbered.number)
  const steps = (from: number, to: number) =>
    [1, 2].includes(numbers[to] - numbers[from])
  const kept = form.filter(
    ({ numbered }, i) =>
      isChapterHeading(numbered) ||
      [1, 2].some((reach) => steps(i - reach, i) || steps(i, i + reach)) ||
      numbers[i + 1] - numbers[i - 1] === 2,
  )

  // "Day 2" may be followed by "Day 9".
  const rises = numbers.slice(1).every((number, i) => number > numbers[i])
  return rises && kept[0]?.numbered.word ? form : kept
}

/** A running head, or "Chapter 3 Exercises" after "Chapter 3". */
const repeats = ({ text, numbered }: NumberedLine, before?: NumberedLine) =>
  numbered.number === before?.numbered.number &&
  numbered.rest !== '' &&
  (text === before.text ||
    isUpperCase(text) !== isUpperCase(before.text) ||
    nameOf(numbered.rest) !== undefined)

/** Page numbers and questions count up too. Many of the first interrupt a sentence. */
function areHeadings(members: NumberedLine[], { blocks }: Survey) {
  const cutting = members.filter(({ at }) =>
    startsLowerCase(blocks[at + 1]?.text ?? ''),
  )
  return (
    isChapterHeading(members[0]?.numbered) ||
    (members.some(({ text }) => !text.endsWith('?')) &&
      cutting.length <= members.length / 4)
  )
}

/** Whether a series, whatever its word, heads stretches of a longer one as parts do. */
const groupsAnother = (
  members: NumberedLine[],
  series: NumberedLine[][],
  book: Survey,
) =>
  members[0].numbered.word !== '' &&
  series.some((inner) => {
    const reach = median(sizesUnder(inner, book.prose)) / CHAPTER_TO_SUMMARY
    let next = 0
    const opened = members.filter(({ at }) => {
      while (inner[next]?.at <= at) next++
      return next < inner.length && book.prose(at, inner[next].at) <= reach
    })
    return opened.length >= members.length / 2
  })

/** Adds the headings in another form that fill a gap in the count or carry it on. */
function withStrays(members: NumberedLine[], all: NumberedLine[]) {
  const chosen: NumberedLine[] = []
  let next = 0
  all.forEach((line, i) => {
    const latest = chosen[chosen.length - 1]
    const { word, number, notation } = line.numbered
    if (line === members[next]) chosen.push(members[next++])
    else if (
      word === '' &&
      !isProse(line.text) &&
      countsOn(latest?.numbered, line.numbered) &&
      notation === latest.numbered.notation &&
      number !== members[next]?.numbered.number &&
      // A chapter's sections may reach that number too.
      (all[i - 1] === latest || !countsOn(all[i - 1].numbered, line.numbered))
    )
      chosen.push(line)
  })
  return chosen
}
