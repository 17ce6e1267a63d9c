import {
  contentOf,
  measuresOf,
  type PreparedBook,
  prepareWithPieces,
} from '@/services/import/prepare-book'
import { fail, type Outcome, succeed } from '@/services/outcome'
import { Cancelled, type Checkpoint, createCheckpoint } from '@/services/pacing'
import { writeBookContent } from '@/services/storage/book-content'
import {
  dropCleanUp,
  planCleanUp,
  tryCleanUp,
} from '@/services/storage/clean-up'

import { dropArrival, finishArrival, planArrival } from './arrivals'
import { forgetContent } from './content'
import { failureOf, save, storage } from './storage'
import { type ImportFailure, importStore } from './stores/import.store'
import { commitBook, findBook, showBook } from './stores/shelf.store'

const removalOf = (bookId: string) => ({ remove: 'book', bookId }) as const

/**
 * Stores the new text as another book and swaps the records in one commit, so that a
 * cut or a full disk leaves one whole book. `onSwap` runs while the shelf has both.
 */
async function replaceBook(
  oldId: string,
  prepared: PreparedBook,
  putBack: string[],
  checkpoint: Checkpoint,
  onSwap: (bookId: string) => void,
) {
  const { database, newId } = storage()
  const id = newId()
  const planned = await save(() =>
    database.commit([planCleanUp(removalOf(id))]),
  )
  if (!planned.ok) return planned
  try {
    await writeBookContent(database, id, contentOf(prepared, newId), checkpoint)
    await checkpoint(1)
    return await save(async () => {
      const book = findBook(oldId)
      if (!book) return
      await commitBook(
        database,
        id,
        { ...book, ...measuresOf(prepared, putBack), id },
        [
          { store: 'books', key: oldId, value: undefined },
          dropCleanUp(removalOf(id)),
          planCleanUp(removalOf(oldId)),
          ...dropArrival(oldId),
          ...planArrival(id),
        ],
      )
      onSwap(id)
      showBook(oldId, undefined)
      forgetContent(oldId)
    })
  } finally {
    const isSwapped = findBook(id) !== undefined
    await save(() => tryCleanUp(database, removalOf(isSwapped ? oldId : id)))
    if (isSwapped) await finishArrival(id)
  }
}

/** Puts a left-out piece into the book just imported, or takes it out again. */
export async function movePiece(
  title: string,
): Promise<Outcome<void, ImportFailure>> {
  const shown = importStore.getState()
  if (shown.phase !== 'done' || shown.moving) return succeed(undefined)
  const putBack = shown.putBack.includes(title)
    ? shown.putBack.filter((other) => other !== title)
    : [...shown.putBack, title]
  const working = { ...shown, moving: title }
  const isOnScreen = () => importStore.getState() === working
  const checkpoint = createCheckpoint(undefined, () => !isOnScreen())

  importStore.setState(working, true)
  try {
    const prepared = await prepareWithPieces(shown.read, putBack, checkpoint)
    if (!prepared.ok) return prepared
    return await replaceBook(
      shown.bookId,
      prepared.value,
      putBack,
      checkpoint,
      (bookId) => {
        if (isOnScreen())
          importStore.setState({ ...shown, bookId, putBack }, true)
      },
    )
  } catch (error) {
    return error instanceof Cancelled
      ? succeed(undefined)
      : fail(failureOf('put a piece back', error))
  } finally {
    if (isOnScreen()) importStore.setState(shown, true)
  }
}
