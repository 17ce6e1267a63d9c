import {
  KeptSentenceSchema,
  type Sentence,
  type Word,
} from '@/services/storage/records'
import { allowedSentences, type Occasion } from '@/services/study/spoiler-rule'
import type { WordSource } from '@/services/study/word-states'

import { loadContent } from './content'
import { storage } from './storage'
import { findBook } from './stores/shelf.store'

async function fromBook(bookId: string, lemma: string, occasion: Occasion) {
  const content = await loadContent(bookId)
  const book = findBook(bookId)
  return book && content
    ? allowedSentences(content, lemma, book.currentChapterIndex, occasion)
    : []
}

/** For a preview or a study card. */
export const studySentences = (
  { bookId, chapterIndex }: WordSource,
  lemma: string,
) => fromBook(bookId, lemma, { kind: 'study', chapterIndex })

/** The prepared chapter's own sentences. The whole book's study has none. */
export const chapterSentences = async (
  { bookId, chapterIndex }: WordSource,
  lemma: string,
) =>
  chapterIndex === undefined
    ? []
    : fromBook(bookId, lemma, { kind: 'this-chapter', chapterIndex })

/** For review, word detail and export: one sentence, or none. */
export async function recallSentences({
  lemma,
  sourceBookId,
  sourceChapterIndex,
}: Word): Promise<Sentence[]> {
  if (sourceBookId === undefined) return []
  if (findBook(sourceBookId))
    return fromBook(sourceBookId, lemma, {
      kind: 'recall',
      chapterIndex: sourceChapterIndex,
    })
  const kept = await storage().database.get(
    'kept-sentences',
    lemma,
    KeptSentenceSchema,
  )
  return kept?.bookId === sourceBookId ? [kept.sentence] : []
}
