import { tallyUses } from '@/services/analysis/tally'
import type { WordStream } from '@/services/analysis/word-stream'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import {
  type Match,
  searchStretch,
  spanOf,
  startSearch,
} from './find-expressions'
import { settleOverlaps } from './overlaps'

/** Few, since the first steps also open the patterns that they meet. */
const WORDS_PER_STEP = 2500
const MATCHES_PER_STEP = 5000
/** The share done after each pass. */
const SEARCHED = 0.9
const SETTLED = 0.93

/** A record for each expression that a book uses. */
export async function countExpressions(
  stream: WordStream,
  checkpoint: Checkpoint,
) {
  const search = startSearch(stream)
  await inSlices(
    stream.lemmaIds.length,
    WORDS_PER_STEP,
    stage(checkpoint, 0, SEARCHED),
    (from, to) => searchStretch(search, from, to),
  )

  const matches: Match[] = []
  await inSlices(
    search.found.length,
    MATCHES_PER_STEP,
    stage(checkpoint, SEARCHED, SETTLED),
    (from, to) => settleOverlaps(search.found, matches, from, to),
  )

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
    stage(checkpoint, SETTLED, 1),
  )
  return records
}
