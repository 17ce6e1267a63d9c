import type { Disk } from '@/services/storage/disk'

/** A Disk for tests and benchmarks. `beforeWrite` may throw, as a full or dying device does. */
export function createMemoryDisk() {
  const stores = new Map<string, Map<string, string>>()
  const sources = new Map<string, Uint8Array>()
  const faults = { beforeWrite(_isRemoval: boolean) {} }

  function removeStores(prefix: string) {
    faults.beforeWrite(true)
    for (const name of [...stores.keys()])
      if (name.startsWith(prefix)) stores.delete(name)
  }

  const disk: Disk = {
    read: async (store, key) => stores.get(store)?.get(key),
    readAll: async (store) => Array.from(stores.get(store) ?? []),
    async write(store, key, value) {
      faults.beforeWrite(value === undefined)
      const records = stores.get(store) ?? new Map<string, string>()
      if (value === undefined) records.delete(key)
      else records.set(key, value)
      if (records.size > 0) stores.set(store, records)
      else stores.delete(store)
    },
    clear: async (store) => removeStores(store),
    async eraseRemoved() {},
    async secure() {},
    readSource: async (bookId) => sources.get(bookId),
    async writeSource(bookId, bytes) {
      faults.beforeWrite(bytes === undefined)
      if (bytes === undefined) sources.delete(bookId)
      else sources.set(bookId, bytes)
    },
    async removeBook(bookId) {
      removeStores(`content/${bookId}/`)
      sources.delete(bookId)
    },
    async removeAllBooks() {
      removeStores('content/')
      sources.clear()
    },
  }
  return { ...disk, stores, sources, faults }
}
