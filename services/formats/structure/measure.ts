import type { Block } from '@/services/formats/draft'

/** Sizes are in characters, which cost nothing to count. About 250 words. */
export const LONG_PROSE = 1_400

/** Without `to` it measures to the end of the book, and without `from` all of it. */
export type Measure = (from?: number, to?: number) => number

type Placed = { at: number }

const lengthOf = ({ text, aside }: Block) => (aside ? 0 : text.length)

/** Gives the length of the blocks that count, for any run, in constant time. */
export function measureBlocks(
  blocks: Block[],
  counts: (block: Block, at: number) => boolean = () => true,
): Measure {
  const offsets = [0]
  blocks.forEach((block, at) =>
    offsets.push(offsets[at] + (counts(block, at) ? lengthOf(block) : 0)),
  )
  return (from = 0, to = blocks.length) =>
    offsets[to] - offsets[Math.min(from, to)]
}

/** The size of the stretch that each heading opens. */
export const sizesUnder = (headings: Placed[], measure: Measure) =>
  headings.map(({ at }, i) => measure(at, headings[i + 1]?.at))

/** The share of the book in the longest stretch that these headings leave whole. */
export const largestShare = (headings: Placed[], measure: Measure) =>
  sizesUnder([{ at: 0 }, ...headings], measure).reduce((a, b) =>
    Math.max(a, b),
  ) / measure()

export function without<Item extends Placed>(items: Item[], taken: Placed[]) {
  const places = new Set(taken.map(({ at }) => at))
  return items.filter(({ at }) => !places.has(at))
}

export const sum = (sizes: number[]) => sizes.reduce((a, b) => a + b, 0)

export const sizeOf = (blocks: Block[]) =>
  blocks.reduce((size, block) => size + lengthOf(block), 0)

export const sizeOfAll = (sections: { size: number }[]) =>
  sum(sections.map(({ size }) => size))

export const descendantsOf = <Node extends { children: Node[] }>({
  children,
}: Node): Node[] =>
  children.flatMap((child) => [child, ...descendantsOf(child)])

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
