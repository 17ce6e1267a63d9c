import { createHash, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { importActions } from '@/controllers/import'
import { launchActions, launchStore } from '@/controllers/launch'
import { save } from '@/controllers/storage'
import { importStore } from '@/controllers/stores/import.store'
import {
  profileActions,
  profileStore,
} from '@/controllers/stores/profile.store'
import { shelfStore } from '@/controllers/stores/shelf.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { studyActions } from '@/controllers/study'
import { createMemoryDisk } from '@/scripts/support/memory-disk'
import { dictionary } from '@/services/dictionary/bundled'

export const fileOf = (content, name = 'book.txt') => ({
  name,
  bytes: new Uint8Array(Buffer.from(content)),
  fingerprint: createHash('sha256').update(content).digest('hex'),
})

export const SAMPLE = fileOf(
  readFileSync('samples/the-lantern-keeper.txt'),
  'The Lantern Keeper.txt',
)

/** Starts the app on a disk, as after a restart. Gives the launch's state. */
export async function launch(disk) {
  await launchActions.open(async () => disk, randomUUID)
  return launchStore.getState()
}

/** A fresh install, past the level check. Gives its disk. */
export async function install(profile = {}) {
  const disk = createMemoryDisk()
  await launch(disk)
  await profileActions.update({ levelRank: 2000, ...profile })
  return disk
}

/** Gives the book's id. */
export async function importBook(file = SAMPLE) {
  await importActions.start(file)
  expect(importStore.getState().phase).toBe('done')
  return importStore.getState().bookId
}

export const answer = (lemma, kind, bookId, chapterIndex = undefined) =>
  studyActions.answer(dictionary.find(lemma), kind, { bookId, chapterIndex })

export const books = () => shelfStore.getState().books

/** What the screens would show. */
export const shownState = () => ({
  books: books(),
  words: Object.fromEntries(vocabularyStore.getState().words),
  profile: profileStore.getState(),
})

/** Every record on a disk, by store and key. */
export const dump = (disk) =>
  Object.fromEntries(
    [...disk.stores].map(([store, records]) => [
      store,
      Object.fromEntries(records),
    ]),
  )

export function diskWith(stores, sources = new Map()) {
  const disk = createMemoryDisk()
  for (const [store, records] of Object.entries(stores))
    disk.stores.set(store, new Map(Object.entries(records)))
  sources.forEach((bytes, bookId) => disk.sources.set(bookId, bytes))
  return disk
}

export const recordsIn = (disk, store) =>
  Object.values(dump(disk)[store] ?? {}).map((json) => JSON.parse(json))

/** Fakes only the date, since long work waits on real timers. */
export const setClock = (time) =>
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: ['setTimeout', 'clearTimeout', 'nextTick', 'queueMicrotask'],
  })

/** Waits for the writes that are queued. */
export const settled = () => save(async () => {})

/** Runs `act` once for each of its writes, on a disk that takes no write from there on. */
export async function* afterEachWrite(stores, act, { launched = true } = {}) {
  for (let writes = 0, finished = false; !finished; writes++) {
    const disk = diskWith(stores)
    if (launched) await launch(disk)
    let left = writes
    disk.faults.beforeWrite = () => {
      if (--left < 0) throw new Error('The device is off')
    }
    const outcome = await act(disk)
    disk.faults.beforeWrite = () => {}
    finished = left >= 0
    yield { disk, outcome, finished }
  }
}
