import type { Span } from '@/services/meaning/explain'

/** A sentence with the place of the word to highlight. */
export type Excerpt = Span & { text: string }

const LONGEST_UNFOLDED = 220
const SHOWN_EACH_SIDE = 80

/** What to show at first: a long sentence cut at spaces around its word, or all of a short one. */
export function foldAroundWord({ text, start, end }: Excerpt): Span {
  if (text.length <= LONGEST_UNFOLDED) return { start: 0, end: text.length }
  const to = text.indexOf(' ', end + SHOWN_EACH_SIDE)
  return {
    start:
      start > SHOWN_EACH_SIDE
        ? text.lastIndexOf(' ', start - SHOWN_EACH_SIDE) + 1
        : 0,
    end: to < 0 ? text.length : to,
  }
}

export const isWithin = (inner: Span, outer: Span) =>
  inner.start >= outer.start && inner.end <= outer.end
