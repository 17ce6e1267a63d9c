import { createStore, del, get, promisifyRequest, set } from 'idb-keyval'

import type { Disk } from '@/services/storage/disk'

const under = (prefix: string) =>
  IDBKeyRange.bound(`${prefix}/`, `${prefix}/\uffff`)

const sourceKey = (bookId: string) => `content/${bookId}/source`

/** MMKV's web build is localStorage, which a single long novel would fill. */
export async function openDisk(): Promise<Disk> {
  const table = createStore('book-vocabulary-builder', 'records')
  // Asks the browser not to evict the data when space runs low.
  void navigator.storage?.persist?.()

  const put = (key: string, value: unknown) =>
    value === undefined ? del(key, table) : set(key, value, table)
  const removeUnder = (prefix: string) =>
    table('readwrite', (records) => {
      records.delete(under(prefix))
      return promisifyRequest(records.transaction)
    })

  return {
    read: (store, key) => get<string>(`${store}/${key}`, table),
    readAll: (store) =>
      table('readonly', async (records) => {
        const [keys, values] = await Promise.all([
          promisifyRequest(records.getAllKeys(under(store))),
          promisifyRequest<string[]>(records.getAll(under(store))),
        ])
        return keys.map((key, index): [string, string] => [
          `${key}`.slice(store.length + 1),
          values[index],
        ])
      }),
    write: (store, key, value) => put(`${store}/${key}`, value),
    writeTogether: (writes) =>
      table('readwrite', (records) => {
        for (const { store, key, json } of writes)
          if (json === undefined) records.delete(`${store}/${key}`)
          else records.put(json, `${store}/${key}`)
        records.transaction.commit()
        return promisifyRequest(records.transaction)
      }),
    clear: removeUnder,
    // IndexedDB's files are the browser's to look after.
    async eraseRemoved() {},
    async secure() {},
    readSource: (bookId) => get<Uint8Array>(sourceKey(bookId), table),
    writeSource: (bookId, bytes) => put(sourceKey(bookId), bytes),
    removeBook: (bookId) => removeUnder(`content/${bookId}`),
    removeAllBooks: () => removeUnder('content'),
  }
}
