import type { Block } from '@/services/formats/draft'

/** Sizes are in characters, which cost nothing to count. About 250 words. */
export const LONG_PROSE = 1_400

/** No dedication or copyright page is longer than this. */
export const MAX_PAGE = 4 * LONG_PROSE

/** Without `to` it measures to the end of the book, and without `from` all of it. */
export type Measure = (from?: number, to?: number) => number

/** Gives the length of any run of blocks in constant time. */
export function measureBlocks(blocks: Block[]): Measure {
  const offsets = [0]
  blocks.forEach(({ text }, i) => offsets.push(offsets[i] + text.length))
  return (from = 0, to = blocks.length) =>
    offsets[to] - offsets[Math.min(from, to)]
}

/** The size of the stretch that each heading opens. */
export const sizesUnder = (headings: { at: number }[], measure: Measure) =>
  headings.map(({ at }, i) => measure(at, headings[i + 1]?.at))

export const sum = (sizes: number[]) => sizes.reduce((a, b) => a + b, 0)

export const sizeOf = (blocks: Block[]) =>
  blocks.reduce((size, { text }) => size + text.length, 0)

export const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0

/** The size of the piece that a typical word is in; many tiny ones don't move it. */
export function typicalSize(sizes: number[]): number {
  let remaining = sum(sizes) / 2
  return (
    [...sizes].sort((a, b) => a - b).find((size) => (remaining -= size) <= 0) ??
    0
  )
}
