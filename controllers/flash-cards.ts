import { dictionary } from '@/services/dictionary/bundled'
import type { DictionaryEntry } from '@/services/dictionary/entry'
import type { Sentence, Word } from '@/services/storage/records'
import { dictionaryExcerpt, type Excerpt } from '@/services/study/excerpt'
import { entryOf, type WordSource } from '@/services/study/word-states'

import { recallSentences, studySentences } from './sentences'
import { findBook } from './stores/shelf.store'

export type FlashCard = {
  entry: DictionaryEntry
  sentences: Sentence[]
  /** Shown when no sentence of the book is allowed. */
  dictionaryExample: Excerpt
  /** Whether reading on can bring the book's own sentences. */
  hasBook: boolean
}

const toCard = (
  entry: DictionaryEntry,
  sentences: Sentence[],
  bookId: string | undefined,
): FlashCard => ({
  entry,
  sentences,
  dictionaryExample: dictionaryExcerpt(entry, dictionary),
  hasBook: findBook(bookId) !== undefined,
})

export async function studyCard(source: WordSource, lemma: string) {
  const entry = dictionary.find(lemma)
  return (
    entry && toCard(entry, await studySentences(source, lemma), source.bookId)
  )
}

export const recallCard = async (word: Word) =>
  toCard(
    entryOf(word, dictionary),
    await recallSentences(word),
    word.sourceBookId,
  )
