import { useMemo, useState } from 'react'

import { shelfStore } from '@/controllers/stores/shelf.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { inOrderAdded } from '@/services/study/word-states'

import { useFocusedStore } from './use-focused-store'

/** All words, oldest first, or those added from one book. */
export function useWordsByBook() {
  const vocabulary = useFocusedStore(vocabularyStore)
  const books = useFocusedStore(shelfStore).books.filter(
    ({ status }) => status === 'ready',
  )
  const [chosenId, setBookId] = useState<string>()
  // The chosen book may have been deleted since.
  const bookId = books.find(({ id }) => id === chosenId)?.id

  const all = useMemo(() => inOrderAdded(vocabulary.words), [vocabulary])
  const words = useMemo(
    () => (bookId ? all.filter((word) => word.sourceBookId === bookId) : all),
    [all, bookId],
  )
  return { books, bookId, setBookId, words, hasWords: all.length > 0 }
}
