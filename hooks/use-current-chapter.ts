import { shelfActions } from '@/controllers/stores/shelf.store'
import { goBack } from '@/utils/navigation.helpers'
import { reported } from '@/utils/toast.helpers'

import { useOpenBook } from './use-open-book'

export function useCurrentChapter() {
  const { book, content } = useOpenBook()
  return {
    book,
    chapters: content.chapters,
    async choose(index: number) {
      const saved = await reported(
        shelfActions.setCurrentChapter(book.id, index),
      )
      if (saved.ok) goBack()
    },
  }
}
