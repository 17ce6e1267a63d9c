import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import { typicalSize } from '@/services/formats/structure/measure'
import {
  isMatterName,
  mayBeMatter,
  nameOf,
} from '@/services/formats/structure/named-heading'
import {
  FIXED_WORDS,
  isGroupHeading,
  isPlainlyNumbered,
  needsNoSeries,
  opensCount,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { headingLength } from '@/services/formats/structure/paragraphs'
import type {
  Heading,
  Line,
  Section,
  Survey,
} from '@/services/formats/structure/shapes'
import { caseOf, spaceAbove } from '@/services/formats/structure/title-series'
import { isSentence, mayOpenStory } from '@/services/formats/structure/wording'
import {
  comparable,
  isDate,
  isNotice,
  isProse,
  isQuotedTitle,
} from '@/services/formats/text/shape'

/** The lines that could be titles, by their places. */
type Titles = Map<number, Line>

const OPENING: Heading = { title: '', at: 0, depth: Infinity, source: 'named' }

/** A page of matter that is longer has run on into the story. */
const MAX_PAGE = 6_000

const byPlace = (lines: Line[], fits: (text: string) => boolean): Titles =>
  new Map(lines.filter(({ text }) => fits(text)).map((line) => [line.at, line]))

/** Cuts the book at its headings, and nests the sections. */
export function cutSections(
  headings: Heading[],
  book: Survey,
  bookTitle: string,
): Section[] {
  const titles = byPlace(book.lines, (text) => !isProse(text))
  const sectionOf = (start: Heading, end = book.blocks.length): Section => ({
    ...start,
    blocks: book.blocks.slice(start.at, end),
    size: book.size(start.at, end),
    children: [],
  })
  const starts = headings[0]?.at === 0 ? headings : [OPENING, ...headings]
  const sections = starts.map((start, i) => sectionOf(start, starts[i + 1]?.at))
  readHeadings(sections)
  addSubtitles(sections, book.lines)
  nest(sections)

  // A text file states no title, but usually opens with it.
  const titleKey = comparable(bookTitle || book.blocks[0].text)
  return sections.flatMap((section) => {
    const end = section.at + section.blocks.length
    const cuts = freshStarts(section, titles, titleKey, book)
    const { parent } = section
    const rest = cuts.map((at, n): Section => {
      const title = (mayBeMatter(section) && titles.get(at)?.text) || ''
      const piece = sectionOf({ ...OPENING, title, at }, cuts[n + 1] ?? end)
      return { ...piece, parent, name: nameOf(title), runsOn: title === '' }
    })
    const { blocks, size } = sectionOf(section, cuts[0] ?? end)
    return [Object.assign(section, { blocks, size }), ...rest]
  })
}

/** A title is numbered only beside its fellows: "1984" and "Room 101" are not. */
function readHeadings(sections: Section[]) {
  const wordOf = ({ title }: Section) => parseNumberedHeading(title)?.word
  for (const same of groupBy(sections, wordOf))
    for (const section of same) {
      const numbered = parseNumberedHeading(section.title)
      if (numbered && (same.length > 1 || needsNoSeries(numbered)))
        section.numbered = numbered
      else section.name = nameOf(section.title)
      section.runsOn = section.source === 'named' && section.name !== 'story'
    }
}

/** The line under "CHAPTER I" is its title if most such headings have one set alike. */
function addSubtitles(sections: Section[], lines: Line[]) {
  const titles = byPlace(lines, (text) => !isProse(text) || isQuotedTitle(text))
  const bare = sections.filter(
    ({ numbered, name }) => numbered?.rest === '' || name === 'story',
  )
  for (const fellows of groupBy(bare, ({ numbered }) => numbered?.word)) {
    const pairs = fellows.flatMap((section) => {
      const length = headingLength(section.title, section.blocks)
      const line = titles.get(section.at + length)
      return line && length < section.blocks.length && !isMatterName(line.name)
        ? [{ section, text: line.text }]
        : []
    })
    // “Go!” may be dialogue, so it only follows the lead of plain titles.
    const plain = (some: typeof pairs) =>
      some.filter(({ text }) => !isProse(text)).length
    for (const alike of groupBy(pairs, ({ text }) => caseOf(text)))
      if (plain(alike) > 1 && plain(pairs) > fellows.length * 0.4)
        for (const { section, text } of alike) section.title += ` ${text}`
  }
}

function nest(sections: Section[]) {
  const chapterSize = typicalSize(sections.map(({ size }) => size))
  /** Titles with next to no text, just above a first chapter. */
  const overCounts = new Set(
    sections.filter(
      ({ name, numbered, size }, i) =>
        !name &&
        !isPlainlyNumbered(numbered) &&
        size < chapterSize / 3 &&
        opensCount(sections[i + 1]?.numbered),
    ),
  )
  const rankOf = ({ numbered }: Section) =>
    FIXED_WORDS.findIndex((word) => word === numbered?.word)

  // Listed depths are often wrong or flat, so what the headings say counts too.
  function holds(outer: Section, inner: Section): boolean {
    if (needsNoSeries(outer.numbered) && needsNoSeries(inner.numbered))
      return isGroupHeading(outer.numbered) && rankOf(outer) < rankOf(inner)
    if (outer.depth !== inner.depth) return outer.depth < inner.depth
    if (overCounts.has(inner)) return false
    return (
      isGroupHeading(outer.numbered) ||
      (overCounts.has(outer) && inner.numbered !== undefined)
    )
  }

  const open: Section[] = []
  for (const section of sections) {
    while (open.length > 0 && !holds(open[open.length - 1], section)) open.pop()
    section.parent = open[open.length - 1]
    section.parent?.children.push(section)
    open.push(section)
  }
}

/**
 * Where a section may stop being what its heading says. Each stretch gets its own
 * verdict, so matter takes no story along, nor a last chapter the publisher's page.
 */
function freshStarts(
  section: Section,
  titles: Titles,
  titleKey: string,
  { isSetApart }: Survey,
): number[] {
  const { at, blocks } = section
  const [head] = blocks
  const standsLikeHead = (block: Block) =>
    block.headingLevel
      ? block.headingLevel <= (head.headingLevel ?? Infinity)
      : isSetApart(block) && spaceAbove(block) >= spaceAbove(head)
  const isTitleLikeHead = (block: Block, i: number) =>
    i > 1 &&
    titles.has(at + i) &&
    (standsLikeHead(block) || comparable(block.text) === titleKey)
  /** An essay closes with its author's name and a date. */
  const followsSignature = (i: number) =>
    titles.has(at + i - 2) && isDate(blocks[i - 1].text)
  const pageEnd = endOfPage(section)
  const headed = headingLength(section.title, blocks)

  return blocks.flatMap((block, i) =>
    i > 0 &&
    (i === pageEnd ||
      (block.opensFile && i > headed) ||
      Boolean(block.isMatter) !== Boolean(blocks[i - 1].isMatter) ||
      (mayBeMatter(section) &&
        (isTitleLikeHead(block, i) || followsSignature(i))))
      ? [at + i]
      : [],
  )
}

/** A contents or copyright page ends where story may open, and a title page at its last credit. */
function endOfPage({ blocks, name, at, size }: Section) {
  const prose = () =>
    blocks.findIndex(size > MAX_PAGE ? mayOpenStory : isSentence)
  if (name === 'page') return prose()
  if (at > 0) return 0
  const isCredit = ({ text }: Block) => isNotice(text) || /^by\b/i.test(text)
  return blocks.slice(0, prose()).map(isCredit).lastIndexOf(true) + 1
}
