import { createStore } from 'zustand'

import { forgetContent } from '@/controllers/content'
import { discardBook } from '@/controllers/deletion'
import { save, storage } from '@/controllers/storage'
import type { ReadFailure } from '@/services/formats/book-text'
import type { BookFile } from '@/services/import/book-file'
import { listChapters, prepareBook } from '@/services/import/prepare-book'
import {
  Cancelled,
  type Checkpoint,
  createCheckpoint,
  stage,
} from '@/services/pacing'
import { writeBookContent } from '@/services/storage/book-content'
import {
  dropCleanUp,
  planCleanUp,
  tryCleanUp,
} from '@/services/storage/clean-up'
import type { Book } from '@/services/storage/records'

import { commitBook, findBook, shelfStore, showBook } from './shelf.store'

export type ImportFailure = ReadFailure | 'cannot-open' | 'write-failed'

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'working'; fileName: string; share: number }
  | { phase: 'refused'; failure: ImportFailure }
  | { phase: 'done' | 'duplicate'; bookId: string }

const PREPARING_SHARE = 0.9

export const importStore = createStore<ImportState>(() => ({ phase: 'idle' }))

/** The import on screen. One that is no longer it stops at its next checkpoint. */
let running: object | undefined

function show(state: ImportState) {
  running = undefined
  importStore.setState(state, true)
}

const draftBook = (file: BookFile): Book => ({
  id: storage().newId(),
  title: file.name,
  format: /\.epub$/i.test(file.name)
    ? 'epub'
    : /\.pdf$/i.test(file.name)
      ? 'pdf'
      : 'txt',
  importedAt: new Date().toISOString(),
  status: 'parsing',
  totalTokens: 0,
  currentChapterIndex: 0,
  fileName: file.name,
  fingerprint: file.fingerprint,
  chapterCount: 0,
  division: 'chapters',
  leftOut: [],
  names: [],
})

/** The record appears only once the copy that Retry needs is whole. */
const shelveDraft = (book: Book, bytes: Uint8Array) =>
  save(async (database) => {
    const orphan = { remove: 'book', bookId: book.id } as const
    try {
      await database.commit([planCleanUp(orphan)])
      await database.disk.writeSource(book.id, bytes)
      await commitBook(database, book.id, book, [dropCleanUp(orphan)])
    } catch (error) {
      await tryCleanUp(database, orphan)
      throw error
    }
  })

/** Content first and the 'ready' record last, so that a cut leaves a failed import. */
async function finishBook(
  draft: Book,
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<ImportState> {
  const prepared = await prepareBook(
    bytes,
    draft.fileName,
    stage(checkpoint, 0, PREPARING_SHARE),
  )
  if (!prepared.ok) return { phase: 'refused', failure: prepared.failure }

  const { database, newId } = storage()
  const {
    text: { chapters, ...about },
    analysis: { lemmas, totalTokens },
  } = prepared.value
  const content = {
    chapters: listChapters(prepared.value, newId),
    texts: chapters.map(({ text }) => text),
    lemmas,
  }
  await writeBookContent(
    database,
    draft.id,
    content,
    stage(checkpoint, PREPARING_SHARE, 1),
  )
  forgetContent(draft.id)

  const book: Book = {
    ...draft,
    ...about,
    status: 'ready',
    totalTokens,
    chapterCount: chapters.length,
  }
  const source = { remove: 'source', bookId: book.id } as const
  const saved = await save(async () => {
    await commitBook(database, book.id, book, [planCleanUp(source)])
    await tryCleanUp(database, source)
  })
  return saved.ok
    ? { phase: 'done', bookId: book.id }
    : { phase: 'refused', failure: saved.failure }
}

async function run(
  fileName: string,
  work: (checkpoint: Checkpoint) => Promise<ImportState>,
) {
  show({ phase: 'working', fileName, share: 0 })
  const own = (running = {})
  const checkpoint = createCheckpoint(
    (share) => running === own && importStore.setState({ share }),
    () => running !== own,
  )
  const result = await work(checkpoint)
  if (running === own) show(result)
}

const afterError = (error: unknown): ImportState =>
  error instanceof Cancelled
    ? { phase: 'idle' }
    : { phase: 'refused', failure: 'write-failed' }

export const importActions = {
  async start(file: BookFile) {
    const twin = shelfStore
      .getState()
      .books.find(({ fingerprint }) => fingerprint === file.fingerprint)
    if (twin?.status === 'ready')
      return show({ phase: 'duplicate', bookId: twin.id })

    await run(file.name, async (checkpoint) => {
      if (twin?.status === 'failed') await discardBook(twin.id)
      const draft = draftBook(file)
      const shelved = await shelveDraft(draft, file.bytes)
      if (!shelved.ok) return { phase: 'refused', failure: shelved.failure }
      const result = await finishBook(draft, file.bytes, checkpoint).catch(
        afterError,
      )
      if (result.phase !== 'done') await discardBook(draft.id)
      return result
    })
  },

  async retry(bookId: string) {
    const failed = findBook(bookId)
    if (failed?.status !== 'failed') return
    showBook(bookId, { ...failed, status: 'parsing' })
    await run(failed.fileName, async (checkpoint) => {
      const bytes = await storage()
        .database.disk.readSource(bookId)
        .catch(() => undefined)
      const result: ImportState = bytes
        ? await finishBook(failed, bytes, checkpoint).catch(afterError)
        : { phase: 'refused', failure: 'cannot-open' }
      if (result.phase === 'idle') showBook(bookId, failed)
      else if (result.phase !== 'done') await discardBook(bookId)
      return result
    })
  },

  refuse: (failure: ImportFailure) => show({ phase: 'refused', failure }),

  /** Cancels a running import, which then leaves nothing behind. */
  close: () => show({ phase: 'idle' }),
}
