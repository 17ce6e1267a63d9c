import { addToGroup } from '@/services/formats/add-to-group'
import { inSteps } from '@/services/formats/in-steps'
import type { Line } from '@/services/formats/pdf/lines'
import { isSmallType, type Typography } from '@/services/formats/pdf/typography'
import { isProse } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const PAGE_NUMBER =
  /^[-–—[(|•·\s]*(?:(?:[Pp]age|PAGE|p\.) ?)?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:of|\/) ?\d{1,4})?[-–—\])|•·\s]*$/
const MAX_MARGIN_LINES = 3
/** In units of the leading: how far a header stands from the text. */
const MARGIN_GAP = 1.35
const MIN_REPEATS = 3
const HEADING_SIZE = 1.2
const ROW_POINTS = 3

/** Finds running headers, footers and page numbers. */
export async function findFurniture(
  pages: Line[][],
  typography: Typography,
  checkpoint: Checkpoint,
): Promise<Set<Line>> {
  const furniture = new Set<Line>()
  const rows = new Map<number, Line[]>()
  const repeats = new Map<string, number>()
  const outermostLines = new Map<string, Line[]>()
  await inSteps(
    pages,
    checkpoint,
    (page) => {
      const downwards = [...page].sort((a, b) => b.y - a.y)
      const edges = [downwards, [...downwards].reverse()]
      for (const line of new Set(edges.flatMap((lines) => lines.slice(0, 1)))) {
        if (isPageNumber(line, typography)) furniture.add(line)
        for (const key of keysOf(line))
          addToGroup(outermostLines, `${rowOf(line)} ${key}`, line)
      }
      for (const line of new Set(
        edges.flatMap((lines) => marginLines(lines, typography.leading)),
      )) {
        addToGroup(rows, rowOf(line), line)
        for (const key of keysOf(line))
          repeats.set(key, (repeats.get(key) ?? 0) + 1)
      }
    },
    (page) => page.length,
  )

  // Browsers print their header with no gap under it.
  for (const copies of outermostLines.values())
    if (
      copies.length >= Math.max(MIN_REPEATS, pages.length / 3) &&
      !mayBeText(copies[0], typography)
    )
      for (const line of copies) furniture.add(line)

  await inSteps(
    [...rows.values()],
    checkpoint,
    (row) => {
      const running = row.filter((line) => {
        const times = Math.max(
          ...keysOf(line).map((key) => repeats.get(key) ?? 0),
        )
        const isOnMostPages = times > pages.length / 2
        return mayBeText(line, typography)
          ? isOnMostPages && times >= MIN_REPEATS
          : furniture.has(line) ||
              times >= MIN_REPEATS ||
              (isOnMostPages && times > 1)
      })
      if (running.length < row.length / 3) return
      // A short chapter's header hardly repeats, but it stands where the others do.
      const isHeaderRow =
        running.length >= row.length * 0.6 && row.length > pages.length / 4
      for (const line of isHeaderRow ? row : running) furniture.add(line)
    },
    (row) => row.length,
  )
  return furniture
}

const rowOf = ({ y }: Line) => Math.round(y / ROW_POINTS)

/** A heading, or a sentence that is not in small type. */
const mayBeText = (line: Line, body: Typography) =>
  line.size > body.size * HEADING_SIZE ||
  (isProse(line.text) && !isSmallType(line, body))

const isPageNumber = ({ text, size }: Line, body: Typography) =>
  size <= body.size * HEADING_SIZE && PAGE_NUMBER.test(text)

/** The few lines at one edge of a page that a gap parts from the rest. */
function marginLines(inwards: Line[], leading: number): Line[] {
  const count =
    inwards
      .slice(0, MAX_MARGIN_LINES)
      .findIndex(
        (line, i) =>
          !(Math.abs(line.y - inwards[i + 1]?.y) <= leading * MARGIN_GAP),
      ) + 1
  const isWholePage = count === inwards.length && count > 1
  if (isWholePage) return []
  // A page number may stand outside a footer, with a gap of its own.
  return count === 1 && PAGE_NUMBER.test(inwards[0].text) && inwards.length > 2
    ? [
        inwards[0],
        ...marginLines(inwards.slice(1, 2 + MAX_MARGIN_LINES), leading).slice(
          0,
          1,
        ),
      ]
    : inwards.slice(0, count)
}

/** A line's text, and the same with each number counted from its page. */
function keysOf({ text, page }: Line): string[] {
  const numbers = /^chapter \d+$/i.test(text) ? [] : [...text.matchAll(/\d+/g)]
  return [
    text,
    ...numbers
      .slice(0, 6)
      .map(
        ({ 0: digits, index }) =>
          `${text.slice(0, index)}#${Number(digits) - page}#${text.slice(index + digits.length)}`,
      ),
  ]
}
