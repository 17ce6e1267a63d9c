import { logError } from '@/services/error-log'
import type { BookFile } from '@/services/import/book-file'
import {
  contentOf,
  measuresOf,
  prepareBook,
} from '@/services/import/prepare-book'
import {
  Cancelled,
  type Checkpoint,
  createCheckpoint,
  stage,
} from '@/services/pacing'
import { writeBookContent } from '@/services/storage/book-content'
import { dropCleanUp, planCleanUp } from '@/services/storage/clean-up'
import type { Book } from '@/services/storage/records'

import { dropArrival, finishArrival, planArrival } from './arrivals'
import { forgetContent } from './content'
import { discardBook } from './deletion'
import { failureOf, save, storage } from './storage'
import {
  type ImportFailure,
  type ImportState,
  importStore,
} from './stores/import.store'
import {
  commitBook,
  findBook,
  shelfStore,
  showBook,
} from './stores/shelf.store'

const PREPARING_SHARE = 0.9

/** The import on screen. One that is no longer it stops at its next checkpoint. */
let running: object | undefined

function show(state: ImportState) {
  running = undefined
  importStore.setState(state, true)
}

const refused = (failure: ImportFailure): ImportState => ({
  phase: 'refused',
  failure,
})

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
    await database.commit([planCleanUp(orphan)])
    await database.disk.writeSource(book.id, bytes)
    await commitBook(database, book.id, book, [dropCleanUp(orphan)])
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
  if (!prepared.ok) return refused(prepared.failure)

  const { database, newId } = storage()
  const { text } = prepared.value
  await writeBookContent(
    database,
    draft.id,
    contentOf(prepared.value, newId),
    stage(checkpoint, PREPARING_SHARE, 1),
  )
  forgetContent(draft.id)
  await checkpoint(1)

  const book: Book = {
    ...draft,
    ...measuresOf(prepared.value),
    title: text.title,
    author: text.author,
    status: 'ready',
  }
  const saved = await save(() =>
    commitBook(database, book.id, book, planArrival(book.id)),
  )
  return saved.ok
    ? { phase: 'done', bookId: book.id, read: text, putBack: [] }
    : refused(saved.failure)
}

const afterError = (error: unknown): ImportState =>
  error instanceof Cancelled
    ? { phase: 'idle' }
    : refused(failureOf('import a book', error))

/** A book is kept only if its import is still on screen when the last write ends. */
async function run(
  book: Book,
  work: (checkpoint: Checkpoint) => Promise<ImportState>,
  afterCancel: (bookId: string) => Promise<unknown> = discardBook,
) {
  show({ phase: 'working', fileName: book.fileName, share: 0 })
  const own = (running = {})
  const checkpoint = createCheckpoint(
    (share) => running === own && importStore.setState({ share }),
    () => running !== own,
  )
  const result = await work(checkpoint).catch(afterError)
  if (running !== own) await afterCancel(book.id)
  else if (result.phase === 'done') {
    show(result)
    await finishArrival(book.id)
  } else {
    await discardBook(book.id)
    if (running === own) show(result)
  }
}

const readSource = (bookId: string) =>
  storage()
    .database.disk.readSource(bookId)
    .catch((error: unknown) => logError('read the copy for Retry', error))

const shelveAsFailed = (failed: Book) =>
  save((database) => {
    showBook(failed.id, failed)
    return commitBook(database, failed.id, failed, dropArrival(failed.id))
  })

export const importActions = {
  async start(file: BookFile) {
    const twin = shelfStore
      .getState()
      .books.find(({ fingerprint }) => fingerprint === file.fingerprint)
    if (twin?.status === 'ready')
      return show({ phase: 'duplicate', bookId: twin.id })

    const draft = draftBook(file)
    await run(draft, async (checkpoint) => {
      if (twin?.status === 'failed') await discardBook(twin.id)
      const shelved = await shelveDraft(draft, file.bytes)
      return shelved.ok
        ? finishBook(draft, file.bytes, checkpoint)
        : refused(shelved.failure)
    })
  },

  async retry(bookId: string) {
    const failed = findBook(bookId)
    if (failed?.status !== 'failed') return
    showBook(bookId, { ...failed, status: 'parsing' })
    await run(
      failed,
      async (checkpoint) => {
        const bytes = await readSource(bookId)
        return bytes
          ? finishBook(failed, bytes, checkpoint)
          : refused('cannot-open')
      },
      () => shelveAsFailed(failed),
    )
  },

  refuse: (failure: ImportFailure) => show(refused(failure)),

  /** Cancels a running import, which then leaves nothing behind. */
  close: () => show({ phase: 'idle' }),
}
