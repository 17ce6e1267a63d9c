import type { Line } from '@/services/formats/pdf/lines'
import { isSmallType, type Typography } from '@/services/formats/pdf/typography'

const NOTE_OPENING = /^(\d{1,3}(?!st|nd|rd|th)|[*†‡]{1,2})\.? ?['"‘“(]?[A-Za-z]/
/** A mark that is not raised, as in "home.1" or "home[1]", but not "no.2". */
const MARK_IN_TEXT =
  /[a-z](?<!\b(?:[Nn]o|pp?|[Vv]ol|[Ff]ig|[Cc]h))[.,;:!?'"’”]*[[(]?(\d{1,3}|[*†‡]{1,2})/g

const marksOf = ({ text, marks = [] }: Line) => [
  ...marks,
  ...Array.from(text.matchAll(MARK_IN_TEXT), ([, mark]) => mark),
]

/** Where a page's notes begin: small type at its end that a mark above refers to. */
export function startOfFootnotes(page: Line[], body: Typography): number {
  let small = page.length
  while (small > 0 && isSmallType(page[small - 1], body)) small--
  if (small === page.length) return small
  const marks = page.slice(0, small).flatMap(marksOf)
  const start = page.findIndex(
    ({ text }, i) =>
      i >= small && marks.includes(NOTE_OPENING.exec(text)?.[1] ?? '-'),
  )
  return start < 0 ? page.length : start
}
