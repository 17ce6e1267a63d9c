import * as v from 'valibot'
import { createStore } from 'zustand'

import { finishCleanUps } from '@/services/storage/clean-up'
import { type Database, openDatabase } from '@/services/storage/database'
import type { Disk } from '@/services/storage/disk'
import { STORAGE_FORMAT } from '@/services/storage/records'

import { forgetContent } from './content'
import { attachStorage } from './storage'
import { clockActions } from './stores/clock.store'
import { loadProfile } from './stores/profile.store'
import { loadShelf } from './stores/shelf.store'
import { loadVocabulary } from './stores/vocabulary.store'

export type LaunchState = {
  status: 'opening' | 'ready' | 'newer-format' | 'cannot-open'
  /** Records set aside since the reader was last told. */
  damagedRecords: number
}

export const launchStore = createStore<LaunchState>(() => ({
  status: 'opening',
  damagedRecords: 0,
}))

const readFormat = (database: Database) =>
  database.get('profile', 'format', v.number())

export async function loadRecords(database: Database) {
  if ((await readFormat(database)) === undefined)
    await database.put({
      store: 'profile',
      key: 'format',
      value: STORAGE_FORMAT,
    })
  forgetContent()
  await Promise.all([
    loadShelf(database),
    loadVocabulary(database),
    loadProfile(database),
  ])
}

const noteDamage = () =>
  launchStore.setState(({ damagedRecords }) => ({
    damagedRecords: damagedRecords + 1,
  }))

export const launchActions = {
  async open(openDisk: () => Promise<Disk>, newId: () => string) {
    launchStore.setState({ status: 'opening', damagedRecords: 0 })
    try {
      const database = openDatabase(await openDisk(), noteDamage)
      if (((await readFormat(database)) ?? 0) > STORAGE_FORMAT)
        return launchStore.setState({ status: 'newer-format' })
      await database.rollBack()
      await finishCleanUps(database)
      await loadRecords(database)
      attachStorage({ database, newId })
      clockActions.tick()
      launchStore.setState({ status: 'ready' })
    } catch {
      launchStore.setState({ status: 'cannot-open' })
    }
  },

  dismissDamage: () => launchStore.setState({ damagedRecords: 0 }),
}
