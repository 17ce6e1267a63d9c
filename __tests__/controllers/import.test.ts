import { loadContent } from '@/controllers/content'
import { importActions } from '@/controllers/import'
import { importStore } from '@/controllers/stores/import.store'
import { dictionary } from '@/services/dictionary/bundled'
import { keepErrorsWith } from '@/services/error-log'

import { makeEpub } from '../support/make-epub'
import { makePdf } from '../support/make-pdf'
import {
  books,
  diskWith,
  dump,
  fileOf,
  importBook,
  install,
  launch,
  SAMPLE,
} from '../support/running-app'

const LINE = 'The miller walked home by the river and sang to himself.'
const FILES = {
  txt: SAMPLE,
  epub: fileOf(
    makeEpub({
      title: 'The Mill',
      author: 'A. Miller',
      files: [1, 2].map((n) => ({
        title: `Chapter ${n}`,
        body: `<p>${LINE}</p>`,
      })),
    }),
    'mill.epub',
  ),
  pdf: fileOf(
    makePdf({
      pages: [[LINE], ['His wife was waiting at the door with a lamp.']],
    }),
    'mill.pdf',
  ),
}
let disk, empty

beforeEach(async () => {
  disk = await install()
  empty = dump(disk)
})
afterEach(() => jest.restoreAllMocks())

function expectNothingSaved() {
  expect(books()).toEqual([])
  expect(dump(disk)).toEqual(empty)
  expect(disk.sources.size).toBe(0)
}

it("fills in an EPUB's own details, and drops the file's copy", async () => {
  await importBook(FILES.epub)
  expect(books()).toMatchObject([
    {
      title: 'The Mill',
      author: 'A. Miller',
      format: 'epub',
      status: 'ready',
      chapterCount: 2,
      currentChapterIndex: 0,
    },
  ])
  expect(disk.sources.size).toBe(0)
})

it("reads a chapter's text only when it is quoted", async () => {
  const bookId = await importBook()
  const reads = [jest.spyOn(disk, 'read'), jest.spyOn(disk, 'readAll')]
  const chapterKeys = () =>
    reads
      .flatMap(({ mock }) => mock.calls)
      .filter(([store]) => store.endsWith('/chapters'))
      .map(([, key]) => key)
  await launch(disk)
  expect(chapterKeys()).toEqual([])
  await (await loadContent(bookId)).readChapter(1)
  expect(chapterKeys()).toEqual(['list', '1'])
})

it('says so when the same file comes again, under any name', async () => {
  const bookId = await importBook()
  await importActions.start({ ...SAMPLE, name: 'copy.txt' })
  expect(importStore.getState()).toEqual({ phase: 'duplicate', bookId })
  expect(books()).toHaveLength(1)
})

it.each([
  ['no-text', fileOf(makePdf({ pages: [[]] }), 'scan.pdf')],
  ['corrupt', fileOf(FILES.epub.bytes.slice(0, 300), 'cut.epub')],
  ['no-english', fileOf('吾輩は猫である。名前はまだ無い。'.repeat(20))],
])('saves nothing of a file refused as %s', async (failure, file) => {
  await importActions.start(file)
  expect(importStore.getState()).toEqual({ phase: 'refused', failure })
  expectNothingSaved()
})

it.each(Object.keys(FILES))(
  'shows progress, and cancels cleanly in each stage of a %s',
  async (format) => {
    // Every checkpoint then finds its time slice used up.
    let time = Date.now()
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100))

    async function importUntil(cancelAt) {
      const shares = []
      const stop = importStore.subscribe(({ phase, share }) => {
        if (phase !== 'working') return
        shares.push(share)
        if (share >= cancelAt) void Promise.resolve().then(importActions.close)
      })
      await importActions.start(FILES[format])
      stop()
      return shares
    }

    for (const share of [0, 0.3, 0.75, 0.95]) {
      await importUntil(share)
      expectNothingSaved()
    }
    const shares = await importUntil(Infinity)
    expect(books()).toMatchObject([{ status: 'ready', format }])
    expect(shares).toEqual([...shares].sort((a, b) => a - b))
    expect(new Set(shares).size).toBeGreaterThan(5)
  },
)

it('leaves no part of the book behind, wherever the disk fills up', async () => {
  for (let room = 0; ; room++) {
    let left = room
    disk.faults.beforeWrite = (isRemoval) => {
      // A removal frees space for the small records that finish the clean-up.
      if (isRemoval && left < 0) left = Infinity
      if (!isRemoval && --left < 0) throw new Error('ENOSPC')
    }
    await importActions.start(SAMPLE)
    if (importStore.getState().phase === 'done')
      return expect(room).toBeGreaterThan(10)
    expect(importStore.getState()).toEqual({
      phase: 'refused',
      failure: 'write-failed',
    })
    expectNothingSaved()
  }
})

/** Cancels at each write in turn, until the import ends first. Gives how many there were. */
async function cancelAtEachWrite(act, check) {
  for (let writes = 0; ; writes++) {
    let left = writes
    let cancelled = false
    disk.faults.beforeWrite = () => {
      if (left-- !== 0 || importStore.getState().phase !== 'working') return
      cancelled = true
      importActions.close()
    }
    await act()
    if (!cancelled) return writes
    await check()
  }
}

it('saves nothing when cancelled during any write, the last included', async () => {
  const start = () => importActions.start(SAMPLE)
  expect(await cancelAtEachWrite(start, expectNothingSaved)).toBeGreaterThan(15)
  expect(books()).toMatchObject([{ status: 'ready' }])
})

it('keeps Retry working when it is cancelled during any write', async () => {
  const id = await importBook()
  const failed = JSON.stringify({ ...books()[0], status: 'parsing' })
  disk = diskWith(
    { ...empty, books: { [id]: failed } },
    new Map([[id, SAMPLE.bytes]]),
  )
  await launch(disk)
  await cancelAtEachWrite(
    () => importActions.retry(id),
    async () => {
      expect(books()).toMatchObject([{ status: 'failed' }])
      await launch(disk)
      expect(books()).toMatchObject([{ status: 'failed' }])
    },
  )
  expect(books()).toMatchObject([{ status: 'ready' }])
  expect(disk.sources.size).toBe(0)
})

it('blames neither the file nor the disk for a fault in the app, and logs it', async () => {
  const log = []
  keepErrorsWith((entry) => log.push(entry))
  jest.spyOn(dictionary, 'rankOf').mockImplementation(() => undefined.rank)
  await importActions.start(SAMPLE)
  expect(importStore.getState()).toEqual({
    phase: 'refused',
    failure: 'unexpected',
  })
  expect(log).toEqual([
    expect.stringMatching(/import a book\nTypeError: .*'rank'.*\n +at /),
  ])
  expectNothingSaved()
})
