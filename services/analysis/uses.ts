import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Checkpoint } from '@/services/pacing'

import { type ChapterRange, inChapterSlices } from './chapter-slices'
import { createReadingChooser } from './homographs'
import type { Runs } from './runs'
import { NAME, type Tokens } from './tokens'

/** Every word that counts, as columns in book order. */
export type Uses = {
  lemmaIds: Int32Array
  /** Where the word stands in its chapter. */
  offsets: Int32Array
  lengths: Uint8ClampedArray
  countByLemmaId: Int32Array
  countByChapter: number[]
}

export async function listUses(
  runs: Runs,
  tokens: Tokens,
  dictionary: Dictionary,
  checkpoint: Checkpoint,
): Promise<Uses> {
  const chooseReading = createReadingChooser(runs, tokens, dictionary)
  const uses = {
    lemmaIds: new Int32Array(runs.mostWords),
    offsets: new Int32Array(runs.mostWords),
    lengths: new Uint8ClampedArray(runs.mostWords),
    countByLemmaId: new Int32Array(tokens.lemmaIdCount),
    countByChapter: runs.texts.map(() => 0),
  }
  let count = 0

  function list(chapter: ChapterRange, from: number, to: number) {
    const { lemmaIds, offsets, lengths, countByLemmaId } = uses
    const { ids, offsets: runOffsets } = runs
    const {
      starts,
      lemmaIds: ownIds,
      offsets: ownOffsets,
      lengths: ownLengths,
    } = tokens
    let use = count
    for (let at = from; at < to; at++) {
      const id = ids[at]
      for (let token = starts[id], end = starts[id + 1]; token < end; token++) {
        let lemmaId = ownIds[token]
        if (lemmaId <= 0) {
          if (lemmaId === NAME) continue
          lemmaId = chooseReading(token, at, chapter)
        }
        countByLemmaId[lemmaId]++
        lemmaIds[use] = lemmaId
        offsets[use] = runOffsets[at] + ownOffsets[token]
        lengths[use++] = ownLengths[token]
      }
    }
    uses.countByChapter[chapter.index] += use - count
    count = use
  }

  await inChapterSlices(runs.countByChapter, checkpoint, list)
  return uses
}
