import type { LemmaTotal } from '@/services/analysis/book-lemma'
import { logError } from '@/services/error-log'
import { Cancelled } from '@/services/pacing'
import { readIndex, readLemmaTotals } from '@/services/storage/analysis-cache'
import {
  type BookContent,
  chapterReader,
  readChapterList,
  toBookContent,
} from '@/services/storage/book-content'

import { hurryRebuild, rebuild, stopRebuild } from './rebuild'
import { storage } from './storage'

/** Reviews move between a few books; more would only hold memory. */
const BOOKS_KEPT_OPEN = 4

/** Null stands for content that is damaged or cannot be read. */
type Loading<Value> = Promise<Value | null>

const totals = new Map<string, Loading<LemmaTotal[]>>()
const contents = new Map<string, Loading<BookContent>>()

async function orNull<Value>(reading: Promise<Value | undefined>) {
  try {
    return (await reading) ?? null
  } catch (error) {
    if (!(error instanceof Cancelled)) logError('open a book', error)
    return null
  }
}

async function readContent(bookId: string, isAwaited: boolean) {
  const { database } = storage()
  const index = await readIndex(database, bookId)
  if (!index) {
    const rebuilt = rebuild(bookId)
    if (isAwaited) hurryRebuild(bookId)
    return rebuilt
  }
  const chapters = await readChapterList(database, bookId)
  return (
    chapters && toBookContent(chapters, index, chapterReader(database, bookId))
  )
}

function openContent(bookId: string, isAwaited: boolean) {
  if (isAwaited) hurryRebuild(bookId)
  const loading = contents.get(bookId) ?? orNull(readContent(bookId, isAwaited))
  contents.delete(bookId)
  contents.set(bookId, loading)
  const [leastRecent] = contents.keys()
  if (contents.size > BOOKS_KEPT_OPEN) contents.delete(leastRecent)
  return loading
}

/** Counts the book again first, if its index is stale or damaged. */
export const loadContent = (bookId: string) => openContent(bookId, true)

const readTotals = async (bookId: string) =>
  (await readLemmaTotals(storage().database, bookId)) ??
  (await openContent(bookId, false))?.lemmas.map(({ lemma, countTotal }) => ({
    lemma,
    countTotal,
  }))

export function loadTotals(bookId: string) {
  const loading = totals.get(bookId) ?? orNull(readTotals(bookId))
  totals.set(bookId, loading)
  return loading
}

/** With no id, forgets every book. */
export function forgetContent(bookId?: string) {
  stopRebuild(bookId)
  for (const cache of [totals, contents]) {
    if (bookId === undefined) cache.clear()
    else cache.delete(bookId)
  }
}
