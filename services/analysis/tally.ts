import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Checkpoint } from '@/services/pacing'

import { MAX_SENTENCE_REFS } from './book-lemma'
import { type ChapterRange, inChapterSlices } from './chapter-slices'
import { createReadingChooser } from './homographs'
import { isNamePart } from './name-parts'
import type { Runs } from './runs'
import { NAME, type Tokens } from './tokens'

/** The lemmas' lists share typed arrays, since Hermes is slow to grow small ones. */
export type Tally = {
  /** By lemma id. */
  totals: Int32Array
  /** chapterIndex, offset, length… with room for each lemma's first uses. */
  refs: Int32Array
  /** chapterIndex, count, where the lemma's next row is… No row is at 0. */
  rows: Int32Array
  /** By lemma id. */
  firstRows: Int32Array
  tokenCounts: number[]
}

/** The numbers in a ref, and in a row. */
export const WIDTH = 3

/** Walks the book once, and counts each word under its lemma. */
export async function tallyLemmas(
  runs: Runs,
  tokens: Tokens,
  dictionary: Dictionary,
  checkpoint: Checkpoint,
): Promise<Tally> {
  const chooseReading = createReadingChooser(runs, tokens, dictionary)
  const { lemmaIdCount } = tokens
  const tally: Tally = {
    totals: new Int32Array(lemmaIdCount),
    refs: new Int32Array(lemmaIdCount * MAX_SENTENCE_REFS * WIDTH),
    rows: new Int32Array(0),
    firstRows: new Int32Array(lemmaIdCount),
    tokenCounts: runs.texts.map(() => 0),
  }
  const lastRowById = new Int32Array(lemmaIdCount)
  let freeRow = WIDTH
  let chapterRow = freeRow

  /** Makes room for every lemma to get a row in the chapter. */
  function startChapter() {
    chapterRow = freeRow
    const needed = freeRow + lemmaIdCount * WIDTH
    if (needed <= tally.rows.length) return
    const rows = new Int32Array(needed * 2)
    rows.set(tally.rows)
    tally.rows = rows
  }

  function idInPlace(token: number, at: number, chapter: ChapterRange) {
    if (tokens.readings.has(token)) return chooseReading(token, at, chapter)
    const offset = runs.offsets[at] + tokens.offsets[token]
    return isNamePart(runs.texts[chapter.index], offset)
      ? NAME
      : -tokens.lemmaIds[token]
  }

  function count(chapter: ChapterRange, from: number, to: number) {
    if (from === chapter.first) startChapter()
    // Hermes keeps only a function's own variables in registers.
    const { totals, refs, rows, firstRows } = tally
    const { starts, lemmaIds } = tokens
    const { ids } = runs
    const lastRows = lastRowById
    const ownRows = chapterRow
    const mostRefs = MAX_SENTENCE_REFS
    let counted = 0

    for (let at = from; at < to; at++) {
      const run = ids[at]
      const end = starts[run + 1]
      for (let token = starts[run]; token < end; token++) {
        let id = lemmaIds[token]
        if (id <= 0) {
          if (id < 0) id = idInPlace(token, at, chapter)
          if (id === NAME) continue
        }
        counted++

        const row = lastRows[id]
        if (row >= ownRows) rows[row + 1]++
        else {
          if (row === 0) firstRows[id] = freeRow
          else rows[row + 2] = freeRow
          rows[freeRow] = chapter.index
          rows[freeRow + 1] = 1
          lastRows[id] = freeRow
          freeRow += WIDTH
        }

        const earlier = totals[id]++
        if (earlier >= mostRefs) continue
        const ref = (id * mostRefs + earlier) * WIDTH
        refs[ref] = chapter.index
        refs[ref + 1] = runs.offsets[at] + tokens.offsets[token]
        refs[ref + 2] = tokens.lengths[token]
      }
    }
    tally.tokenCounts[chapter.index] += counted
  }

  await inChapterSlices(runs.countByChapter, checkpoint, count)
  return tally
}
