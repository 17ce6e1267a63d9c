import { tallyUses } from '@/services/analysis/tally'
import type { WordStream } from '@/services/analysis/word-stream'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import {
  finishSearch,
  searchStretch,
  spanOf,
  startSearch,
} from './find-expressions'

const WORDS_PER_STEP = 10_000
const SEARCHING_SHARE = 0.9

/** A record for each expression that a book uses. */
export async function countExpressions(
  stream: WordStream,
  checkpoint: Checkpoint,
) {
  const search = startSearch(stream)
  await inSlices(
    stream.lemmaIds.length,
    WORDS_PER_STEP,
    stage(checkpoint, 0, SEARCHING_SHARE),
    (from, to) => searchStretch(search, from, to),
  )

  const matches = finishSearch(search)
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
    stage(checkpoint, SEARCHING_SHARE, 1),
  )
  return records
}
