import { loadContent } from '@/controllers/content'
import { deletionActions } from '@/controllers/deletion'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { launchStore } from '@/controllers/launch'
import { reviewActions } from '@/controllers/review'
import { save } from '@/controllers/storage'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { keepErrorsWith } from '@/services/error-log'
import { isBackedUp } from '@/services/storage/disk'

import {
  answer,
  books,
  diskWith,
  dump,
  importBook,
  install,
  launch,
  shownState,
} from '../support/running-app'

let disk, bookId
const overwrite = (store, key, json) => disk.stores.get(store).set(key, json)

beforeEach(async () => {
  disk = await install()
  bookId = await importBook()
  for (const lemma of ['lantern', 'hearth'])
    await answer(lemma, 'learn', bookId)
  await reviewActions.grade(findWord('lantern'), 'good')
})

it.each([
  ['cut short', (json) => json.slice(0, 40)],
  ['emptied', () => ''],
  ['null', () => 'null'],
  ['given an unknown state', (json) => json.replace('learning', 'leArning')],
  [
    'given a stage out of range',
    (json) => json.replace('"stage":1', '"stage":9'),
  ],
  ['given a broken date', (json) => json.replace(/"dueAt":"\d/, '"dueAt":"x')],
  ['missing a field', (json) => json.replace('"lapses"', '"lapsfs"')],
])(
  'sets aside a word that is %s, reports it once, and opens the rest',
  async (_, damage) => {
    const damaged = damage(dump(disk).words.lantern)
    overwrite('words', 'lantern', damaged)
    expect(await launch(disk)).toEqual({ status: 'ready', damagedRecords: 1 })
    expect(Object.keys(shownState().words)).toEqual(['hearth'])
    expect(dump(disk)['damaged-progress']).toEqual({ 'words/lantern': damaged })
    expect((await launch(disk)).damagedRecords).toBe(0)
  },
)

it.each([
  ['targetCoverage', 950, { targetCoverage: 95 }],
  ['reminderTime', '25:61', {}],
  ['dailyNewLimit', undefined, { dailyNewLimit: 20 }],
  [
    'activityDays',
    ['2027-01-05', '2O27-01-06'],
    { activityDays: ['2027-01-05'] },
  ],
])('keeps the rest of a profile with a bad %s', async (field, bad, mended) => {
  const { profile } = shownState()
  const damaged = JSON.stringify({ ...profile, [field]: bad })
  overwrite('profile', 'profile', damaged)
  for (const damagedRecords of [1, 0]) {
    expect(await launch(disk)).toMatchObject({ damagedRecords })
    expect(shownState().profile).toEqual({ ...profile, ...mended })
  }
  expect(dump(disk)['damaged-progress']).toEqual({ 'profile/profile': damaged })
})

it('quotes the other chapters when one is damaged, and keeps that one out of the backup', async () => {
  overwrite(`content/${bookId}/chapters`, '0', '"The ferry left')
  await launch(disk)
  const { sentences } = await studyCard({ bookId }, 'lantern')
  expect(sentences).toMatchObject([{ chapterIndex: 1 }])
  expect(launchStore.getState().damagedRecords).toBe(1)
  expect(Object.values(dump(disk)['damaged-books'])).toEqual([
    '"The ferry left',
  ])
})

it('can delete a book whose list of chapters is damaged, and keeps its words', async () => {
  overwrite(`content/${bookId}/chapters`, 'list', '[{')
  await launch(disk)
  expect(await loadContent(bookId)).toBeNull()
  await deletionActions.deleteBook(bookId)
  expect(books()).toEqual([])
  expect(Object.keys(shownState().words)).toHaveLength(2)
})

it('refuses data from a newer format, and leaves it untouched', async () => {
  overwrite('profile', 'format', '3')
  overwrite('words', 'lantern', '{"a new":"shape"}')
  const before = dump(disk)
  expect((await launch(disk)).status).toBe('newer-format')
  expect(dump(disk)).toEqual(before)
})

it('says so when the disk cannot be read', async () => {
  disk.readAll = () => Promise.reject(new Error('EIO'))
  expect((await launch(disk)).status).toBe('cannot-open')
})

it('tells a refused write from a fault in the app, and logs the cause of each', async () => {
  const log = []
  keepErrorsWith((entry) => log.push(entry))
  disk.faults.beforeWrite = () => {
    throw new Error('No space left on device')
  }
  expect(await answer('gaunt', 'learn', bookId)).toMatchObject({
    failure: 'write-failed',
  })
  expect(await save(async () => undefined.word)).toMatchObject({
    failure: 'unexpected',
  })
  expect(log).toEqual([
    expect.stringContaining('caused by\nError: No space left on device'),
    expect.stringContaining('TypeError'),
  ])
})

describe('a cloud backup', () => {
  const backUp = () =>
    Object.fromEntries(
      Object.entries(dump(disk)).filter(([store]) => isBackedUp(store)),
    )

  it('holds nothing of the book, also once the book is deleted', async () => {
    const ofTheBook = /brass lantern|Lantern Keeper|Chapter 1/
    expect(JSON.stringify(backUp())).not.toMatch(ofTheBook)
    await deletionActions.deleteBook(bookId)
    expect(JSON.stringify(dump(disk))).toMatch(ofTheBook)
    expect(JSON.stringify(backUp())).not.toMatch(ofTheBook)
  })

  it('restores progress that can be reviewed without the book', async () => {
    const before = shownState()
    expect(await launch(diskWith(backUp()))).toEqual({
      status: 'ready',
      damagedRecords: 0,
    })
    expect(shownState()).toEqual({ ...before, books: [] })
    expect(await recallCard(findWord('hearth'))).toMatchObject({
      sentences: [],
      bookId: undefined,
      dictionaryExample: { text: expect.stringContaining('hearth') },
    })
    expect((await reviewActions.grade(findWord('hearth'), 'good')).ok).toBe(
      true,
    )
  })
})
