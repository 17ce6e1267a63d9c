import {
  type CardSense,
  familiarMeaning,
  orderSenses,
  type PlainWord,
} from '@/services/card/card-senses'
import {
  type CardSentence,
  readBookSentence,
  readExample,
} from '@/services/card/card-sentence'
import { dictionary } from '@/services/dictionary/bundled'
import type { DictionaryEntry } from '@/services/dictionary/entry'
import type { Sentence, Word } from '@/services/storage/records'
import { entryOf, type WordSource } from '@/services/study/word-states'

import { loadContent } from './content'
import { chapterSentences, recallSentences, studySentences } from './sentences'
import { findBook } from './stores/shelf.store'
import { studyActions } from './study'

/** Sentences of the book, with the senses in the order that they call for. */
type CardPage = {
  sentences: (Sentence & CardSentence)[]
  senses: CardSense[]
}

export type FlashCard = CardPage & {
  entry: DictionaryEntry
  familiar?: PlainWord
  dictionaryExample: CardSentence
  /** Set while the book is on the shelf, so that reading on can bring its sentences. */
  bookId?: string
  /** The prepared chapter's own sentences, when the earliest are all from others. */
  inChapter?: CardPage
}

/** Null once the book has left the shelf. */
export const shelvedContent = async (bookId: string | undefined) =>
  bookId !== undefined && findBook(bookId) ? loadContent(bookId) : null

async function toPage(
  entry: DictionaryEntry,
  shown: Sentence[],
  bookId: string | undefined,
): Promise<CardPage> {
  const names = (await shelvedContent(bookId))?.names
  const sentences = shown.map((own) =>
    readBookSentence(own, entry, dictionary, names),
  )
  const meanings = sentences.map(({ meaning }) => meaning)
  return { sentences, senses: orderSenses(entry, meanings) }
}

const toCard = async (
  entry: DictionaryEntry,
  sentences: Sentence[],
  bookId: string | undefined,
): Promise<FlashCard> => ({
  ...(await toPage(entry, sentences, bookId)),
  entry,
  familiar: familiarMeaning(entry, dictionary),
  dictionaryExample: readExample(entry, dictionary),
  bookId: findBook(bookId)?.id,
})

export async function studyCard(source: WordSource, lemma: string) {
  const entry = dictionary.find(lemma)
  if (!entry) return undefined
  const earliest = await studySentences(source, lemma)
  const card = await toCard(entry, earliest, source.bookId)
  if (earliest.some((own) => own.chapterIndex === source.chapterIndex))
    return card
  const own = await chapterSentences(source, lemma)
  return own.length === 0
    ? card
    : { ...card, inChapter: await toPage(entry, own, source.bookId) }
}

export const recallCard = async (word: Word) =>
  toCard(
    entryOf(word, dictionary),
    await recallSentences(word),
    word.sourceBookId,
  )

/** As in a list. A word met only in the dictionary's example belongs to no book. */
export async function pickFromCard(
  { bookId }: FlashCard,
  entry: DictionaryEntry,
  picked: boolean,
) {
  const isInBook = (await shelvedContent(bookId))?.findLemma(entry.lemma)
  return studyActions.sort(
    entry,
    picked ? 'new' : undefined,
    isInBook ? { bookId } : {},
  )
}
