import { type Checkpoint, inSlices, stage } from '@/services/pacing'

import { type BookLemma, MAX_SENTENCE_REFS } from './book-lemma'

/** The uses of some lemmas or expressions, as columns in book order. */
export type Uses = {
  /** Lower ids are not counted. */
  firstId: number
  lastId: number
  lemmaOf(id: number): string
  /** Each chapter's first use, and last the number of uses. */
  chapterStarts: number[]
  ids: ArrayLike<number>
  offsets: ArrayLike<number>
  lengthAt(use: number): number
}

/** The lemmas' lists share typed arrays, since Hermes is slow to grow small ones. */
type Tally = {
  /** These four are by id. The totals leave out the chapter being counted. */
  totals: Int32Array
  inChapter: Int32Array
  rowCounts: Int32Array
  lastRows: Int32Array
  /** The ids met in the chapter being counted. */
  met: Int32Array
  metCount: number
  /** The ids of the chapters before, in order of first use. */
  used: number[]
  /** By id: chapterIndex, offset, length… with room for its first uses. */
  refs: Int32Array
  /** chapterIndex, count, where the id's row before is… */
  rows: Int32Array
  freeRow: number
}

/** The numbers in a ref, and in a row. */
const WIDTH = 3
const REFS_WIDTH = MAX_SENTENCE_REFS * WIDTH
const USES_PER_STEP = 25_000
const RECORDS_PER_STEP = 250
const COUNTING_SHARE = 0.7

function count(
  tally: Tally,
  { firstId, ids, offsets, lengthAt }: Uses,
  chapterIndex: number,
  from: number,
  to: number,
) {
  const { totals, inChapter, met, refs } = tally
  const mostRefs = MAX_SENTENCE_REFS
  const width = WIDTH
  let { metCount } = tally
  for (let use = from; use < to; use++) {
    const id = ids[use]
    if (id < firstId) continue
    const here = inChapter[id]++
    if (here >= mostRefs) continue
    if (here === 0) met[metCount++] = id
    const earlier = totals[id] + here
    if (earlier >= mostRefs) continue
    const ref = (id * mostRefs + earlier) * width
    refs[ref] = chapterIndex
    refs[ref + 1] = offsets[use]
    refs[ref + 2] = lengthAt(use)
  }
  tally.metCount = metCount
}

/** Gives each id met in the chapter its row, and returns the chapter's count. */
function closeChapter(tally: Tally, chapterIndex: number) {
  const { totals, inChapter, rowCounts, lastRows, met, metCount } = tally
  let { rows, freeRow } = tally
  const needed = freeRow + metCount * WIDTH
  if (needed > rows.length) {
    rows = new Int32Array(needed * 2)
    rows.set(tally.rows)
  }
  let counted = 0
  for (let i = 0; i < metCount; i++, freeRow += WIDTH) {
    const id = met[i]
    const here = inChapter[id]
    rows[freeRow] = chapterIndex
    rows[freeRow + 1] = here
    rows[freeRow + 2] = lastRows[id]
    lastRows[id] = freeRow
    if (rowCounts[id]++ === 0) tally.used.push(id)
    totals[id] += here
    inChapter[id] = 0
    counted += here
  }
  tally.metCount = 0
  tally.rows = rows
  tally.freeRow = freeRow
  return counted
}

/** Hermes copies a list of the right length far faster than it makes or grows one. */
const listOf = (length: number, blanks: number[][]) =>
  (blanks[length] ??= new Array<number>(length).fill(0)).concat()

function toBookLemma(
  lemma: string,
  id: number,
  { totals, rowCounts, lastRows, refs, rows }: Tally,
  blanks: number[][],
): BookLemma {
  const countTotal = totals[id]
  const firstRef = id * REFS_WIDTH
  // Half of a book's lemmas are used once, and a literal costs least of all.
  if (countTotal === 1) {
    const chapterIndex = refs[firstRef]
    return {
      lemma,
      countTotal,
      countByChapter: [chapterIndex, 1],
      sentenceRefs: [chapterIndex, refs[firstRef + 1], refs[firstRef + 2]],
    }
  }

  let at = rowCounts[id] * 2
  const countByChapter = listOf(at, blanks)
  for (let row = lastRows[id]; at > 0; row = rows[row + 2]) {
    countByChapter[--at] = rows[row + 1]
    countByChapter[--at] = rows[row]
  }

  const length = Math.min(countTotal * WIDTH, REFS_WIDTH)
  const sentenceRefs = listOf(length, blanks)
  for (let i = 0; i < length; i++) sentenceRefs[i] = refs[firstRef + i]
  return { lemma, countTotal, countByChapter, sentenceRefs }
}

/** One record for each id, in order of first use, and each chapter's count. */
export async function tallyUses(uses: Uses, checkpoint: Checkpoint) {
  const { lastId, chapterStarts } = uses
  const zeros = () => new Int32Array(lastId + 1)
  const tally: Tally = {
    totals: zeros(),
    inChapter: zeros(),
    rowCounts: zeros(),
    lastRows: zeros(),
    met: zeros(),
    metCount: 0,
    used: [],
    refs: new Int32Array((lastId + 1) * REFS_WIDTH),
    rows: new Int32Array(0),
    freeRow: 0,
  }

  const useCount = chapterStarts[chapterStarts.length - 1]
  const counts: number[] = []
  for (let chapter = 0; chapter < chapterStarts.length - 1; chapter++) {
    const end = chapterStarts[chapter + 1]
    for (let from = chapterStarts[chapter]; from < end; from += USES_PER_STEP) {
      await checkpoint((COUNTING_SHARE * from) / useCount)
      count(tally, uses, chapter, from, Math.min(from + USES_PER_STEP, end))
    }
    counts.push(closeChapter(tally, chapter))
  }

  const records: BookLemma[] = []
  const blanks: number[][] = []
  const { used } = tally
  await inSlices(
    used.length,
    RECORDS_PER_STEP,
    stage(checkpoint, COUNTING_SHARE, 1),
    (from, to) => {
      for (let i = from; i < to; i++)
        records[i] = toBookLemma(uses.lemmaOf(used[i]), used[i], tally, blanks)
    },
  )
  return { records, counts }
}
