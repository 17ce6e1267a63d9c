import { tallyUses } from '@/services/analysis/tally'
import type { WordStream } from '@/services/analysis/word-stream'
import { type Checkpoint, stage } from '@/services/pacing'

import { spanOf } from './find-expressions'
import type { Match } from './matches'
import { LONGEST_STRETCH } from './tokens'
import { searchStretch } from './walk'

/** Stretches start short, since a book's first words also open its largest trees. */
const FIRST_STRETCH = 100
/** The share done before counting. */
const SEARCHED = 0.9

/** A record for each expression that a book uses. */
export async function countExpressions(
  stream: WordStream,
  checkpoint: Checkpoint,
) {
  const matches: Match[] = []
  const { length } = stream.lemmaIds
  for (let from = 0, to = 0; from < length; from = to) {
    await checkpoint((SEARCHED * from) / length)
    const stretch = Math.min(FIRST_STRETCH + (from >> 2), LONGEST_STRETCH)
    to = Math.min(from + stretch, length)
    searchStretch(stream, from, to, matches)
  }

  const { lemmas } = stream.dictionary.expressions
  let use = 0
  const chapterStarts = stream.chapterStarts.map((position) => {
    while (use < matches.length && matches[use].first < position) use++
    return use
  })
  const { records } = await tallyUses(
    {
      firstId: 0,
      lastId: lemmas.length - 1,
      lemmaOf: (id) => lemmas[id],
      chapterStarts,
      ids: matches.map(({ expression }) => expression),
      offsets: matches.map(({ first }) => stream.offsets[first]),
      lengthAt(index) {
        const { start, end } = spanOf(stream, matches[index])
        return end - start
      },
    },
    stage(checkpoint, SEARCHED, 1),
  )
  return records
}
