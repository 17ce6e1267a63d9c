import type { Block, Draft, OutlineEntry } from '@/services/formats/draft'
import { inferOutline } from '@/services/formats/structure/infer-outline'
import { type Measure, median } from '@/services/formats/structure/measure'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  isGroupHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import { joinSplitHeadings } from '@/services/formats/structure/split-headings'
import type { Checkpoint } from '@/services/pacing'

/** An entry that the file itself does not list is `inferred`. */
export type Heading = OutlineEntry & { inferred?: boolean }

export type ChosenOutline = {
  headings: Heading[]
  /** Where the chapters came from. */
  source: 'listed' | 'inferred' | 'none'
}

/** One entry with this much of the book is a link to its start, not a chapter. */
const THIN_SHARE = 0.7
const MAX_TITLE_BLOCKS = 3

/** The file's own contents, completed from the text, or else the text's headings. */
export async function chooseOutline(
  { blocks, outline: entries }: Draft,
  measure: Measure,
  checkpoint: Checkpoint,
): Promise<ChosenOutline> {
  const { chapters, named } = await inferOutline(blocks, measure, checkpoint)
  const outline = joinSplitHeadings(entries, measure)
  const endOf = (i: number) => outline[i + 1]?.at ?? blocks.length
  const total = measure(0, blocks.length)

  const storySizes = outline.flatMap(({ title, at }, i) =>
    isMatterTitle(title) ? [] : [measure(at, endOf(i))],
  )
  const largest = outline.reduce(
    (most, { at }, i) => Math.max(most, measure(at, endOf(i))),
    measure(0, outline[0]?.at ?? blocks.length),
  )
  const isUsable = storySizes.length > 1 && largest < total * THIN_SHARE

  if (!isUsable) {
    const found =
      chapters.length > 0
        ? chapters
        : (byMarkup(blocks) ?? byFiles(blocks, measure))
    if (
      found.length > Math.max(1, storySizes.length) ||
      storySizes.length < 2
    ) {
      const isChapter = ({ title }: OutlineEntry) =>
        parseNumberedHeading(title) !== undefined
      const depth = found.reduce(
        (most, entry) => Math.max(most, entry.depth),
        0,
      )
      const own = outline.filter(
        (entry) =>
          isMatterTitle(entry.title) ||
          (found.length === 0 && isChapter(entry)),
      )
      const extra = [...own, ...named].map((entry) => ({ ...entry, depth }))
      return {
        headings: merge([], [...found, ...extra]),
        source:
          found.length > 0
            ? 'inferred'
            : own.some(isChapter)
              ? 'listed'
              : 'none',
      }
    }
  }

  const additions: Heading[] = []
  const hasChapters = outline.some(({ title }) =>
    isChapterHeading(parseNumberedHeading(title)),
  )
  const unlisted = [...chapters, ...named].sort((a, b) => a.at - b.at)
  const isNamed = new Set(named)
  let next = 0
  for (let i = -1; i < outline.length; i++) {
    const { title, at, depth } = outline[i] ?? { title: '', at: 0, depth: 0 }
    const inside: OutlineEntry[] = []
    while (unlisted[next]?.at < endOf(i)) inside.push(unlisted[next++])
    const parent = parseNumberedHeading(title)
    const isOwnHeading = (entry: OutlineEntry) =>
      i >= 0 && entry.at - at < MAX_TITLE_BLOCKS && measure(at, entry.at) < 100
    const inner = inside.filter((entry) => !isNamed.has(entry))
    const holdsChapters =
      inner.length > 1 &&
      (isGroupHeading(parent) || !(parent || isMatterTitle(title)))

    for (const entry of inside) {
      const { headingLevel, opensFile } = blocks[entry.at]
      const numbered = parseNumberedHeading(entry.title)
      if (isNamed.has(entry)) {
        if (
          !isOwnHeading(entry) &&
          (headingLevel || opensFile || kindOfHeading(entry.title) === 'end')
        )
          additions.push({ ...entry, depth })
      } else if (
        holdsChapters &&
        (isChapterHeading(numbered) ||
          (isGroupHeading(parent) && !isGroupHeading(numbered)))
      ) {
        additions.push({ ...entry, depth: depth + 1 })
      } else if (
        hasChapters &&
        isChapterHeading(numbered) &&
        !isOwnHeading(entry) &&
        (headingLevel || opensFile) &&
        kindOfHeading(title) !== 'notes'
      ) {
        additions.push({ ...entry, depth })
      }
    }
  }
  return { headings: merge(outline, additions), source: 'listed' }
}

function isMatterTitle(title: string) {
  const kind = kindOfHeading(title)
  return kind !== undefined && kind !== 'story'
}

function merge(listed: Heading[], additions: Heading[]): Heading[] {
  const seen = new Set<number>()
  const inferred = additions
    .filter(({ at }) => !seen.has(at) && seen.add(at))
    .map((entry) => ({ ...entry, inferred: true }))
  return inReadingOrder([...listed, ...inferred])
}

/** The highest level of heading that the book uses more than once. */
function byMarkup(blocks: Block[]): OutlineEntry[] | undefined {
  const headings = blocks.flatMap(({ text, headingLevel }, at) =>
    headingLevel && !isMatterTitle(text)
      ? [{ title: text, at, depth: 0, headingLevel }]
      : [],
  )
  return [1, 2, 3]
    .map((level) =>
      headings.filter(({ headingLevel }) => headingLevel <= level),
    )
    .find((entries) => entries.length > 1)
}

/** Converters split a long file by size; such pieces are not chapters. */
const SPLIT_BY_SIZE = 100_000

function byFiles(blocks: Block[], measure: Measure): OutlineEntry[] {
  const files = blocks.flatMap(({ text, opensFile, headingLevel }, at) =>
    opensFile ? [{ title: headingLevel ? text : '', at, depth: 0 }] : [],
  )
  const sizes = files.map(({ at }, i) =>
    measure(at, files[i + 1]?.at ?? blocks.length),
  )
  return files.length > 1 && median(sizes) < SPLIT_BY_SIZE ? files : []
}
