import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'

import { type Cues, cuesOf, HYPHEN, NUMBER, PAUSE } from './cues'
import type { ChapterRuns, Runs } from './runs'
import type { Token } from './tokens'
import { findWords } from './words'

/** "He had not yet quite left" */
const MOST_ASIDES = 3

/** Picks among the lemmas that share a spelling, by its neighbours and then by frequency. */
export function createReadingChooser(
  { distinct, ids, offsets, chapters }: Runs,
  dictionary: Dictionary,
) {
  const cuesById = new Array<Cues | null>(distinct.length).fill(null)

  function learnCues(id: number): Cues {
    const run = distinct[id]
    const own = findWords(run, dictionary)
    if (own.length === 0) return /\d/.test(run) ? NUMBER : PAUSE
    const first = cuesOf(own[0], dictionary)
    const last =
      own.length > 1 ? cuesOf(own[own.length - 1], dictionary) : first
    return {
      forPrevious: (own[0].offset > 0 ? PAUSE : first).forPrevious,
      forNext: (run.endsWith('-') ? PAUSE : last).forNext,
      isAside: last.isAside,
    }
  }

  /** The cues of the run before (-1) or after (1), if only a space lies between. */
  function neighbour(position: number, side: -1 | 1, chapter: ChapterRuns) {
    const left = side < 0 ? position - 1 : position
    if (left < chapter.first || left + 1 >= chapter.end) return PAUSE
    const gap = offsets[left] + distinct[ids[left]].length
    if (gap + 1 !== offsets[left + 1] || chapter.text[gap] !== ' ') return PAUSE
    const id = ids[position + side]
    return (cuesById[id] ??= learnCues(id))
  }

  /** The index of the likeliest reading of a word in the run at `position`. */
  return function chooseReading(
    readings: Reading[],
    { offset, length }: Token,
    position: number,
    chapter: ChapterRuns,
  ) {
    const run = distinct[ids[position]]
    const end = offset + length
    let before =
      offset > 0
        ? markCues(run[offset - 1], run[offset - 2])
        : neighbour(position, -1, chapter)
    const after =
      end < run.length
        ? markCues(run[end], run[end + 1])
        : neighbour(position, 1, chapter)
    const aside = before.isAside ? before.forNext : undefined
    for (let back = 1; before.isAside && back <= MOST_ASIDES; back++)
      before = neighbour(position - back, -1, chapter)

    let best = 0
    let bestScore = -Infinity
    for (let i = 0; i < readings.length; i++) {
      const { role, weight } = readings[i]
      const score =
        weight +
        (before.forNext[role] ?? 0) +
        (aside?.[role] ?? 0) +
        (after.forPrevious[role] ?? 0)
      if (score > bestScore) {
        best = i
        bestScore = score
      }
    }
    return best
  }
}

/** Inside a run, one hyphen joins a compound; two are a dash. */
const markCues = (mark: string, beyond: string) =>
  mark === '-' && beyond !== '-' ? HYPHEN : PAUSE
