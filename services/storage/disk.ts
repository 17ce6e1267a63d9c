export type BookStoreName = `content/${string}/${'chapters' | 'lemmas'}`

/** These hold no book text, and only these go into the phone's backup. */
export const BACKED_UP_STORES = [
  'profile',
  'words',
  'review-logs',
  'review-counts',
  'damaged-progress',
] as const

export const PRIVATE_STORES = [
  'books',
  'kept-sentences',
  'journal',
  'clean-ups',
  'arrivals',
  'damaged-books',
] as const

export type StoreName =
  | (typeof BACKED_UP_STORES)[number]
  | (typeof PRIVATE_STORES)[number]
  | BookStoreName

export const isBackedUp = (store: StoreName) =>
  BACKED_UP_STORES.some((name) => name === store)

export type Write = { store: StoreName; key: string; json: string | undefined }

/** Keyed stores of strings: MMKV on a phone, IndexedDB in a browser. A failure rejects. */
export type Disk = {
  read(store: StoreName, key: string): Promise<string | undefined>
  readAll(store: StoreName): Promise<[key: string, value: string][]>
  /** Undefined removes the key. */
  write(store: StoreName, key: string, value: string | undefined): Promise<void>
  /** All or nothing, on a disk that has transactions. */
  writeTogether?(writes: Write[]): Promise<void>
  /** Empties a store and overwrites what it held. */
  clear(store: StoreName): Promise<void>
  /** Overwrites what was removed from the private stores. */
  eraseRemoved(): Promise<void>
  /** Makes the writes so far outlast damage to a file. Too slow to follow each one. */
  secure(): Promise<void>
  /** The copy of an imported file that Retry reads. */
  readSource(bookId: string): Promise<Uint8Array | undefined>
  writeSource(bookId: string, bytes: Uint8Array | undefined): Promise<void>
  /** Removes a book's stores and source. Its id is never used again. */
  removeBook(bookId: string): Promise<void>
  removeAllBooks(): Promise<void>
}

/** The device refused a read or a write, as against a fault in the app. */
export class DiskFailure extends Error {
  name = 'DiskFailure'
}

export function withDiskFailures(disk: Disk): Disk {
  const methods: Record<string, (...args: never[]) => Promise<unknown>> = disk
  const marked = Object.keys(disk).map((method) => [
    method,
    (...args: never[]) =>
      methods[method](...args).catch((cause: unknown) => {
        throw new DiskFailure(`'${method}' failed`, { cause })
      }),
  ])
  return Object.fromEntries(marked)
}
