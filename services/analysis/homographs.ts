import type { Reading } from '@/services/dictionary/entry'

import { cuesOf, HYPHEN_CUES, NUMBER_CUES, PAUSE_CUES } from './cues'
import { lemmaIdOf, NUMBER } from './lemma-table'
import { formAt, HYPHEN, SPACE, type WordStream } from './word-stream'

/** "He had not yet quite left" */
const MOST_ASIDES = 3
/** A reading about 400 times rarer than the likeliest is never worth choosing. */
const HOPELESS_GAP = 6

/** The readings, if the neighbours can matter: they tell roles apart, and nothing else. */
export const contestedReadings = (readings: Reading[]) =>
  readings.some(
    ({ rank, role, weight }) =>
      rank !== readings[0].rank &&
      role !== readings[0].role &&
      weight > readings[0].weight - HOPELESS_GAP,
  )
    ? readings
    : undefined

/** The cues of the word before (-1) or after (1), if only a space lies between. */
function neighbour(stream: WordStream, position: number, side: -1 | 1) {
  const gap = stream.gaps[side < 0 ? position : position + 1]
  if (gap !== SPACE) return gap === HYPHEN ? HYPHEN_CUES : PAUSE_CUES
  const form = formAt(stream, position + side)
  return (form.cues ??=
    form.lemmaId === NUMBER ? NUMBER_CUES : cuesOf(form, stream.dictionary))
}

/** The id of the lemma that a shared form has here: by its neighbours, then by frequency. */
export function chooseLemma(stream: WordStream, position: number) {
  let before = neighbour(stream, position, -1)
  const after = neighbour(stream, position, 1)
  const aside = before.isAside ? before.forNext : undefined
  for (let back = 1; before.isAside && back <= MOST_ASIDES; back++)
    before = neighbour(stream, position - back, -1)

  const { readings = [], lemmaId } = formAt(stream, position)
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
  return best === 0
    ? lemmaId
    : lemmaIdOf(stream.lemmas, readings[best].rank, stream.dictionary)
}
