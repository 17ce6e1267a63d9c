import type { Line } from '@/services/formats/pdf/lines'
import type { Typography } from '@/services/formats/pdf/typography'

const FOOTNOTE_SIZE = 0.9

/** Cuts off small type that ends a page and opens with a note's mark. */
export function withoutFootnotes(page: Line[], { size }: Typography): Line[] {
  let start = page.length
  while (start > 0 && page[start - 1].size < size * FOOTNOTE_SIZE) start--
  const mark = page.findIndex(
    ({ text }, i) =>
      i >= start && /^(?:\d{1,3}\.?|[*†‡]+) ?['"‘“(]?[A-Za-z]/.test(text),
  )
  return start > 0 && mark > 0 ? page.slice(0, mark) : page
}
