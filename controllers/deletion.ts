import { createCheckpoint } from '@/services/pacing'
import {
  planCleanUp,
  runCleanUp,
  tryCleanUp,
} from '@/services/storage/clean-up'
import type { Database } from '@/services/storage/database'
import type { Word } from '@/services/storage/records'
import { asReset } from '@/services/study/word-states'

import { dropArrival } from './arrivals'
import { forgetContent } from './content'
import { loadRecords } from './launch'
import { readKeptSentence, shelvedSentences } from './sentences'
import { save } from './storage'
import { commitBook, findBook, showBook } from './stores/shelf.store'
import {
  findWord,
  showWords,
  vocabularyStore,
  wordChange,
} from './stores/vocabulary.store'

/** Only the book's mark keeps a name out of the reviews, and the mark goes with it. */
const namesTakenOutOfReview = (bookId: string) =>
  (findBook(bookId)?.names ?? []).flatMap((name) => {
    const word = findWord(name)
    return word?.sourceBookId === bookId && word.dueAt ? [asReset(word)] : []
  })

async function removeBook(database: Database, bookId: string) {
  const names = namesTakenOutOfReview(bookId)
  const task = { remove: 'book', bookId } as const
  await commitBook(database, bookId, undefined, [
    planCleanUp(task),
    ...dropArrival(bookId),
    ...names.map(wordChange),
  ])
  showWords(names)
  forgetContent(bookId)
  await tryCleanUp(database, task)
}

/** It is unused while the book exists, so it need not be part of the commit. */
async function keepSentence(database: Database, bookId: string, word: Word) {
  const [sentence] = await shelvedSentences(word)
  // With none allowed, the sentence from an earlier book stays.
  if (sentence || (await readKeptSentence(word.lemma))?.bookId === bookId)
    await database.put({
      store: 'kept-sentences',
      key: word.lemma,
      value: sentence && { bookId, sentence },
    })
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
        await keepSentence(database, bookId, word)
        await checkpoint(0)
      }
      await removeBook(database, bookId)
    }),

  deleteEverything: () =>
    save(async (database) => {
      const task = { remove: 'everything' } as const
      await database.commit([planCleanUp(task)])
      forgetContent()
      await runCleanUp(database, task)
      await loadRecords(database)
    }),
}
