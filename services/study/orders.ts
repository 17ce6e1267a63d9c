import type { BookLemma } from '@/services/analysis/book-lemma'
import type { KeyWordOrder } from '@/services/storage/records'

/** Longer than any chapter, so that a chapter and an offset make one number. */
const CHAPTER_SPAN = 2 ** 32

const SORT_KEYS = {
  appearance: ({ sentenceRefs: [chapterIndex, offset] }: BookLemma) =>
    chapterIndex * CHAPTER_SPAN + offset,
  'book-count': ({ countTotal }: BookLemma) => -countTotal,
}

/**
 * Reorders a list that is in study order, which still settles ties. `recordOf`
 * gives the chapter's own record for its order of appearance, and else the book's.
 */
export function inOrder<Item extends { lemma: string }>(
  items: Item[],
  order: KeyWordOrder,
  recordOf: (lemma: string) => BookLemma | undefined,
) {
  if (order === 'count') return items
  return items
    .map((item, place) => {
      const record = recordOf(item.lemma)
      const key = record ? SORT_KEYS[order](record) : Infinity
      return { item, place, key }
    })
    .sort((a, b) => a.key - b.key || a.place - b.place)
    .map(({ item }) => item)
}
