import type { Block, OutlineEntry } from '@/services/formats/draft'
import {
  type Measure,
  median,
  sizesUnder,
  typicalSize,
} from '@/services/formats/structure/measure'
import { isMatterTitle } from '@/services/formats/structure/named-heading'
import { couldBeTitle, looksLikeTitle } from '@/services/formats/text/shape'

const CHAPTER_LEVELS = [1, 2, 3, 4]
/** Converters split a long file by size; such pieces are not chapters. */
const SPLIT_BY_SIZE = 100_000
const MAX_CHAPTER_SHARE = 0.8

const titleOf = ({ text, headingLevel }: Block) =>
  headingLevel || (couldBeTitle(text) && looksLikeTitle(text)) ? text : ''

/** For unnumbered chapters: the marked headings, or else an EPUB's files. */
export function outlineByLayout(
  blocks: Block[],
  measure: Measure,
): OutlineEntry[] {
  const entriesWhere = (starts: (block: Block) => unknown) =>
    blocks.flatMap((block, at) =>
      starts(block) ? [{ title: titleOf(block), at, depth: 0 }] : [],
    )
  const sizesOf = (entries: OutlineEntry[]) =>
    sizesUnder(entries, measure).filter(
      (_, i) => !isMatterTitle(entries[i].title),
    )
  const dividesTheBook = (entries: OutlineEntry[]) => {
    const sizes = sizesOf(entries)
    return (
      sizes.length > 1 && typicalSize(sizes) < measure() * MAX_CHAPTER_SHARE
    )
  }

  for (const level of CHAPTER_LEVELS) {
    const headings = entriesWhere(
      ({ headingLevel }) => headingLevel && headingLevel <= level,
    )
    if (dividesTheBook(headings) && measure(0, headings[0].at) < measure() / 2)
      return headings
  }
  const files = entriesWhere(({ opensFile }) => opensFile)
  return dividesTheBook(files) && median(sizesOf(files)) < SPLIT_BY_SIZE
    ? files
    : []
}
