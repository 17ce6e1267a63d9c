import { formatsCopy } from '@/constants/copy/formats'
import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import type { Chapter } from '@/services/formats/structure/chapters'
import { sum } from '@/services/formats/structure/measure'
import { countWords } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const PART_WORDS = 5_000

/** Cuts even parts of about 5,000 words, each ending with a paragraph. */
export async function cutIntoParts(
  blocks: Block[],
  checkpoint: Checkpoint,
): Promise<Chapter[]> {
  const counts: number[] = []
  await inSteps(blocks, checkpoint, ({ text }) => counts.push(countWords(text)))
  const total = sum(counts)
  const partWords = total / Math.max(1, Math.round(total / PART_WORDS))
  const percent = (words: number) => Math.round((words * 100) / total)

  const parts: Chapter[] = []
  let start = 0
  let before = 0
  let words = 0
  counts.forEach((count, i) => {
    words += count
    const isFull = words + counts[i + 1] / 2 >= partWords * (parts.length + 1)
    if (!isFull && i < counts.length - 1) return
    const number = parts.length + 1
    const [from = 0, to = from] = [blocks[start].page, blocks[i].page]
    const title = from
      ? formatsCopy.partByPages(number, from, to)
      : formatsCopy.partByPercent(number, percent(before), percent(words))
    parts.push({ title, blocks: blocks.slice(start, i + 1) })
    start = i + 1
    before = words
  })
  return parts
}
