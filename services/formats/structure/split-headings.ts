import type { OutlineEntry } from '@/services/formats/draft'
import type { Measure } from '@/services/formats/structure/measure'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import {
  isGroupHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'

const SLACK = 10

/** "Chapter I" and "The Cyclone", listed with nothing between, are one heading. */
export function joinSplitHeadings(
  outline: OutlineEntry[],
  measure: Measure,
): OutlineEntry[] {
  const joined: OutlineEntry[] = []
  for (let i = 0; i < outline.length; i++) {
    const [entry, next, after] = outline.slice(i, i + 3)
    const numbered = parseNumberedHeading(entry.title)
    const isSplit =
      next &&
      numbered?.rest === '' &&
      measure(entry.at, next.at) <= entry.title.length + SLACK &&
      !parseNumberedHeading(next.title) &&
      // A part's first chapter also follows it directly.
      (!isGroupHeading(numbered) ||
        (after &&
          !kindOfHeading(next.title) &&
          measure(next.at, after.at) <= next.title.length + SLACK))
    joined.push(
      isSplit ? { ...entry, title: `${entry.title} ${next.title}` } : entry,
    )
    if (isSplit) i++
  }
  return joined
}
