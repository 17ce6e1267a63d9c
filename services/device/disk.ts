import { Directory, File, Paths } from 'expo-file-system'
import { createMMKV } from 'react-native-mmkv'

import {
  type Disk,
  isBackedUp,
  PRIVATE_STORES,
  type StoreName,
} from '@/services/storage/disk'

import { type Store, toStore } from './mmkv-store'
import { readInChunks } from './read-file'

/** plugins/with-privacy.js keeps this folder out of both phones' backups. */
const privateFolder = (...path: string[]) =>
  new Directory(Paths.document, 'on-device', ...path)

const pathOf = (folder: Directory) =>
  decodeURIComponent(folder.uri.replace(/^file:\/\//, '').replace(/\/$/, ''))

const sourceFile = (bookId: string) =>
  new File(privateFolder('content', bookId), 'source')

/** An old entry that damage brought back would undo a change, or remove a book in use. */
const WORK_IN_PROGRESS: StoreName[] = ['journal', 'clean-ups', 'arrivals']

function openFile(name: string, isPrivate: boolean) {
  const folders = name.split('/')
  const id = folders.pop() ?? name
  const folder = isPrivate ? privateFolder(...folders) : undefined
  folder?.create({ intermediates: true, idempotent: true })
  return createMMKV({
    id,
    path: folder && pathOf(folder),
    recoveryStrategy: 'recover-on-error',
  })
}

/** `onLoss` is called for a store that has lost its latest writes. */
export async function openDisk(onLoss: () => void): Promise<Disk> {
  const writeCounts = openFile('write-counts', true)
  const opened = new Map<StoreName, Store>()

  function openStore(name: StoreName) {
    const file = openFile(name, !isBackedUp(name))
    // A book's stores show a loss by themselves: their last record is missing.
    if (name.startsWith('content/')) return toStore(file)
    return toStore(file, {
      file: writeCounts,
      key: name,
      onLoss: WORK_IN_PROGRESS.includes(name) ? () => file.clearAll() : onLoss,
    })
  }

  function open(name: StoreName) {
    const store = opened.get(name) ?? openStore(name)
    opened.set(name, store)
    return store
  }

  /** MMKV keeps a file open for good, so its path must not be used again. */
  function removeFolder(...path: string[]) {
    for (const [name, store] of opened) {
      if (!name.startsWith(`${path.join('/')}/`)) continue
      // A mapped file keeps its disk space until it is emptied.
      store.empty()
      opened.delete(name)
    }
    const folder = privateFolder(...path)
    if (folder.exists) folder.delete()
  }

  return {
    read: async (name, key) => open(name).read(key),
    readAll: async (name) => open(name).readAll(),
    write: async (name, key, value) => open(name).write(key, value),
    async clear(name) {
      open(name).empty()
      open(name).overwriteRemoved()
    },
    eraseRemoved: async () =>
      PRIVATE_STORES.forEach((name) => open(name).overwriteRemoved()),
    secure: async () => opened.forEach((store) => store.secure()),
    async readSource(bookId) {
      const file = sourceFile(bookId)
      return file.exists ? readInChunks(file) : undefined
    },
    async writeSource(bookId, bytes) {
      const file = sourceFile(bookId)
      if (file.exists) file.delete()
      if (bytes === undefined) return
      file.create({ intermediates: true })
      file.write(bytes)
      // Android writes what fits, and says nothing.
      if (file.size !== bytes.length) throw new Error('No space left on device')
    },
    removeBook: async (bookId) => removeFolder('content', bookId),
    removeAllBooks: async () => removeFolder('content'),
  }
}
