import type { OutlineEntry } from '@/services/formats/draft'
import { MAX_HEADINGS } from '@/services/formats/limits'
import { inReadingOrder } from '@/services/formats/reading-order'
import { Refusal } from '@/services/formats/refusal'
import {
  isChapterHeading,
  isGroupHeading,
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type { Heading, Survey } from '@/services/formats/structure/shapes'
import { findTextHeadings } from '@/services/formats/structure/text-headings'
import { isSentence } from '@/services/formats/structure/wording'
import { comparable } from '@/services/formats/text/shape'

/** One entry with this much of the book is a link to its start, not a chapter. */
const START_LINK_SHARE = 0.7
/** A heading this near an entry's start is that entry's own. */
const OWN_HEADING_REACH = 100

/** Step 1: the file's own contents, completed with the headings in the text. */
export function findHeadings(outline: OutlineEntry[], book: Survey): Heading[] {
  const { chapters, named } = findTextHeadings(book)
  const listed = joinSplitHeadings(outline, book)

  const headings = listed.map((own): Heading => ({ ...own, source: 'listed' }))
  const opening = { title: '', at: -1, depth: (listed[0]?.depth ?? 0) - 1 }
  const [chaptersUpTo, namedUpTo] = [chapters, named].map(takeInTurn)
  for (const [i, host] of [opening, ...listed].entries()) {
    const end = listed[i]?.at ?? book.blocks.length
    const inside = chaptersUpTo(end).filter((entry) => !isSame(entry, host))

    for (const entry of unlistedChapters(host, end, inside, book))
      headings.push({ ...entry, source: 'series' })
    for (const entry of namedUpTo(end))
      if (host === opening || book.size(host.at, entry.at) > OWN_HEADING_REACH)
        headings.push({ ...entry, depth: Infinity, source: 'named' })
  }
  if (headings.length > MAX_HEADINGS) throw new Refusal('file-too-large')
  return inReadingOrder(headings)
}

/** Each call gives the entries before `end` that no earlier call gave. */
function takeInTurn(entries: OutlineEntry[]) {
  let next = 0
  return (end: number) => {
    const from = next
    while (entries[next]?.at < end) next++
    return entries.slice(from, next)
  }
}

/** "Chapter I" and "The Cyclone", listed with nothing between, are one heading. */
function joinSplitHeadings(outline: OutlineEntry[], { size }: Survey) {
  const joined = outline.slice(0, 1).map((entry) => ({ ...entry }))
  for (const entry of outline.slice(1)) {
    const before = joined[joined.length - 1]
    const numbered = parseNumberedHeading(before.title)
    const isNext =
      !isGroupHeading(numbered) &&
      size(before.at, entry.at) <= before.title.length * 2
    // A first sentence or a caption in a heading tag gets listed too.
    if (
      isSentence({ text: entry.title }) &&
      (isNext || isChapterHeading(numbered))
    )
      continue
    if (
      isNext &&
      numbered?.rest === '' &&
      !isPlainlyNumbered(parseNumberedHeading(entry.title))
    )
      before.title += ` ${entry.title}`
    else joined.push({ ...entry })
  }
  return joined
}

function isSame(found: OutlineEntry, listed: OutlineEntry) {
  const [a, b] = [found, listed].map(({ title }) => parseNumberedHeading(title))
  // So short a title as "I" is in "Carmilla" too, so its place must agree.
  const key = comparable(found.title)
  return a && b
    ? a.number === b.number && isGroupHeading(a) === isGroupHeading(b)
    : comparable(listed.title).includes(key) &&
        (key.length > 2 || found.at === listed.at)
}

/** Of the chapters found inside a listed entry, those that the contents left out. */
function unlistedChapters(
  host: OutlineEntry,
  end: number,
  inside: OutlineEntry[],
  { size, prose }: Survey,
): OutlineEntry[] {
  const numbered = parseNumberedHeading(host.title)
  const called = inside.filter(({ title }) =>
    isChapterHeading(parseNumberedHeading(title)),
  )
  if (isChapterHeading(numbered))
    return called.map((entry) => ({ ...entry, depth: host.depth }))

  const isPart =
    host.title === '' ||
    isGroupHeading(numbered) ||
    size(host.at, end) > size() * START_LINK_SHARE ||
    (inside.length > 1 &&
      (called.length > 1 || prose(host.at, inside[0].at) === 0))
  return isPart
    ? inside.map((entry) => ({ ...entry, depth: host.depth + 1 + entry.depth }))
    : []
}
