import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import { type BookLemma, MAX_SENTENCE_REFS } from './book-lemma'
import { type ChapterRange, inChapterSlices } from './chapter-slices'
import type { Uses } from './uses'

/** Each lemma's uses side by side, still in book order. */
type Sorted = {
  order: Int32Array
  chapters: Int32Array
  /** By lemma id: the slot after its last use so far. */
  ends: Int32Array
}

const LEMMAS_PER_STEP = 1000

/** The first half of a counting sort. */
function makeRoom({ countByLemmaId }: Uses): Sorted {
  const ends = new Int32Array(countByLemmaId.length)
  let total = 0
  for (let id = 0, { length } = ends; id < length; id++) {
    ends[id] = total
    total += countByLemmaId[id]
  }
  return { order: new Int32Array(total), chapters: new Int32Array(total), ends }
}

function place(
  { lemmaIds }: Uses,
  { order, chapters, ends }: Sorted,
  { index }: ChapterRange,
  from: number,
  to: number,
) {
  for (let use = from; use < to; use++) {
    const slot = ends[lemmaIds[use]]++
    order[slot] = use
    chapters[slot] = index
  }
}

/** Lists are copied from `buffer`, which costs far less than growing each one. */
function toRecord(
  lemma: string,
  { offsets, lengths }: Uses,
  { order, chapters }: Sorted,
  from: number,
  to: number,
  buffer: number[],
): BookLemma {
  let length = 0
  for (let slot = from, first = from; slot < to; first = slot) {
    const chapterIndex = chapters[slot++]
    while (slot < to && chapters[slot] === chapterIndex) slot++
    buffer[length++] = chapterIndex
    buffer[length++] = slot - first
  }
  const countByChapter = buffer.slice(0, length)

  length = 0
  const refsEnd = Math.min(to, from + MAX_SENTENCE_REFS)
  for (let slot = from; slot < refsEnd; slot++) {
    const use = order[slot]
    buffer[length++] = chapters[slot]
    buffer[length++] = offsets[use]
    buffer[length++] = lengths[use]
  }
  const sentenceRefs = buffer.slice(0, length)
  return { lemma, countTotal: to - from, countByChapter, sentenceRefs }
}

/** One record for each lemma that is used, in the order of their ids. */
export async function groupByLemma(
  uses: Uses,
  lemmaOf: (lemmaId: number) => string,
  checkpoint: Checkpoint,
): Promise<BookLemma[]> {
  const sorted = makeRoom(uses)
  await inChapterSlices(
    uses.countByChapter,
    stage(checkpoint, 0, 0.3),
    (chapter, from, to) => place(uses, sorted, chapter, from, to),
  )

  const lemmas: BookLemma[] = []
  const buffer: number[] = []
  const counts = uses.countByLemmaId
  await inSlices(
    counts.length,
    LEMMAS_PER_STEP,
    stage(checkpoint, 0.3, 1),
    (from, to) => {
      for (let id = from; id < to; id++) {
        if (counts[id] === 0) continue
        const end = sorted.ends[id]
        lemmas.push(
          toRecord(lemmaOf(id), uses, sorted, end - counts[id], end, buffer),
        )
      }
    },
  )
  return lemmas
}
