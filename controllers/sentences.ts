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

/** The word's earliest allowed sentence in its own book, if that is on the shelf. */
export const shelvedSentences = async (word: Word) =>
  word.sourceBookId !== undefined && findBook(word.sourceBookId)
    ? fromBook(word.sourceBookId, word.lemma, {
        kind: 'recall',
        chapterIndex: word.sourceChapterIndex,
      })
    : []

export const readKeptSentence = (lemma: string) =>
  storage().database.get('kept-sentences', lemma, KeptSentenceSchema)

/** `readKeptSentence` for many words, with one read of the disk. */
export async function openKeptSentences(): Promise<typeof readKeptSentence> {
  const { database } = storage()
  const kept = await database.getAll('kept-sentences', KeptSentenceSchema)
  return async (lemma) => kept.get(lemma)
}

/** For review, word detail and export: one sentence, or none. */
export async function recallSentences(
  word: Word,
  readKept = readKeptSentence,
): Promise<Sentence[]> {
  const sentences = await shelvedSentences(word)
  if (sentences.length > 0) return sentences
  const kept = await readKept(word.lemma)
  // One from a book still on the shelf was left by a deletion that was cut off.
  return kept && !findBook(kept.bookId) ? [kept.sentence] : []
}
