import type {
  Candidate,
  NumberedCandidate,
} from '@/services/formats/structure/candidates'
import type { Measure } from '@/services/formats/structure/measure'

const MAX_SHARE_OF_BOOK = 0.25

/**
 * Drops a count that starts directly under "Introduction" or "Notes" and is
 * small beside the rest: it numbers their sections, not the book's chapters.
 */
export function withoutSectionsOfMatter(
  series: NumberedCandidate[],
  candidates: Candidate[],
  measure: Measure,
): NumberedCandidate[] {
  const matter = new Set(
    candidates
      .filter(({ kind }) => kind === 'essay' || kind === 'notes')
      .map(({ at }) => at),
  )
  const runs: NumberedCandidate[][] = []
  series.forEach((heading, i) => {
    if (i === 0 || heading.numbered.number <= series[i - 1].numbered.number)
      runs.push([])
    runs[runs.length - 1].push(heading)
  })
  return runs
    .filter(
      ([first], i) =>
        runs.length === 1 ||
        !matter.has(first.at - 1) ||
        measure(first.at, runs[i + 1]?.[0].at) > measure() * MAX_SHARE_OF_BOOK,
    )
    .flat()
}
