import type { Dictionary } from '@/services/dictionary/dictionary'

import type { ChapterRange } from './chapter-slices'
import { type Cues, cuesOf, HYPHEN, NUMBER, PAUSE } from './cues'
import type { Runs } from './runs'
import type { Tokens } from './tokens'
import { findWords } from './words'

/** "He had not yet quite left" */
const MOST_ASIDES = 3

/** Picks among the lemmas that share a spelling, by its neighbours and then by frequency. */
export function createReadingChooser(
  { texts, distinct, ids, offsets }: Runs,
  tokens: Tokens,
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
  function neighbour(position: number, side: -1 | 1, chapter: ChapterRange) {
    const left = side < 0 ? position - 1 : position
    if (left < chapter.first || left + 1 >= chapter.end) return PAUSE
    const gap = offsets[left] + distinct[ids[left]].length
    if (gap + 1 !== offsets[left + 1] || texts[chapter.index][gap] !== ' ')
      return PAUSE
    const id = ids[position + side]
    return (cuesById[id] ??= learnCues(id))
  }

  /** The rank of the likeliest lemma of a token in the run at `position`. */
  return function chooseReading(
    token: number,
    position: number,
    chapter: ChapterRange,
  ) {
    const run = distinct[ids[position]]
    const offset = tokens.offsets[token]
    const end = offset + tokens.lengths[token]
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

    const readings = tokens.readings.get(token) ?? []
    let best = 0
    let bestScore = -Infinity
    for (let i = 0; i < readings.length; i++) {
      const { rank, role, weight } = readings[i]
      const score =
        weight +
        (before.forNext[role] ?? 0) +
        (aside?.[role] ?? 0) +
        (after.forPrevious[role] ?? 0)
      if (score > bestScore) {
        best = rank
        bestScore = score
      }
    }
    return best
  }
}

/** Inside a run, one hyphen joins a compound; two are a dash. */
const markCues = (mark: string, beyond: string) =>
  mark === '-' && beyond !== '-' ? HYPHEN : PAUSE
