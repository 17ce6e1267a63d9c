import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { fillLibrary, LIBRARY_SIZES } from '../../scripts/support/fill-library'
import { createMemoryDisk } from '../../scripts/support/memory-disk'
import { test } from '../support/app'
import { seed } from '../support/database'
import { startStopwatch } from './stopwatch'
import { WALKS } from './timed-walks'

const SLOWDOWN = 4
const ROUNDS = 3
const FOLDER = 'dist/timings'

test.beforeAll(() => {
  const script = ['e2e/tools/write-timed-book.ts', FOLDER, process.env.BOOK]
  execFileSync(process.execPath, ['--import=tsx', ...script.filter(Boolean)])
})

test.describe.configure({ mode: 'serial', timeout: 900_000 })

const medianOf = (times) => times.toSorted((a, b) => a - b)[times.length >> 1]
const table = {}
const report = (row, column, figure) => ((table[row] ??= {})[column] = figure)

test.afterAll(() => console.table(table))

async function seedLibrary(page, size) {
  const disk = createMemoryDisk()
  await fillLibrary(
    disk,
    JSON.parse(readFileSync(`${FOLDER}/prepared.json`, 'utf8')),
    size,
  )
  const records = (store) =>
    Object.fromEntries(
      [...disk.stores.get(store)].map(([key, json]) => [
        `${store}/${key}`,
        JSON.parse(json),
      ]),
    )
  for (const store of disk.stores.keys()) await seed(page, records(store))

  // Halfway through, cards have all their sentences; and no round meets the limit.
  const book = records('books')['books/book-0']
  await seed(page, {
    'books/book-0': { ...book, currentChapterIndex: book.chapterCount >> 1 },
    'profile/profile': {
      ...records('profile')['profile/profile'],
      dailyNewLimit: 100,
    },
  })
}

for (const [name, size] of Object.entries(LIBRARY_SIZES))
  test(`screens, ${name} library`, async ({ app, page }) => {
    await seedLibrary(page, size)
    const stopwatch = await startStopwatch(page, SLOWDOWN)
    const times = {}
    const note = (step, { ms }) => (times[step] ??= []).push(ms)
    const time = async (step, act, shown) =>
      note(step, await stopwatch.time(act, shown))

    for (let round = 0; round < ROUNDS; round++) {
      note('Launch', await stopwatch.launch('/'))
      for (const walk of WALKS) await walk({ app, page, time })
      note('Launch into a book', await stopwatch.launch('/book/book-0'))
    }
    // Last, since the page is left before the new counts are stored.
    for (let round = 0; round < ROUNDS; round++) {
      await seed(page, { 'content/book-1/lemmas/stamp': 'stale' })
      note('Launch into a stale book', await stopwatch.launch('/book/book-1'))
    }
    for (const step in times) {
      const ms = medianOf(times[step])
      report(step, 'taps', times[step].length)
      report(step, `${name} (ms)`, Math.round(ms))
      report(
        step,
        `${name} (× Reveal)`,
        +(ms / medianOf(times.Reveal)).toFixed(1),
      )
    }
  })

for (const format of ['txt', 'epub', 'pdf'])
  test(`import, ${format}`, async ({ app, page }) => {
    // By path, since Playwright decodes bytes in the page, which would be the longest stall.
    const file = { path: `${FOLDER}/book.${format}` }
    const stopwatch = await startStopwatch(page, SLOWDOWN)
    await app.start()
    await app.button('本を取り込む').waitFor()
    const { ms, stall } = await stopwatch.time(
      () => app.pick(file),
      /取り込みました/,
    )
    report(`Import, ${format}`, 'small (ms)', Math.round(ms))
    report(`Import, ${format}`, 'longest stall (ms)', Math.round(stall))
  })
