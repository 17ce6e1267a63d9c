import * as v from 'valibot'

import { logError } from '@/services/error-log'

import type { Change, Database } from './database'
import { BACKED_UP_STORES, type Disk, PRIVATE_STORES } from './disk'

/** A removal takes many writes, so it is noted first and finished after a cut. */
const CleanUpSchema = v.variant('remove', [
  v.object({ remove: v.picklist(['book', 'source']), bookId: v.string() }),
  v.object({ remove: v.literal('everything') }),
])
export type CleanUp = v.InferOutput<typeof CleanUpSchema>

const keyOf = (task: CleanUp) =>
  task.remove === 'everything' ? task.remove : `${task.remove}/${task.bookId}`

export const planCleanUp = (task: CleanUp): Change => ({
  store: 'clean-ups',
  key: keyOf(task),
  value: task,
})

export const dropCleanUp = (task: CleanUp): Change => ({
  ...planCleanUp(task),
  value: undefined,
})

async function removeBook(disk: Disk, bookId: string) {
  await disk.removeBook(bookId)
  for (const [key] of await disk.readAll('damaged-books'))
    if (key.includes(bookId)) await disk.write('damaged-books', key, undefined)
  await disk.eraseRemoved()
}

export async function runCleanUp(database: Database, task: CleanUp) {
  const { disk } = database
  if (task.remove === 'everything') {
    await disk.removeAllBooks()
    for (const store of [...BACKED_UP_STORES, ...PRIVATE_STORES])
      if (store !== 'clean-ups') await disk.clear(store)
    return disk.clear('clean-ups')
  }
  await (task.remove === 'book'
    ? removeBook(disk, task.bookId)
    : disk.writeSource(task.bookId, undefined))
  await database.put(dropCleanUp(task))
}

/** For a removal that is already committed: a failure only leaves it to the next launch. */
export const tryCleanUp = (database: Database, task: CleanUp) =>
  runCleanUp(database, task).catch((error: unknown) =>
    logError('remove files', error),
  )

export async function finishCleanUps(database: Database) {
  for (const task of (
    await database.getAll('clean-ups', CleanUpSchema)
  ).values())
    await (task.remove === 'everything' ? runCleanUp : tryCleanUp)(
      database,
      task,
    )
}
