import type { Dictionary } from '@/services/dictionary/dictionary'

import type { ChapterRange } from './chapter-slices'
import { type Cues, cuesOf, HYPHEN, NUMBER, PAUSE } from './cues'
import type { Runs } from './runs'
import type { Tokens } from './tokens'
import { findWords } from './words'

/** What a word's neighbours are read from. */
export type Surroundings = {
  runs: Runs
  tokens: Tokens
  dictionary: Dictionary
  /** Filled as they are needed. */
  cuesByRunId: (Cues | null)[]
}

/** "He had not yet quite left" */
const MOST_ASIDES = 3

function cuesOfRun(run: string, dictionary: Dictionary): Cues {
  const words = findWords(run, dictionary)
  if (words.length === 0) return /\d/.test(run) ? NUMBER : PAUSE
  const first = cuesOf(words[0], dictionary)
  const last =
    words.length > 1 ? cuesOf(words[words.length - 1], dictionary) : first
  return {
    forNext: (run.endsWith('-') ? PAUSE : last).forNext,
    forPrevious: (words[0].offset > 0 ? PAUSE : first).forPrevious,
    isAside: last.isAside,
  }
}

/** The cues of the run before (-1) or after (1), if only a space lies between. */
function neighbour(
  { runs, dictionary, cuesByRunId }: Surroundings,
  position: number,
  side: -1 | 1,
  chapter: ChapterRange,
) {
  const { texts, distinct, ids, offsets } = runs
  const left = side < 0 ? position - 1 : position
  if (left < chapter.first || left + 1 >= chapter.end) return PAUSE
  const gap = offsets[left] + distinct[ids[left]].length
  if (gap + 1 !== offsets[left + 1] || texts[chapter.index][gap] !== ' ')
    return PAUSE
  const id = ids[position + side]
  return (cuesByRunId[id] ??= cuesOfRun(distinct[id], dictionary))
}

/** Inside a run, one hyphen joins a compound; two are a dash. */
const markCues = (mark: string, beyond: string) =>
  mark === '-' && beyond !== '-' ? HYPHEN : PAUSE

/**
 * Picks among the lemmas that share a token's spelling, by the neighbours of the
 * run at `position` and then by frequency.
 */
export function chooseRank(
  around: Surroundings,
  token: number,
  position: number,
  chapter: ChapterRange,
) {
  const { runs, tokens } = around
  const run = runs.distinct[runs.ids[position]]
  const offset = tokens.offsets[token]
  const end = offset + tokens.lengths[token]
  let before =
    offset > 0
      ? markCues(run[offset - 1], run[offset - 2])
      : neighbour(around, position, -1, chapter)
  const after =
    end < run.length
      ? markCues(run[end], run[end + 1])
      : neighbour(around, position, 1, chapter)
  const aside = before.isAside ? before.forNext : undefined
  for (let back = 1; before.isAside && back <= MOST_ASIDES; back++)
    before = neighbour(around, position - back, -1, chapter)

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
