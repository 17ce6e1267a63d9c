import { useLocalSearchParams } from 'expo-router'
import { createContext, use, useCallback, useMemo } from 'react'
import { useStore } from 'zustand'

import { loadContent } from '@/controllers/content'
import { rebuildStore } from '@/controllers/rebuild'
import { shelfStore } from '@/controllers/stores/shelf.store'
import type { BookContent } from '@/services/storage/book-content'
import type { Book } from '@/services/storage/records'

import { useLoaded } from './use-loaded'

type OpenBook = { book: Book; content: BookContent }

export const OpenBookContext = createContext<OpenBook | undefined>(undefined)

export const useShelvedBook = (bookId: string | undefined) =>
  useStore(shelfStore, ({ books }) => books.find(({ id }) => id === bookId))

/** Undefined unless the book's words are being counted again. */
export const useRebuildPercent = (bookId = '') =>
  useStore(
    rebuildStore,
    ({ [bookId]: share }) => share && Math.floor(share * 100),
  )

/** Loads the route's book, once for all of its screens. */
export function useBookLoader() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const book = useShelvedBook(id)
  const ready = book?.status === 'ready'
  const loaded = useLoaded(
    useCallback(
      async () => (ready ? { id, content: await loadContent(id) } : undefined),
      [id, ready],
    ),
  )
  return useMemo((): OpenBook | 'missing' | 'loading' | 'damaged' => {
    if (book?.status !== 'ready') return 'missing'
    if (loaded?.id !== book.id) return 'loading'
    return loaded.content ? { book, content: loaded.content } : 'damaged'
  }, [book, loaded])
}

export function useOpenBook() {
  const open = use(OpenBookContext)
  if (!open) throw new Error('This screen belongs under app/book/[id]')
  return open
}
