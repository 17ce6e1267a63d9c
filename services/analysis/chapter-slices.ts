import { type Checkpoint, inSlices } from '@/services/pacing'

/** A chapter's stretch of a column that runs through the whole book. */
export type ChapterRange = { index: number; first: number; end: number }

const ITEMS_PER_STEP = 25_000

/** `inSlices` over a book's items, where no slice crosses into another chapter. */
export async function inChapterSlices(
  countByChapter: number[],
  checkpoint: Checkpoint,
  work: (chapter: ChapterRange, from: number, to: number) => void,
) {
  const total = countByChapter.reduce((sum, count) => sum + count, 0)
  let chapter = { index: -1, first: 0, end: 0 }
  await inSlices(total, ITEMS_PER_STEP, checkpoint, (from, to) => {
    for (let start = from; start < to; start = Math.min(chapter.end, to)) {
      while (chapter.end <= start) {
        const { index, end } = chapter
        chapter = {
          index: index + 1,
          first: end,
          end: end + countByChapter[index + 1],
        }
      }
      work(chapter, start, Math.min(chapter.end, to))
    }
  })
}
