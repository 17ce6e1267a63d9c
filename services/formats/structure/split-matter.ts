import type { Block } from '@/services/formats/draft'
import { hasImprint } from '@/services/formats/structure/imprint'
import {
  LONG_PROSE,
  MAX_PAGE,
  sizeOf,
} from '@/services/formats/structure/measure'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/sections'
import {
  comparable,
  isRunningProse,
  looksLikeTitle,
} from '@/services/formats/text/shape'

const MAX_TITLE_LINES = 3

/**
 * Story can follow matter with no heading that we know, and matter can follow
 * story. Cuts such a section where it changes.
 */
export function splitMatter(
  section: Section,
  titleKey: string,
  bookSize: number,
): Section[] {
  const { blocks, kind, size } = section
  const isShortMatter = kind === 'list' || kind === 'page'
  const repeatsBookTitle = ({ text }: Block) =>
    text.length < 100 && looksLikeTitle(text) && comparable(text) === titleKey

  const startsAfresh = (block: Block, i: number) => {
    if (Boolean(block.isMatter) !== Boolean(blocks[i - 1].isMatter))
      return block.isMatter || block.opensFile || block.headingLevel
    if (block.opensFile && (isShortMatter || section.depth === Infinity))
      return true
    return (
      (isShortMatter || kind === 'essay') && i > 1 && repeatsBookTitle(block)
    )
  }
  const cuts = blocks.flatMap((block, i) =>
    i > 0 && startsAfresh(block, i) ? [i] : [],
  )
  if (cuts.length === 0) {
    const swallowsTheBook = kind === 'essay' && size > bookSize / 2
    const hidesProse =
      kind === 'list' ||
      (kind === 'page' && section.inferred && size > MAX_PAGE)
    const cut = swallowsTheBook
      ? nextTitle(blocks)
      : hidesProse
        ? startOfProse(blocks)
        : -1
    if (cut < 1) return [section]
    cuts.push(cut)
  }

  section.blocks = blocks.slice(0, cuts[0])
  section.size = sizeOf(section.blocks)
  const rest = cuts.map((from, i): Section => {
    const piece = blocks.slice(from, cuts[i + 1])
    const [{ text, headingLevel, gapAbove = 0 }] = piece
    const ownTitle =
      headingLevel || (gapAbove > 1 && looksLikeTitle(text)) ? text : ''
    return {
      title: ownTitle,
      blocks: piece,
      size: sizeOf(piece),
      depth: section.depth,
      inferred: true,
      parent: section.parent,
      children: [],
      kind: kindOfHeading(ownTitle),
    }
  })
  return [section, ...rest]
}

/** Where a title stands apart after some prose. */
function nextTitle(blocks: Block[]): number {
  const prose = blocks.findIndex(({ text }) => isRunningProse(text))
  return blocks.findIndex(
    ({ text, headingLevel, gapAbove = 0 }, i) =>
      i > prose && (headingLevel || (gapAbove > 1 && looksLikeTitle(text))),
  )
}

/** Where long prose begins after the last entry or notice, with its title if it has one. */
function startOfProse(blocks: Block[]): number {
  let passed = 0
  const afterEntries =
    blocks
      .map(
        (block) =>
          ((passed += block.text.length) < MAX_PAGE && hasImprint([block])) ||
          parseNumberedHeading(block.text) !== undefined,
      )
      .lastIndexOf(true) + 1
  const prose = blocks.findIndex(
    ({ text }, i) => i >= afterEntries && isRunningProse(text),
  )
  if (prose < 1 || sizeOf(blocks.slice(prose)) < LONG_PROSE) return -1
  for (
    let i = Math.max(1, afterEntries, prose - MAX_TITLE_LINES);
    i < prose;
    i++
  )
    if (blocks[i].headingLevel || (blocks[i].gapAbove ?? 0) > 1) return i
  return prose
}
