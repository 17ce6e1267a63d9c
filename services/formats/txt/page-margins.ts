import { groupBy } from '@/services/formats/add-to-group'
import { inSteps } from '@/services/formats/in-steps'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import {
  lineCount,
  MAX_STANZA_LINES,
  type Stanza,
} from '@/services/formats/txt/stanzas'
import type { Checkpoint } from '@/services/pacing'

/** "3/12" or "3 of 12" at either end of a line. */
const PAGE_COUNT =
  /(?:^|\s)(\d{1,4}) ?(?:\/| of ) ?(\d{1,4})(?:$| ?ページ|\s{2}|\t| \d+\/)/
const PAGE_LINE = /^\W*page (\d{1,4})\W*$/i
const END_LENGTH = 8
/** A browser prints the date and the title above, and the address and the page below. */
const MARGIN_LINES = 3
/** Form feeds further apart than this divide chapters, not pages. */
const MAX_PAGE_LINES = 150

const RUNNING_TEXT = /^[a-z]+ |[a-z][-,.!?]['"’”]?$/

/** A book's own heads change with the chapter, and are found by their page numbers. */
const BROWSER_MARK = /#\/#|# of #|:\/\/|www\.|page #|©/i

const keyOf = (line: string) =>
  line.trim().replace(/\d+/g, '#').replace(/\s+/g, ' ')

type PageCount = { at: number; page: number; of: number }

function pageCountOf(line: string) {
  if (!/\d/.test(line[0] + line.slice(-END_LENGTH))) return undefined
  const [, page, of] = PAGE_COUNT.exec(line) ?? PAGE_LINE.exec(line) ?? []
  return page ? { page: Number(page), of: Number(of ?? Infinity) } : undefined
}

/** Pages count up to one total, unlike a diary's "6/2" and "6/9". */
const pageBreaks = (counts: PageCount[]) =>
  groupBy(counts, ({ of }) => of)
    .filter((same) => same.every(({ page, of }) => page <= of))
    .flatMap((same) => (same.length > 1 ? same.map(({ at }) => at) : []))

/** Removes the lines that recur beside most page breaks of a web page saved from print. */
export async function withoutPageMargins(
  stanzas: Stanza[],
  checkpoint: Checkpoint,
) {
  const lines: string[] = []
  const formFeeds: number[] = []
  const pageCounts: PageCount[] = []
  await inSteps(
    stanzas,
    checkpoint,
    (stanza) => {
      if (stanza.opensPage) formFeeds.push(lines.length)
      for (const line of stanza.lines) {
        lines.push(line)
        const count = pageCountOf(line.trim())
        if (count) pageCounts.push({ at: lines.length, ...count })
      }
    },
    lineCount,
  )
  const breaks =
    formFeeds.length > 0 ? [...formFeeds, lines.length] : pageBreaks(pageCounts)
  if (breaks.length < 2 || lines.length > breaks.length * MAX_PAGE_LINES)
    return stanzas

  const beside = new Map<number, string>()
  const counts = new Map<string, number>()
  await inSteps(
    [...new Set([0, ...breaks, lines.length])],
    () => checkpoint(1),
    (at) => {
      const keys = new Set<string>()
      for (
        let i = Math.max(0, at - MARGIN_LINES);
        i < Math.min(lines.length, at + MARGIN_LINES);
        i++
      )
        if (
          PAGE_LINE.test(lines[i]) ||
          !parseNumberedHeading(lines[i].trim())?.word
        ) {
          beside.set(i, keyOf(lines[i]))
          keys.add(keyOf(lines[i]))
        }
      for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1)
    },
  )
  const isMargin = (i: number) =>
    (counts.get(beside.get(i) ?? '') ?? 0) > Math.max(1, breaks.length / 2) &&
    !RUNNING_TEXT.test(lines[i].trim())

  if (![...beside].some(([i, key]) => BROWSER_MARK.test(key) && isMargin(i)))
    return stanzas

  const kept: Stanza[] = []
  let next = 0
  let isAfterMargin = false
  for (const stanza of stanzas) {
    const opensWithText = !isMargin(next)
    const own = stanza.lines.filter(() => !isMargin(next++))
    const above = kept[kept.length - 1]?.lines
    isAfterMargin ||= !opensWithText
    if (own.length === 0) continue
    if (
      isAfterMargin &&
      above?.length < MAX_STANZA_LINES &&
      !/[.!?…]['"’”]?\s*$/.test(above[above.length - 1].slice(-4))
    )
      above.push(...own)
    else
      kept.push({ lines: own, gapAbove: isAfterMargin ? 1 : stanza.gapAbove })
    isAfterMargin = isMargin(next - 1)
  }
  return kept
}
