import type { LemmaTotal } from '@/services/analysis/book-lemma'
import {
  type BookContent,
  readBookContent,
  readLemmaTotals,
} from '@/services/storage/book-content'

import { storage } from './storage'

/** Reviews move between a few books; more would only hold memory. */
const BOOKS_KEPT_OPEN = 4

/** Null stands for content that is damaged or cannot be read. */
type Loading<Value> = Promise<Value | null>

const totals = new Map<string, Loading<LemmaTotal[]>>()
const contents = new Map<string, Loading<BookContent>>()

const orNull = <Value>(reading: Promise<Value | undefined>) =>
  reading.then(
    (value) => value ?? null,
    () => null,
  )

export function loadTotals(bookId: string) {
  const loading =
    totals.get(bookId) ?? orNull(readLemmaTotals(storage().database, bookId))
  totals.set(bookId, loading)
  return loading
}

export function loadContent(bookId: string) {
  const loading =
    contents.get(bookId) ?? orNull(readBookContent(storage().database, bookId))
  contents.delete(bookId)
  contents.set(bookId, loading)
  const [leastRecent] = contents.keys()
  if (contents.size > BOOKS_KEPT_OPEN) contents.delete(leastRecent)
  return loading
}

/** With no id, forgets every book. */
export function forgetContent(bookId?: string) {
  for (const cache of [totals, contents]) {
    if (bookId === undefined) cache.clear()
    else cache.delete(bookId)
  }
}
