import { planCleanUp, tryCleanUp } from '@/services/storage/clean-up'
import type { Change } from '@/services/storage/database'
import {
  type Arrival,
  ArrivalSchema,
  type Word,
} from '@/services/storage/records'

import { loadContent } from './content'
import { save, storage } from './storage'
import { findBook, shelfStore } from './stores/shelf.store'
import {
  showWords,
  vocabularyStore,
  wordChange,
} from './stores/vocabulary.store'

const sourceOf = (bookId: string) => ({ remove: 'source', bookId }) as const

const arrivalChange = (bookId: string, value?: Arrival): Change => ({
  store: 'arrivals',
  key: bookId,
  value,
})

/** Committed with a book's 'ready' record, so that what follows an import survives a cut. */
export const planArrival = (bookId: string) => [
  planCleanUp(sourceOf(bookId)),
  arrivalChange(bookId, {}),
]

export const dropArrival = (bookId: string) =>
  planArrival(bookId).map((change) => ({ ...change, value: undefined }))

function wordsWithNoBook({ addedBefore }: Arrival) {
  const shelved = new Set(shelfStore.getState().books.map(({ id }) => id))
  return [...vocabularyStore.getState().words.values()].filter(
    ({ sourceBookId = '', addedAt }) =>
      !shelved.has(sourceBookId) && !(addedBefore && addedAt >= addedBefore),
  )
}

/** A word whose book is gone joins this one if it is in it, with no chapter carried over. */
async function takeInWords(bookId: string, arrival: Arrival) {
  const content =
    wordsWithNoBook(arrival).length > 0 ? await loadContent(bookId) : undefined
  if (content === null) return
  await save(async (database) => {
    const book = findBook(bookId)
    const isInBook = ({ lemma }: Word) =>
      book && content?.findLemma(lemma) && !book.names.includes(lemma)
    const joined = wordsWithNoBook(arrival)
      .filter(isInBook)
      .map(({ sourceChapterIndex: _, ...word }) => ({
        ...word,
        sourceBookId: bookId,
      }))
    await database.commit([...joined.map(wordChange), arrivalChange(bookId)])
    showWords(joined)
  })
}

/** Follows an import that can no longer be cancelled. */
export async function finishArrival(bookId: string) {
  await takeInWords(bookId, {})
  await save((database) => tryCleanUp(database, sourceOf(bookId)))
}

/** Finishes those that a cut or a migration left, the earliest import first. */
export async function finishArrivals() {
  const arrivals = await storage().database.getAll('arrivals', ArrivalSchema)
  for (const { id } of [...shelfStore.getState().books].reverse()) {
    const arrival = arrivals.get(id)
    if (arrival) await takeInWords(id, arrival)
  }
}
