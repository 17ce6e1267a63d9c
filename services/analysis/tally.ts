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

/** Each id's uses as a chain, which is followed to make its record. */
type Tally = Uses & {
  /** By use: the id's next one, or the number of uses. */
  nextUses: Int32Array
  /** The chapter at the start of each block of uses, from which to look for a use's own. */
  chapterByBlock: Int32Array
  /** These two are by id. */
  lastUses: Int32Array
  chapterCounts: Int32Array
  /** Each id's first, in order. */
  firstUses: number[]
  /** By length: a list of zeros. */
  blanks: number[][]
}

const NO_USE = -1
const BLOCK_BITS = 6
const REF_LENGTH = 3
const USES_PER_STEP = 25_000
const RECORDS_PER_STEP = 250
const LINKED = 0.4

/** The first block that starts at this use or later. */
const blockFrom = (use: number) => Math.ceil(use / 2 ** BLOCK_BITS)

/** Links a stretch of one chapter's uses, and returns how many of them count. */
function link(tally: Tally, chapterStart: number, from: number, to: number) {
  const { firstId, ids, nextUses, lastUses, chapterCounts, firstUses } = tally
  let uncounted = 0
  for (let use = from; use < to; use++) {
    const id = ids[use]
    if (id < firstId) {
      uncounted += 1
      continue
    }
    const last = lastUses[id]
    lastUses[id] = use
    if (last < chapterStart) {
      chapterCounts[id] += 1
      if (last === NO_USE) {
        firstUses[firstUses.length] = use
        continue
      }
    }
    nextUses[last] = use
  }
  return to - from - uncounted
}

/** Hermes copies a list of the right length far faster than it makes or grows one. */
const listOf = (length: number, blanks: number[][]) =>
  (blanks[length] ??= new Array<number>(length).fill(0)).concat()

function countRefs({ nextUses }: Tally, firstUse: number) {
  const useCount = nextUses.length
  const most = MAX_SENTENCE_REFS
  let count = 0
  for (let use = firstUse; use < useCount && count < most; use = nextUses[use])
    count += 1
  return count
}

function toBookLemma(tally: Tally, firstUse: number): BookLemma {
  const { nextUses, chapterByBlock, chapterStarts, offsets, lengthAt } = tally
  const id = tally.ids[firstUse]
  const refCount = countRefs(tally, firstUse)
  const refsLength = refCount * REF_LENGTH
  const length = tally.chapterCounts[id] * 2
  // Half of a book's lemmas are used once, and a literal costs least of all.
  const isLone = refCount === 1
  const countByChapter = isLone ? [0, 0] : listOf(length, tally.blanks)
  const sentenceRefs = isLone ? [0, 0, 0] : listOf(refsLength, tally.blanks)

  const blockBits = BLOCK_BITS
  let countTotal = 0
  for (let at = 0, ref = 0, use = firstUse; at < length; at += 2) {
    let chapterIndex = chapterByBlock[use >> blockBits]
    let end
    while (use >= (end = chapterStarts[chapterIndex + 1])) chapterIndex += 1
    let count = 0
    for (; ref < refsLength && use < end; use = nextUses[use]) {
      sentenceRefs[ref] = chapterIndex
      sentenceRefs[ref + 1] = offsets[use]
      sentenceRefs[ref + 2] = lengthAt(use)
      ref += REF_LENGTH
      count += 1
    }
    for (; use < end; use = nextUses[use]) count += 1
    countByChapter[at] = chapterIndex
    countByChapter[at + 1] = count
    countTotal += count
  }
  return { lemma: tally.lemmaOf(id), countTotal, countByChapter, sentenceRefs }
}

/** One record for each id, in order of first use, and each chapter's count. */
export async function tallyUses(uses: Uses, checkpoint: Checkpoint) {
  const { lastId, chapterStarts } = uses
  const useCount = chapterStarts[chapterStarts.length - 1]
  const tally: Tally = {
    ...uses,
    nextUses: new Int32Array(useCount).fill(useCount),
    chapterByBlock: new Int32Array(blockFrom(useCount)),
    lastUses: new Int32Array(lastId + 1).fill(NO_USE),
    chapterCounts: new Int32Array(lastId + 1),
    firstUses: [],
    blanks: [],
  }

  const counts = chapterStarts.slice(1).fill(0)
  for (let chapter = 0; chapter < counts.length; chapter++) {
    const start = chapterStarts[chapter]
    const end = chapterStarts[chapter + 1]
    tally.chapterByBlock.fill(chapter, blockFrom(start), blockFrom(end))
    for (let from = start; from < end; from += USES_PER_STEP) {
      await checkpoint((LINKED * from) / useCount)
      const to = Math.min(from + USES_PER_STEP, end)
      counts[chapter] += link(tally, start, from, to)
    }
  }

  const records: BookLemma[] = []
  const { firstUses } = tally
  await inSlices(
    firstUses.length,
    RECORDS_PER_STEP,
    stage(checkpoint, LINKED, 1),
    (from, to) => {
      for (let i = from; i < to; i++)
        records[i] = toBookLemma(tally, firstUses[i])
    },
  )
  return { records, counts }
}
