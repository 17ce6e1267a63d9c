import { createStore } from 'zustand'

import { logError } from '@/services/error-log'
import { finishCleanUps } from '@/services/storage/clean-up'
import { type Database, openDatabase } from '@/services/storage/database'
import type { Disk } from '@/services/storage/disk'
import { migrate, readFormat } from '@/services/storage/migration'
import { STORAGE_FORMAT } from '@/services/storage/records'

import { finishArrivals } from './arrivals'
import { forgetContent } from './content'
import { attachStorage, failureOf } from './storage'
import { clockActions } from './stores/clock.store'
import { loadProfile } from './stores/profile.store'
import { loadShelf } from './stores/shelf.store'
import { loadVocabulary } from './stores/vocabulary.store'

export type LaunchState = {
  status: 'opening' | 'ready' | 'newer-format' | 'cannot-open' | 'unexpected'
  /** Records set aside since the reader was last told. */
  damagedRecords: number
}

export const launchStore = createStore<LaunchState>(() => ({
  status: 'opening',
  damagedRecords: 0,
}))

export async function loadRecords(database: Database) {
  await migrate(database)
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
    forgetContent()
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
    } catch (error) {
      const isOfDisk = failureOf('open the data', error) === 'write-failed'
      return launchStore.setState({
        status: isOfDisk ? 'cannot-open' : 'unexpected',
      })
    }
    await finishArrivals().catch((error: unknown) =>
      logError('finish an import', error),
    )
  },

  dismissDamage: () => launchStore.setState({ damagedRecords: 0 }),
}
