import { createStore } from 'zustand'

import { logError } from '@/services/error-log'
import { finishCleanUps } from '@/services/storage/clean-up'
import { type Database, openDatabase } from '@/services/storage/database'
import type { Disk } from '@/services/storage/disk'
import { migrate, readFormat } from '@/services/storage/migration'
import { STORAGE_FORMAT } from '@/services/storage/records'

import { finishArrivals } from './arrivals'
import { forgetContent } from './content'
import { attachStorage, failureOf, save } from './storage'
import { clockActions } from './stores/clock.store'
import { loadProfile } from './stores/profile.store'
import { loadShelf } from './stores/shelf.store'
import { loadVocabulary } from './stores/vocabulary.store'

export type LaunchState = {
  status: 'opening' | 'ready' | 'newer-format' | 'cannot-open' | 'unexpected'
  /** Records set aside since the reader was last told. */
  damagedRecords: number
  /** Whether damage has taken the latest changes, and the reader is yet to be told. */
  lostChanges?: true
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

const noteLoss = () => launchStore.setState({ lostChanges: true })

export const launchActions = {
  async open(
    openDisk: (onLoss: () => void) => Promise<Disk>,
    newId: () => string,
  ) {
    launchStore.setState({ status: 'opening', damagedRecords: 0 })
    forgetContent()
    try {
      const database = openDatabase(await openDisk(noteLoss), noteDamage)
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

  /** For when the app goes to the background, from where it may never return. */
  async secure() {
    if (launchStore.getState().status === 'ready')
      await save(({ disk }) => disk.secure())
  },

  dismissDamage: () => launchStore.setState({ damagedRecords: 0 }),
  dismissLoss: () => launchStore.setState({ lostChanges: undefined }),
}
