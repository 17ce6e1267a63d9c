import { fail, type Outcome, succeed } from '@/services/outcome'
import type { Database } from '@/services/storage/database'

import { clockActions } from './stores/clock.store'

export type Storage = { database: Database; newId: () => string }

let attached: Storage | undefined
let lastChange: Promise<unknown> = Promise.resolve()

export function attachStorage(storage: Storage) {
  attached = storage
  lastChange = Promise.resolve()
}

export function storage() {
  if (attached === undefined) throw new Error('The app has not launched')
  return attached
}

export type Saved<Value = void> = Promise<Outcome<Value, 'write-failed'>>

/**
 * Runs changes one at a time, so that each sees the last one's result. `work`
 * writes first and updates the stores after, so a failure shows no success.
 */
export function save<Value>(
  work: (database: Database, now: Date) => Promise<Value>,
): Saved<Value> {
  const change = lastChange
    // `work` must not read half of a failed commit, yet may be what frees a full disk.
    .then(() => storage().database.rollBack())
    .catch(() => undefined)
    .then(() => work(storage().database, clockActions.tick()))
    .then(succeed, () => fail('write-failed'))
  lastChange = change
  return change
}
