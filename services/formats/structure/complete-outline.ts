import type { Block, OutlineEntry } from '@/services/formats/draft'
import type { InferredOutline } from '@/services/formats/structure/infer-outline'
import type { Measure } from '@/services/formats/structure/measure'
import {
  isMatterTitle,
  kindOfHeading,
} from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  isGroupHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'

/** A heading this near an entry's start is that entry's own. */
const OWN_HEADING_REACH = 100

/**
 * The headings that a book's contents leave out: the chapters of a listed part,
 * a skipped chapter, a prologue, a preface.
 */
export function unlistedHeadings(
  listed: OutlineEntry[],
  { chapters, named }: InferredOutline,
  blocks: Block[],
  measure: Measure,
): OutlineEntry[] {
  const numbering = listed.map(({ title }) => parseNumberedHeading(title))
  const listsChapters = numbering.some(isChapterHeading)
  const listsGroups = numbering.some(isGroupHeading)
  const listedNumbers = new Set(numbering.map((heading) => heading?.number))
  const isNamed = new Set(named)
  const found = inReadingOrder([...chapters, ...named])
  const opening = { title: '', at: 0, depth: listed[0].depth }
  let next = 0

  return [opening, ...listed].flatMap((host, i) => {
    const end = listed[i]?.at ?? blocks.length
    const inside: OutlineEntry[] = []
    while (found[next]?.at < end) inside.push(found[next++])
    const hostNumber = parseNumberedHeading(host.title)
    const isGroup = isGroupHeading(hostNumber)
    const holdsChapters =
      (isGroup || !(hostNumber || isMatterTitle(host.title))) &&
      inside.filter((entry) => !isNamed.has(entry)).length > 1

    return inside.flatMap((entry) => {
      const numbered = parseNumberedHeading(entry.title)
      const isChapter =
        isChapterHeading(numbered) ||
        (isGroup && numbered && !isGroupHeading(numbered))
      if (holdsChapters && isChapter)
        return [{ ...entry, depth: host.depth + (host === opening ? 0 : 1) }]

      const { headingLevel, opensFile } = blocks[entry.at]
      const isOwn =
        host !== opening && measure(host.at, entry.at) < OWN_HEADING_REACH
      const isSkipped =
        isChapterHeading(numbered) && !listedNumbers.has(numbered?.number)
      const standsOut =
        isSkipped ||
        headingLevel ||
        opensFile ||
        kindOfHeading(entry.title) === 'end'
      const belongs =
        isNamed.has(entry) ||
        (kindOfHeading(host.title) !== 'notes' &&
          (isGroupHeading(numbered)
            ? !listsGroups
            : listsChapters && isChapterHeading(numbered)))
      return standsOut && belongs && !isOwn
        ? [{ ...entry, depth: host.depth }]
        : []
    })
  })
}
