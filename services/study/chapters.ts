import {
  type BookLemma,
  countInChapter,
  type LemmaTotal,
} from '@/services/analysis/book-lemma'
import type { BookContent } from '@/services/storage/book-content'
import type { Book } from '@/services/storage/records'

import { isKeyWord, percentOf, type Reader, standingOf } from './coverage'

/** One chapter's counts, or the whole book's when no chapter is given. */
export function countsIn(
  lemmas: BookLemma[],
  chapterIndex: number | undefined,
): LemmaTotal[] {
  if (chapterIndex === undefined) return lemmas
  const counts: LemmaTotal[] = []
  lemmas.forEach((record) => {
    const countTotal = countInChapter(record, chapterIndex)
    if (countTotal > 0) counts.push({ lemma: record.lemma, countTotal })
  })
  return counts
}

export type ChapterCoverage = {
  index: number
  title: string
  percent: number
  unknownWords: number
  unknownExpressions: number
}

/** Every chapter in one pass, which reads only the lemmas that are not known. */
export function measureChapters(
  { chapters, lemmas, expressions }: BookContent,
  reader: Reader,
): ChapterCoverage[] {
  const sums = chapters.map(({ tokenCount }) => ({
    total: tokenCount,
    known: tokenCount,
    unknownWords: 0,
    unknownExpressions: 0,
  }))
  lemmas.forEach(({ lemma, countByChapter }) => {
    const standing = standingOf(lemma, reader)
    if (standing === 'known') return
    const studiable = isKeyWord(standing)
    for (let i = 0; i < countByChapter.length; i += 2) {
      const sum = sums[countByChapter[i]]
      sum.known -= countByChapter[i + 1]
      if (standing === 'name') sum.total -= countByChapter[i + 1]
      if (studiable) sum.unknownWords++
    }
  })
  expressions.forEach(({ lemma, countByChapter }) => {
    if (!isKeyWord(standingOf(lemma, reader))) return
    for (let i = 0; i < countByChapter.length; i += 2)
      sums[countByChapter[i]].unknownExpressions++
  })
  return chapters.map(({ index, title }) => {
    const { known, total, ...unknown } = sums[index]
    return { index, title, percent: percentOf(known, total), ...unknown }
  })
}

/** Undefined in the last chapter. */
export const nextChapterIndex = ({
  currentChapterIndex,
  chapterCount,
}: Book) =>
  currentChapterIndex + 1 < chapterCount ? currentChapterIndex + 1 : undefined

/** Past the next chapter, a preview can give the story away. */
export const risksSpoilers = (book: Book, chapterIndex: number) =>
  chapterIndex > book.currentChapterIndex + 1

/** The current chapter, until the reader has prepared it or a later one. */
export function chapterToPrepare(book: Book) {
  const { currentChapterIndex, preparedChapterIndex = -1 } = book
  return preparedChapterIndex < currentChapterIndex
    ? currentChapterIndex
    : (nextChapterIndex(book) ?? currentChapterIndex)
}

/** The current chapter or the next. Any other is a look back or ahead, and moves nothing. */
export const isAtHand = (book: Book, chapterIndex: number) =>
  chapterIndex >= book.currentChapterIndex && !risksSpoilers(book, chapterIndex)
