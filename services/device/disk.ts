import { mkdir } from '@dr.pogodin/react-native-fs'
import { Directory, File, Paths } from 'expo-file-system'
import { createMMKV, type MMKV } from 'react-native-mmkv'

import { type Disk, isBackedUp, type StoreName } from '@/services/storage/disk'

/** iOS is told to skip this folder; Android backs up only MMKV's default one. */
const privateFolder = (...path: string[]) =>
  new Directory(Paths.document, 'on-device', ...path)

const pathOf = (folder: Directory) =>
  decodeURIComponent(folder.uri.replace(/^file:\/\//, '').replace(/\/$/, ''))

const sourceFile = (bookId: string) =>
  new File(privateFolder('content', bookId), 'source')

export async function openDisk(): Promise<Disk> {
  await mkdir(pathOf(privateFolder()), { NSURLIsExcludedFromBackupKey: true })
  const opened = new Map<StoreName, MMKV>()

  function open(store: StoreName) {
    let handle = opened.get(store)
    if (handle === undefined) {
      const folders = store.split('/')
      const id = folders.pop() ?? store
      const folder = isBackedUp(store) ? undefined : privateFolder(...folders)
      folder?.create({ intermediates: true, idempotent: true })
      handle = createMMKV({
        id,
        path: folder && pathOf(folder),
        recoveryStrategy: 'recover-on-error',
      })
      opened.set(store, handle)
    }
    return handle
  }

  function removeFolder(...path: string[]) {
    for (const [store, handle] of opened) {
      if (!store.startsWith(`${path.join('/')}/`)) continue
      // A mapped file keeps its disk space until it is emptied.
      handle.clearAll()
      opened.delete(store)
    }
    const folder = privateFolder(...path)
    if (folder.exists) folder.delete()
  }

  return {
    read: async (store, key) => open(store).getString(key),
    async readAll(store) {
      const handle = open(store)
      return handle
        .getAllKeys()
        .map((key) => [key, handle.getString(key) ?? ''])
    },
    async write(store, key, value) {
      if (value === undefined) open(store).remove(key)
      else open(store).set(key, value)
    },
    clear: async (store) => open(store).clearAll(),
    async readSource(bookId) {
      const file = sourceFile(bookId)
      return file.exists ? file.bytes() : undefined
    },
    async writeSource(bookId, bytes) {
      const file = sourceFile(bookId)
      if (file.exists) file.delete()
      if (bytes === undefined) return
      file.create({ intermediates: true })
      file.write(bytes)
    },
    removeBook: async (bookId) => removeFolder('content', bookId),
    removeAllBooks: async () => removeFolder('content'),
  }
}
