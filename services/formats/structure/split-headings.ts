import type { OutlineEntry } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import type { Measure } from '@/services/formats/structure/measure'
import { kindOfHeading } from '@/services/formats/structure/named-heading'
import {
  isGroupHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type { Checkpoint } from '@/services/pacing'

const SLACK = 10

/** "Chapter I" and "The Cyclone", listed with nothing between, are one heading. */
export async function joinSplitHeadings(
  outline: OutlineEntry[],
  measure: Measure,
  checkpoint: Checkpoint,
): Promise<OutlineEntry[]> {
  const joined: OutlineEntry[] = []
  let absorbed = -1
  await inSteps(outline, checkpoint, (entry, i) => {
    if (i === absorbed) return
    const [next, after] = outline.slice(i + 1, i + 3)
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
    if (isSplit) absorbed = i + 1
  })
  return joined
}
