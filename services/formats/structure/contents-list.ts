import type { Block } from '@/services/formats/draft'
import {
  type Candidate,
  isNumbered,
  type NumberedCandidate,
} from '@/services/formats/structure/candidates'
import { type Measure, typicalSize } from '@/services/formats/structure/measure'
import { THE_LAST } from '@/services/formats/structure/numbered-heading'
import { isRunningProse } from '@/services/formats/text/shape'

/** An entry may be followed by a summary of its chapter. */
const MAX_SUMMARY = 1_200
const CHAPTER_TO_SUMMARY = 8
const MAX_ENTRY_TITLE = 160

type Span = { from: number; to: number }

/**
 * A contents list is headings that count up with next to nothing between them,
 * either before the first chapter or under a "Contents" heading.
 */
export function findContentsLists(
  candidates: Candidate[],
  blocks: Block[],
  measure: Measure,
): Span[] {
  const bodies = candidates.map(({ at }, i) =>
    measure(at + 1, candidates[i + 1]?.at),
  )
  const thin = Math.min(MAX_SUMMARY, typicalSize(bodies) / CHAPTER_TO_SUMMARY)
  const lists: Span[] = []
  let storyHasBegun = false
  let runStart = 0
  candidates.forEach((candidate, i) => {
    // After bare entries, a new count with text under it is the story, however short.
    const opensStory =
      candidate.numbered?.number === 1 &&
      hasProse(candidate.at + 1, candidates[i + 1]?.at) &&
      hasBareEntries(runStart, i)
    if (bodies[i] <= thin && !opensStory && i < candidates.length - 1) return
    const run = candidates.slice(runStart, i + 1)
    runStart = i + 1
    const isAnnounced = run.some(({ kind }) => kind === 'list')
    const list = (!storyHasBegun || isAnnounced) && listIn(run, isAnnounced)
    if (list) lists.push(list)
    if (candidate.numbered && !(list && candidate.at < list.to))
      storyHasBegun = true
  })
  return lists

  function hasProse(from: number, to?: number) {
    return blocks.slice(from, to).some(({ text }) => isRunningProse(text))
  }

  function hasBareEntries(from: number, to: number) {
    return (
      bodies.slice(from, to).every((size) => size <= MAX_ENTRY_TITLE) &&
      countingSteps(candidates.slice(from, to).filter(isNumbered)).length > 0
    )
  }

  function listIn(run: Candidate[], isAnnounced: boolean): Span | undefined {
    const steps = countingSteps(run.filter(isNumbered))
    const closing = run[run.length - 1]
    // Short opening chapters count up too, but only a list has them again later.
    if (steps[steps.length - 1] === closing && !recurs(closing)) {
      if (!isAnnounced) return undefined
      steps.pop()
    }
    if (steps.length === 0) return undefined
    const last = steps[steps.length - 1]
    const first =
      run.find(({ kind, numbered }) => numbered || kind === 'list') ?? last
    const isList =
      isAnnounced ||
      ((steps.length > 1 || recurs(last)) &&
        !hasProse(first.at + 1, steps[0].at))
    return isList ? { from: first.at, to: last.at + 1 } : undefined
  }

  function recurs({ at, numbered }: Candidate) {
    return candidates.some(
      (other) => other.at > at && other.numbered?.number === numbered?.number,
    )
  }
}

/** The headings that are one more than the last heading of their kind. */
function countingSteps(run: NumberedCandidate[]): Candidate[] {
  const latest = new Map<string, number>()
  return run.filter(({ numbered: { word, number } }) => {
    const follows =
      number === THE_LAST ? latest.has(word) : latest.get(word) === number - 1
    latest.set(word, number)
    return follows
  })
}
