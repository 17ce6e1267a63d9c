import { groupBy } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import {
  LONG_PROSE,
  MAX_PAGE,
  sizeOf,
  sizesUnder,
  typicalSize,
} from '@/services/formats/structure/measure'
import {
  isMatterName,
  nameOf,
} from '@/services/formats/structure/named-heading'
import {
  GROUP_WORDS,
  isChapterHeading,
  isGroupHeading,
  isPlainlyNumbered,
  type NumberedHeading,
  opensCount,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type {
  Heading,
  Section,
  Survey,
} from '@/services/formats/structure/shapes'
import {
  comparable,
  isDate,
  isNotice,
  isProse,
  isRunningProse,
} from '@/services/formats/text/shape'

type Start = Omit<Section, 'blocks' | 'size' | 'children'>

/** Cuts the book at its headings, and nests the sections. */
export function cutSections(
  headings: Heading[],
  book: Survey,
  bookTitle: string,
): Section[] {
  const opening: Start = { title: '', at: 0, depth: Infinity, source: 'break' }
  const starts = read(headings[0]?.at === 0 ? headings : [opening, ...headings])
  const sectionOf = (start: Start, end = book.blocks.length): Section => ({
    ...start,
    blocks: book.blocks.slice(start.at, end),
    size: book.size(start.at, end),
    children: [],
  })
  const sections = starts.map((start, i) => sectionOf(start, starts[i + 1]?.at))
  nest(sections, typicalSize(sizesUnder(starts, book.size)))

  const titles = new Map(
    book.lines
      .filter(({ text }) => !isProse(text))
      .map(({ at, text }) => [at, text]),
  )
  // A text file states no title, but usually opens with it.
  const titleKey = comparable(bookTitle || (titles.get(0) ?? ''))
  return sections.flatMap((section, i) => {
    const end = section.at + section.blocks.length
    const breaks = [
      ...freshStarts(section, book, titles, titleKey),
      ...(i === sections.length - 1 ? closingImprint(section) : []),
    ]
    const cuts = [
      ...new Set([
        ...proseAfterPage(section, breaks[0] ?? end, book),
        ...breaks,
      ]),
    ].sort((a, b) => a - b)
    const { blocks, size } = sectionOf(section, cuts[0] ?? end)
    const rest = cuts.map((at, n) => {
      const title = titles.get(at) ?? ''
      const { depth, parent } = section
      return sectionOf(
        { title, at, depth, parent, name: nameOf(title), source: 'break' },
        cuts[n + 1] ?? end,
      )
    })
    return [Object.assign(section, { blocks, size }), ...rest]
  })
}

/** A title is numbered only beside its fellows: "1984" and "Room 101" are not. */
function read(starts: Start[]): Start[] {
  const all = starts.map((start) => ({
    ...start,
    numbered: parseNumberedHeading(start.title),
  }))
  for (const same of groupBy(all, ({ numbered }) => numbered?.word))
    if (
      same.length === 1 &&
      !(same[0].numbered?.word && isPlainlyNumbered(same[0].numbered))
    )
      same[0].numbered = undefined
  for (const start of all) if (!start.numbered) start.name = nameOf(start.title)
  return all
}

function nest(sections: Section[], chapterSize: number) {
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

  // Listed depths are often wrong or flat, so what the headings say counts too.
  function holds(outer: Section, inner: Section): boolean {
    const [outside, inside] = [outer.numbered, inner.numbered]
    if (outside?.word && outside.word === inside?.word) return false
    if (isChapterHeading(outside) && isGroupHeading(inside)) return false
    if (outer.depth < inner.depth) return true
    if (outer.depth > inner.depth) return false
    if (isGroupHeading(inside))
      return isGroupHeading(outside) && rankOf(outside) < rankOf(inside)
    if (overCounts.has(inner))
      return isGroupHeading(outside) && outer.children.length === 0
    return isGroupHeading(outside) || (overCounts.has(outer) && Boolean(inside))
  }

  const open: Section[] = []
  for (const section of sections) {
    while (open.length > 0 && !holds(open[open.length - 1], section)) open.pop()
    section.parent = open[open.length - 1]
    section.parent?.children.push(section)
    open.push(section)
  }
}

const rankOf = (heading?: NumberedHeading) =>
  GROUP_WORDS.indexOf(heading?.word ?? '')

/** Matter must not take along story that follows it: it ends where the layout starts afresh. */
function freshStarts(
  { at, blocks, name, title }: Section,
  { isSetApart, prose, size }: Survey,
  titles: Map<number, string>,
  titleKey: string,
): number[] {
  const [head] = blocks
  const standsLikeHead = ({ headingLevel, gapAbove = 0 }: Block) =>
    headingLevel
      ? headingLevel <= (head.headingLevel ?? Infinity)
      : gapAbove >= (head.gapAbove ?? Infinity)
  const isTitleLikeHead = (block: Block, i: number) =>
    i > 1 &&
    titles.has(at + i) &&
    ((isSetApart(block) && standsLikeHead(block)) ||
      comparable(block.text) === titleKey)
  /** An essay closes with its author's name and a date. */
  const followsSignature = (i: number) =>
    titles.has(at + i - 2) && isDate(blocks[i - 1].text)

  /** Notes at the back may fill many files, but the story follows a preface. */
  const endsWithFile = (i: number) =>
    name === 'page' ||
    title === '' ||
    (isMatterName(name) && prose(at, at + i) > 0 && size(at) > size() / 2)

  return blocks.flatMap((block, i) => {
    if (i === 0) return []
    const isFresh =
      Boolean(block.isMatter) !== Boolean(blocks[i - 1].isMatter)
        ? block.isMatter || isSetApart(block)
        : (block.opensFile && endsWithFile(i)) ||
          (isMatterName(name) &&
            (isTitleLikeHead(block, i) || followsSignature(i)))
    return isFresh ? [at + i] : []
  })
}

/** A contents list or a copyright notice ends where long prose begins. */
function proseAfterPage(
  { at, blocks, name, source, title }: Section,
  end: number,
  { prose }: Survey,
) {
  // A numbered list has been fenced in already, with its summaries.
  if (
    name !== 'page' ||
    parseNumberedHeading(blocks[blocks.length - 1]?.text ?? '')
  )
    return []
  const start = blocks.findIndex(
    ({ text }) => isRunningProse(text) && !isNotice(text),
  )
  // A dedication may be a letter, and the file's own contents are seldom wrong.
  const least =
    source === 'listed' || /dedication/i.test(title) ? MAX_PAGE : LONG_PROSE
  return start > 0 && prose(at + start, end) > least ? [at + start] : []
}

/** A publisher's page that an EPUB's contents omit is not the end of its last chapter. */
const closingImprint = ({ at, blocks }: Section) =>
  blocks.flatMap(({ opensFile }, i) =>
    i > 0 &&
    opensFile &&
    sizeOf(blocks.slice(i)) < LONG_PROSE &&
    blocks.slice(i).some(({ text }) => isNotice(text))
      ? [at + i]
      : [],
  )
