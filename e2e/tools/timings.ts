import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { fillLibrary, LIBRARY_SIZES } from '../../scripts/support/fill-library'
import { createMemoryDisk } from '../../scripts/support/memory-disk'
import { test } from '../support/app'
import { seed } from '../support/database'
import { startStopwatch } from './stopwatch'

const SLOWDOWN = 4
const ROUNDS = 3
const FOLDER = 'dist/timings'

test.beforeAll(() => {
  const script = ['e2e/tools/write-timed-book.ts', FOLDER, process.env.BOOK]
  execFileSync(process.execPath, ['--import=tsx', ...script.filter(Boolean)])
})

test.describe.configure({ mode: 'serial', timeout: 900_000 })

/** Each step's name, its action, and a text that shows it done. */
const stepsOf = (app, page) => [
  [
    'Book detail',
    () => app.byId('book-card').first().getByRole('button').first().click(),
    /知らない単語 \d/,
  ],
  ['Set current chapter', () => app.tap(/を設定$/), /選んでください/],
  ['', () => app.tap('戻る')],
  ['Unrecognised words', () => app.tap('辞書にない語・名前'), /名前にする/],
  ['', () => app.tap('戻る').then(() => app.tap('この本の単語を検索'))],
  [
    'Search in the book',
    () => page.getByRole('searchbox').fill('con'),
    /知っている/,
  ],
  ['', () => app.tap('戻る')],
  [
    'Chapter preview',
    () => app.tap(/^次の.*を予習$/),
    /知っている選ぶ|学習中$/,
  ],
  ['', () => app.tap('戻る')],
  ['Whole-book list', () => app.tap('本全体を学習'), /知っている選ぶ|学習中$/],
  [
    '"Already know"',
    () => page.getByRole('checkbox', { name: '知っている' }).first().click(),
    /あと\d/,
  ],
  ['First card', () => app.tap(/語を学習$/), /この本に\d/],
  ['"Know it"', () => app.tap('知っている'), /^2 \/ /],
  ['"Learn"', () => app.tap('覚える'), /^3 \/ /],
  ['', () => app.tap('戻る')],
  ['Back to the new coverage', () => app.tap('戻る'), /あと\d/],
  ['Back to the Library', () => app.tap('戻る'), /あと\d/],
  ['Review', () => app.openTab('復習'), /意味を見る/],
  ['Reveal', () => app.tap('意味を見る'), /もう一度/],
  ['Grade', () => app.tap(/^思い出せた/), /意味を見る/],
  ['Word list', () => app.openTab('単語'), /[a-z]{3}.*(中|済み)$/],
  [
    'Search in the words',
    () => page.getByRole('searchbox').fill('con'),
    /con.*(中|済み)$/,
  ],
  [
    'Search in Japanese',
    () => page.getByRole('searchbox').fill('する'),
    /する.*(中|済み)$/,
  ],
  ['Word detail', () => app.byId('word-row').first().click(), /単語を削除/],
  ['', () => app.tap('閉じる')],
  ['Stats', () => app.openTab('記録'), /直近12週間/],
  ['Settings', () => app.openTab('設定'), /目標カバー率/],
  ['Export screen', () => app.tap('単語の書き出し'), /を書き出します/],
  ['Export of every word', () => app.tap('書き出す'), /^書き出す$/],
]

const medianOf = (times) =>
  Math.round(times.sort((a, b) => a - b)[times.length >> 1])
const table = {}
const report = (row, column, times) =>
  ((table[row] ??= {})[column] = medianOf(times))

test.afterAll(() => console.table(table))

for (const [name, size] of Object.entries(LIBRARY_SIZES))
  test(`screens, ${name} library`, async ({ app, page }) => {
    const disk = createMemoryDisk()
    await fillLibrary(
      disk,
      JSON.parse(readFileSync(`${FOLDER}/prepared.json`, 'utf8')),
      size,
    )
    for (const [store, records] of disk.stores)
      await seed(
        page,
        Object.fromEntries(
          [...records].map(([key, json]) => [
            `${store}/${key}`,
            JSON.parse(json),
          ]),
        ),
      )

    const stopwatch = await startStopwatch(page, SLOWDOWN)
    const times = { Launch: [] }
    for (let round = 0; round < ROUNDS; round++) {
      times.Launch.push((await stopwatch.launch()).ms)
      for (const [step, act, shown] of stepsOf(app, page))
        if (shown)
          (times[step] ??= []).push((await stopwatch.time(act, shown)).ms)
        else await act()
    }
    for (const step in times) report(step, `${name} (ms)`, times[step])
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
    report(`Import, ${format}`, 'small (ms)', [ms])
    report(`Import, ${format}`, 'longest stall (ms)', [stall])
  })
