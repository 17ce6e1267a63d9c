import { groupBy } from '@/services/formats/add-to-group'
import type { Block, OutlineEntry } from '@/services/formats/draft'
import {
  largestShare,
  LONG_PROSE,
  median,
  sizesUnder,
} from '@/services/formats/structure/measure'
import type { Line, Survey } from '@/services/formats/structure/shapes'
import {
  endsSentence,
  isDate,
  isUpperCase,
  opensWithQuote,
  startsLowerCase,
} from '@/services/formats/text/shape'

const HEADING_LEVELS = [1, 2, 3, 4]
const MAX_SHARE_UNDER_MARKUP = 0.8
/** Plain lines need more proof: signs, speakers and signatures look like titles. */
const MIN_PLAIN_TITLES = 3
const MAX_SHARE_UNDER_PLAIN = 0.5
const MIN_PLAIN_CHAPTER = 600
/** The mean chapter against the median one. */
const MAX_UNEVENNESS = 10
const MAX_SHARE_OF_ONE_TEXT = 0.9
/** Converters split a long file by size; such pieces are not chapters. */
const SPLIT_BY_SIZE = 100_000

/** A closing colon, an aside in parentheses, or any bracket but for a pair round a whole title. */
const DIRECTION_OR_LABEL = /:$|^\(.*\)\W?$|.\[|^\[(?![^.]+\]$)/

export const caseOf = (text: string) =>
  isDate(text) ? 'date' : isUpperCase(text) ? 'capitals' : 'mixed'

/** In blank lines. A new file is more than any. */
export const spaceAbove = ({ opensFile, gapAbove = 0 }: Block) =>
  opensFile ? Infinity : gapAbove

/** Lines with the same look are set alike. */
export const lookOf = (line: Block) =>
  line.headingLevel ?? `${caseOf(line.text)} ${spaceAbove(line)}`

/** Unnumbered chapters: marked headings, else lines set alike, else an EPUB's files. */
export function findTitles(lines: Line[], book: Survey): OutlineEntry[] {
  const titles = markedSeries(lines, book) ?? plainSeries(lines, book)
  if (!titles) return files(lines, book)
  // A title that the printed contents name is one of them, however it is set.
  const members = new Set(titles)
  const depth = median(titles.map(({ headingLevel = 0 }) => headingLevel))
  return lines
    .filter((line) => members.has(line) || line.inContents === 'announced')
    .map(({ text, at, headingLevel = depth }) => ({
      title: text,
      at,
      depth: headingLevel,
    }))
}

/** Unlike a signature after a comma, a sign after a colon, or a line of dialogue. */
export function standsAsTitle(line: Line, { blocks, isSetApart }: Survey) {
  const { text, at } = line
  return (
    line.numbered?.rest !== '' &&
    !DIRECTION_OR_LABEL.test(text) &&
    ![',', ':'].includes(blocks[at - 1]?.text.slice(-1)) &&
    !startsLowerCase(blocks[at + 1]?.text ?? '') &&
    (isSetApart(line) ||
      at === 0 ||
      (!opensWithQuote(text) &&
        !startsLowerCase(text) &&
        (caseOf(text) !== 'mixed' || !endsSentence(text))))
  )
}

function markedSeries(lines: Line[], { size }: Survey) {
  const upTo = (level: number) =>
    lines.filter(({ headingLevel = Infinity }) => headingLevel <= level)
  const level = HEADING_LEVELS.find(
    (level) => largestShare(upTo(level), size) < MAX_SHARE_UNDER_MARKUP,
  )
  // The next level too, since these may be parts.
  return level ? upTo(level + 1) : undefined
}

function plainSeries(lines: Line[], book: Survey) {
  const { size, prose, isSetApart } = book
  const free = lines.filter((line) => standsAsTitle(line, book))
  const heads = (line: Line, i: number, alike: Line[]) =>
    prose(line.at, alike[i + 1]?.at) > 0
  /** A wider gap will do, and the first title has nothing to stand apart from. */
  const isLike = (model: Line) => (line: Line) =>
    caseOf(line.text) === caseOf(model.text) &&
    (prose(0, line.at) === 0 || spaceAbove(line) >= spaceAbove(model))
  const apart = ([line]: Line[]) => Number(isSetApart(line))
  const looks = groupBy(free, lookOf)
    .map((alike) => alike.filter(heads))
    .filter((alike) => alike.length > 1)
    .sort((a, b) => apart(b) - apart(a) || b.length - a.length)
    .map(([model]) => free.filter(isLike(model)).filter(heads))
    .filter((series) => series.length >= MIN_PLAIN_TITLES)
  const announced = (series: Line[]) =>
    series.filter(({ inContents }) => inContents === 'announced')
  const opensBook = (series: Line[]) =>
    size(0, series[0].at) < Math.max(LONG_PROSE, size() / 20)
  const standsOut = (series: Line[]) =>
    isSetApart(series[1]) || announced(series).length > series.length / 2
  return [
    ...looks.filter(standsOut),
    announced(free),
    ...looks.filter(opensBook),
  ].find((series) => dividesTheBook(series, book))
}

const dividesTheBook = (titles: Line[], { size }: Survey) =>
  largestShare(titles, size) < MAX_SHARE_UNDER_PLAIN &&
  median(sizesUnder(titles, size)) >
    Math.max(MIN_PLAIN_CHAPTER, size() / titles.length / MAX_UNEVENNESS) &&
  groupBy(titles, ({ text }) => text).every(
    (same) => same.length < titles.length * MAX_SHARE_OF_ONE_TEXT,
  )

function files(lines: Line[], { blocks, size }: Survey): OutlineEntry[] {
  const titles = new Map(lines.map(({ at, text }) => [at, text]))
  const starts = blocks.flatMap(({ opensFile }, at) =>
    opensFile ? [{ title: titles.get(at) ?? '', at, depth: 0 }] : [],
  )
  return median(sizesUnder(starts, size)) < SPLIT_BY_SIZE ? starts : []
}
