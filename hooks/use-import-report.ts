import { useStore } from 'zustand'

import { importCopy } from '@/constants/copy/import'
import { movePiece } from '@/controllers/put-back'
import { shelfStore } from '@/controllers/stores/shelf.store'
import { isSameWork } from '@/services/import/same-work'
import type { Book } from '@/services/storage/records'
import { announce } from '@/utils/toast.helpers'

export function useImportReport(book: Book) {
  const namesake = useStore(shelfStore, ({ books }) =>
    books.find((other) => isSameWork(book, other)),
  )
  async function move(title: string) {
    const moved = await movePiece(title)
    if (!moved.ok)
      announce({
        title: importCopy.moveFailed,
        body: importCopy.moveFailures[moved.failure],
      })
  }
  return { namesake, move }
}
