import { createCheckpoint } from '@/services/pacing'
import {
  planCleanUp,
  runCleanUp,
  tryCleanUp,
} from '@/services/storage/clean-up'
import type { Database } from '@/services/storage/database'

import { forgetContent } from './content'
import { loadRecords } from './launch'
import { recallSentences } from './sentences'
import { save } from './storage'
import { commitBook, findBook, showBook } from './stores/shelf.store'
import { vocabularyStore } from './stores/vocabulary.store'

async function removeBook(database: Database, bookId: string) {
  const task = { remove: 'book', bookId } as const
  await commitBook(database, bookId, undefined, [planCleanUp(task)])
  forgetContent(bookId)
  await tryCleanUp(database, task)
}

/** Drops an import that did not finish. */
export const discardBook = (bookId: string) =>
  save(async (database) => {
    const book = findBook(bookId)
    if (book) showBook(bookId, { ...book, status: 'failed' })
    // Its files go first: on a full disk, that makes room for the commit.
    await database.disk.removeBook(bookId)
    await removeBook(database, bookId)
  })

export const deletionActions = {
  /** Its words stay, each with the one sentence that is allowed now. */
  deleteBook: (bookId: string) =>
    save(async (database) => {
      const checkpoint = createCheckpoint()
      for (const word of vocabularyStore.getState().words.values()) {
        if (word.sourceBookId !== bookId) continue
        const [sentence] = await recallSentences(word)
        // Unused while the book exists, so these need not be part of the commit.
        await database.put({
          store: 'kept-sentences',
          key: word.lemma,
          value: sentence && { bookId, sentence },
        })
        await checkpoint(0)
      }
      await removeBook(database, bookId)
    }),

  deleteEverything: () =>
    save(async (database) => {
      const task = { remove: 'everything' } as const
      await database.commit([planCleanUp(task)])
      await runCleanUp(database, task)
      await loadRecords(database)
    }),
}
