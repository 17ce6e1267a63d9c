import { logError } from '@/services/error-log'
import { fail, type Outcome, succeed } from '@/services/outcome'
import type { Database } from '@/services/storage/database'
import { DiskFailure } from '@/services/storage/disk'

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

export type SaveFailure = 'write-failed' | 'unexpected'
export type Saved<Value = void> = Promise<Outcome<Value, SaveFailure>>

/** Logs an error, and tells the disk's refusal from a fault in the app. */
export function failureOf(task: string, error: unknown): SaveFailure {
  logError(task, error)
  return error instanceof DiskFailure ? 'write-failed' : 'unexpected'
}

/**
 * Runs changes one at a time, so that each sees the last one's result. `work`
 * writes first and updates the stores after, so a failure shows no success.
 */
export function save<Value>(
  work: (database: Database, now: Date) => Promise<Value>,
): Saved<Value> {
  const change = lastChange
    // `work` must not read half of a failed commit, yet may be what frees a full disk.
    .then(() => storage().database.tryRollBack())
    .then(() => work(storage().database, clockActions.tick()))
    .then(succeed, (error: unknown) => fail(failureOf('save', error)))
  lastChange = change
  return change
}
