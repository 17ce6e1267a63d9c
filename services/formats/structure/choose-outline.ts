import type { Draft, OutlineEntry } from '@/services/formats/draft'
import { unlistedHeadings } from '@/services/formats/structure/complete-outline'
import { inferOutline } from '@/services/formats/structure/infer-outline'
import { outlineByLayout } from '@/services/formats/structure/layout-outline'
import {
  LONG_PROSE,
  type Measure,
  sizesUnder,
} from '@/services/formats/structure/measure'
import { isMatterTitle } from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import { joinSplitHeadings } from '@/services/formats/structure/split-headings'
import { type Checkpoint, stage } from '@/services/pacing'

/** An entry that the file itself does not list is `inferred`. */
export type Heading = OutlineEntry & { inferred?: boolean }

type ChosenOutline = {
  headings: Heading[]
  /** Where the chapters came from. */
  source: 'listed' | 'inferred' | 'none'
}

/** One entry with this much of the book is a link to its start, not a chapter. */
const THIN_SHARE = 0.7
const MAX_NOVELLA = 200_000

/** The file's own contents, completed from the text, or else the text's headings. */
export async function chooseOutline(
  { blocks, outline }: Draft,
  measure: Measure,
  checkpoint: Checkpoint,
): Promise<ChosenOutline> {
  const inferred = await inferOutline(
    blocks,
    measure,
    stage(checkpoint, 0, 0.9),
  )
  // Converters also list the lines of a book's printed contents.
  const lastUse = new Map(outline.map((entry) => [entry.title, entry]))
  const listed = await joinSplitHeadings(
    outline.filter(
      (entry) =>
        lastUse.get(entry.title) === entry || !inferred.isInContentsList(entry),
    ),
    measure,
    stage(checkpoint, 0.9, 1),
  )
  await checkpoint(1)

  const storyEntries = listed.filter(({ title }) => !isMatterTitle(title))
  const isThin =
    storyEntries.length < 2 ||
    sizesUnder([{ at: 0 }, ...listed], measure).some(
      (size) => size > measure() * THIN_SHARE,
    )
  const found =
    isThin && inferred.chapters.length === 0
      ? outlineByLayout(blocks, measure)
      : inferred.chapters
  // A title page, a byline and "Start" are not three chapters.
  const listedChapters = storyEntries.filter(({ title }) =>
    parseNumberedHeading(title),
  )

  // A novella may fill most of a collection of stories.
  const works = sizesUnder(listed, measure).filter(
    (size, i) => size > LONG_PROSE && !isMatterTitle(listed[i].title),
  )
  const isCollection =
    works.length > (found.length > 0 ? 2 : 1) &&
    works.every((size) => size < MAX_NOVELLA)

  if (
    !isThin ||
    isCollection ||
    (listedChapters.length > 0 && listedChapters.length >= found.length)
  ) {
    const additions = unlistedHeadings(listed, inferred, blocks, measure)
    return { headings: merge(listed, additions), source: 'listed' }
  }
  const depth = found.reduce((most, entry) => Math.max(most, entry.depth), 0)
  const kept =
    found.length > 0
      ? listed.filter(({ title }) => isMatterTitle(title))
      : listed
  const taken = new Set(kept.map(({ at }) => at))
  const besideChapters = (entry: OutlineEntry) => ({ ...entry, depth })
  return {
    headings: merge(
      kept.map(besideChapters),
      [...found, ...inferred.named.map(besideChapters)].filter(
        ({ at }) => !taken.has(at),
      ),
    ),
    source: found.length > 0 ? 'inferred' : 'none',
  }
}

function merge(listed: Heading[], additions: Heading[]): Heading[] {
  const seen = new Set<number>()
  const inferred = additions
    .filter(({ at }) => !seen.has(at) && seen.add(at))
    .map((entry) => ({ ...entry, inferred: true }))
  return inReadingOrder([...listed, ...inferred])
}
