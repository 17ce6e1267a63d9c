import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Checkpoint } from '@/services/pacing'

import { MAX_SENTENCE_REFS } from './book-lemma'
import { type ChapterRange, inChapterSlices } from './chapter-slices'
import { chooseRank, type Surroundings } from './homographs'
import { isNamePart } from './name-parts'
import type { Runs } from './runs'
import { NAME, type Tokens } from './tokens'

/** The lemmas' lists share typed arrays, since Hermes is slow to grow small ones. */
export type Tally = {
  /** chapterIndex, offset, length… with room for each lemma's first uses. */
  refs: Int32Array
  freeRef: number
  /** chapterIndex, count, where the lemma's next row is… No row is at 0. */
  rows: Int32Array
  freeRow: number
  /** Where the rows of the chapter being counted start. */
  chapterRow: number
  /** These four are by lemma id. */
  totals: Int32Array
  firstRefs: Int32Array
  firstRows: Int32Array
  lastRows: Int32Array
  /** By chapter index. */
  tokenCounts: number[]
}

/** The numbers in a ref, and in a row. */
export const WIDTH = 3

/** Makes room for every lemma to get a row in the chapter. */
function startChapter(tally: Tally) {
  tally.chapterRow = tally.freeRow
  const needed = tally.freeRow + tally.totals.length * WIDTH
  if (needed <= tally.rows.length) return
  const rows = new Int32Array(needed * 2)
  rows.set(tally.rows)
  tally.rows = rows
}

/** Counts a lemma's first use in a chapter. */
function addRow(tally: Tally, id: number, chapterIndex: number) {
  const { rows, lastRows, freeRow } = tally
  const last = lastRows[id]
  if (last > 0) rows[last + 2] = freeRow
  else {
    tally.firstRows[id] = freeRow
    tally.firstRefs[id] = tally.freeRef
    tally.freeRef += MAX_SENTENCE_REFS * WIDTH
  }
  rows[freeRow] = chapterIndex
  rows[freeRow + 1] = 1
  lastRows[id] = freeRow
  tally.freeRow = freeRow + WIDTH
}

function lemmaIdInPlace(
  around: Surroundings,
  token: number,
  position: number,
  chapter: ChapterRange,
) {
  const { runs, tokens } = around
  if (tokens.readings.has(token))
    return chooseRank(around, token, position, chapter)
  const offset = runs.offsets[position] + tokens.offsets[token]
  return isNamePart(runs.texts[chapter.index], offset)
    ? NAME
    : -tokens.lemmaIds[token]
}

/** Counts the words of a stretch of runs, and returns how many there were. */
function count(
  tally: Tally,
  around: Surroundings,
  chapter: ChapterRange,
  from: number,
  to: number,
) {
  const { totals, firstRefs, lastRows, refs, rows, chapterRow } = tally
  const { starts, lemmaIds, offsets, lengths } = around.tokens
  const { ids: runIds, offsets: runOffsets } = around.runs
  const mostRefs = MAX_SENTENCE_REFS
  let counted = 0

  for (let position = from; position < to; position++) {
    const runId = runIds[position]
    const end = starts[runId + 1]
    for (let token = starts[runId]; token < end; token++) {
      let id = lemmaIds[token]
      if (id <= 0) {
        if (id < 0) id = lemmaIdInPlace(around, token, position, chapter)
        if (id === NAME) continue
      }
      counted++

      const row = lastRows[id]
      if (row >= chapterRow) rows[row + 1]++
      else addRow(tally, id, chapter.index)

      const earlier = totals[id]++
      if (earlier >= mostRefs) continue
      const ref = firstRefs[id] + earlier * WIDTH
      refs[ref] = chapter.index
      refs[ref + 1] = runOffsets[position] + offsets[token]
      refs[ref + 2] = lengths[token]
    }
  }
  return counted
}

/** Walks the book once, and counts each word under its lemma. */
export async function tallyLemmas(
  runs: Runs,
  tokens: Tokens,
  dictionary: Dictionary,
  checkpoint: Checkpoint,
): Promise<Tally> {
  const idCount = dictionary.size + 1 + tokens.unrecognised.size
  const tally: Tally = {
    refs: new Int32Array(idCount * MAX_SENTENCE_REFS * WIDTH),
    freeRef: 0,
    rows: new Int32Array(0),
    freeRow: WIDTH,
    chapterRow: WIDTH,
    totals: new Int32Array(idCount),
    firstRefs: new Int32Array(idCount),
    firstRows: new Int32Array(idCount),
    lastRows: new Int32Array(idCount),
    tokenCounts: runs.texts.map(() => 0),
  }
  const cuesByRunId = new Array<null>(runs.distinct.length).fill(null)
  const around: Surroundings = { runs, tokens, dictionary, cuesByRunId }

  await inChapterSlices(
    runs.countByChapter,
    checkpoint,
    (chapter, from, to) => {
      if (from === chapter.first) startChapter(tally)
      tally.tokenCounts[chapter.index] += count(
        tally,
        around,
        chapter,
        from,
        to,
      )
    },
  )
  return tally
}
