import { bookCopy } from '@/constants/copy/book'
import { deletionActions } from '@/controllers/deletion'
import type { Book } from '@/services/storage/records'
import { reported } from '@/utils/toast.helpers'

import { useConfirmation } from './use-confirmation'

/** `leave` closes a screen that cannot outlive the book. */
export function useBookDeletion(leave?: () => void) {
  const { question, ask } = useConfirmation()
  const askToDelete = ({ id, title }: Book) =>
    ask({
      ...bookCopy.deleteWarning(title),
      destructive: true,
      onConfirm() {
        leave?.()
        void reported(deletionActions.deleteBook(id))
      },
    })
  return { question, askToDelete }
}
