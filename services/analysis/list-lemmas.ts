import type { Dictionary } from '@/services/dictionary/dictionary'
import { type Checkpoint, inSlices } from '@/services/pacing'

import { type BookLemma, MAX_SENTENCE_REFS } from './book-lemma'
import { type Tally, WIDTH } from './tally'
import type { Tokens } from './tokens'

const LEMMAS_PER_STEP = 250

/** The lists are cut from one buffer, which costs far less than growing each. */
function toBookLemma(
  lemma: string,
  id: number,
  { totals, firstRefs, firstRows, refs, rows }: Tally,
  buffer: number[],
): BookLemma {
  let length = 0
  for (let row = firstRows[id]; row !== 0; row = rows[row + 2]) {
    buffer[length++] = rows[row]
    buffer[length++] = rows[row + 1]
  }
  const countByChapter = buffer.slice(0, length)

  const countTotal = totals[id]
  const firstRef = firstRefs[id]
  length = Math.min(countTotal, MAX_SENTENCE_REFS) * WIDTH
  for (let i = 0; i < length; i++) buffer[i] = refs[firstRef + i]
  const sentenceRefs = buffer.slice(0, length)
  return { lemma, countTotal, countByChapter, sentenceRefs }
}

/** One record for each lemma that is used, in the order of their ids. */
export async function listLemmas(
  tally: Tally,
  { unrecognised }: Tokens,
  { size, lemmaAt }: Dictionary,
  checkpoint: Checkpoint,
) {
  const unlisted = [...unrecognised.keys()]
  const lemmaOf = (id: number) =>
    id <= size ? lemmaAt(id) : unlisted[id - size - 1]

  const { totals } = tally
  const lemmas: BookLemma[] = []
  const buffer: number[] = []
  await inSlices(totals.length, LEMMAS_PER_STEP, checkpoint, (from, to) => {
    for (let id = from; id < to; id++)
      if (totals[id] > 0)
        lemmas.push(toBookLemma(lemmaOf(id), id, tally, buffer))
  })
  return lemmas
}
