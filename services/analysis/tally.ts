import type { BookLemma } from './book-lemma'

/** A BookLemma in the making. */
export type Tally = BookLemma & {
  /** Uses in the chapter being read. */
  inChapter: number
}

export const newTally = (lemma: string): Tally => ({
  lemma,
  countTotal: 0,
  inChapter: 0,
  countByChapter: [],
  sentenceRefs: [],
})

/** Files the counts of the tallies that a chapter used, and returns their sum. */
export function closeChapter(chapterIndex: number, used: Tally[]) {
  let tokenCount = 0
  for (let i = 0; i < used.length; i++) {
    const tally = used[i]
    tally.countByChapter.push(chapterIndex, tally.inChapter)
    tokenCount += tally.inChapter
    tally.inChapter = 0
  }
  return tokenCount
}

export const toBookLemma = (tally: Tally): BookLemma => ({
  lemma: tally.lemma,
  countTotal: tally.countTotal,
  countByChapter: tally.countByChapter,
  sentenceRefs: tally.sentenceRefs,
})
