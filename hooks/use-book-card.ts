import { useCallback, useMemo } from 'react'

import { bookCopy } from '@/constants/copy/book'
import { libraryCopy } from '@/constants/copy/library'
import { ROUTES } from '@/constants/routes'
import { loadTotals } from '@/controllers/content'
import { importActions } from '@/controllers/import'
import type { Book } from '@/services/storage/records'
import { measureCoverage } from '@/services/study/coverage'
import { goTo } from '@/utils/navigation.helpers'

import { previewShortcuts } from './chapter-actions'
import { useLoaded } from './use-loaded'
import { useRebuildPercent } from './use-open-book'
import { useReader } from './use-reader'

export function useBookCard(book: Book, onDelete: () => void) {
  const { id } = book
  const ready = book.status === 'ready'
  const { reader, target } = useReader(book)
  const totals = useLoaded(
    useCallback(async () => (ready ? loadTotals(id) : undefined), [id, ready]),
  )
  const coverage = useMemo(
    () => (totals ? measureCoverage(totals, reader, target) : undefined),
    [totals, reader, target],
  )

  const status = totals === null ? ('damaged' as const) : book.status
  const remove = { label: bookCopy.deleteBook, onPress: onDelete }
  const retry = {
    label: libraryCopy.retry,
    onPress() {
      void importActions.retry(id)
      goTo(ROUTES.import)
    },
  }
  const shortcuts = {
    ready: previewShortcuts(book),
    parsing: [],
    failed: [remove, retry],
    damaged: [remove],
  }[status]
  const rebuildPercent = useRebuildPercent(id)
  return {
    status,
    coverage,
    rebuildPercent,
    shortcuts,
    onOpen: () => goTo(ROUTES.book(id)),
  }
}
