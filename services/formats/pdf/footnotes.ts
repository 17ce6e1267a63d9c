import type { Line } from '@/services/formats/pdf/lines'
import { isSmallType, type Typography } from '@/services/formats/pdf/typography'

const NOTE_OPENING =
  /^(?:\d{1,3}(?!st|nd|rd|th)\.?|[*†‡]{1,2}) ?['"‘“(]?[A-Za-z]/

/** Cuts off small type that ends a page and opens with a note's mark. */
export function withoutFootnotes(page: Line[], body: Typography): Line[] {
  let start = page.length
  while (start > 0 && isSmallType(page[start - 1], body)) start--
  const mark = page.findIndex(
    ({ text }, i) => i >= start && NOTE_OPENING.test(text),
  )
  return start > 0 && mark > 0 ? page.slice(0, mark) : page
}
