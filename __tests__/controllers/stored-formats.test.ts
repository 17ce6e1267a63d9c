import { loadContent } from '@/controllers/content'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { importActions } from '@/controllers/import'
import { launchStore } from '@/controllers/launch'
import { loadReviewCounts } from '@/controllers/review'
import { storage } from '@/controllers/storage'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { ReviewLogSchema } from '@/services/storage/records'

import {
  afterEachWrite,
  books,
  diskWith,
  dump,
  launch,
  recordsIn,
  settled,
  shownState,
} from '../support/running-app'
// What each release wrote. These are never edited; a new format adds a file.
import format1 from './stored/format-1.json'
import format2 from './stored/format-2.json'

function diskOf({ stores, sources }) {
  const bytes = Object.entries(sources).map(([id, text]) => [
    id,
    new TextEncoder().encode(text),
  ])
  return diskWith(stores, new Map(bytes))
}

const recalled = async (lemma) =>
  (await recallCard(findWord(lemma))).sentences.map(({ text }) => text)

it('opens format 2 whole, and changes nothing', async () => {
  const disk = diskOf(format2)
  const stored = (store) => recordsIn(diskOf(format2), store)
  const [ready, cutOff] = stored('books')
  await launch(disk)
  expect(dump(disk)).toEqual(format2.stores)

  expect(books()).toEqual([{ ...cutOff, status: 'failed' }, ready])
  expect(Object.values(shownState().words)).toEqual(stored('words'))
  expect([2, shownState().profile]).toEqual(stored('profile'))
  const logs = await storage().database.getAll('review-logs', ReviewLogSchema)
  expect([...logs.values()]).toEqual(stored('review-logs'))

  const content = await loadContent(ready.id)
  expect(content.chapters[1].foreignSpans).toEqual([42, 49])
  expect(content.findLemma('pain')).toBeUndefined()
  expect(content.findLemma('lantern').countByChapter).toEqual([0, 1, 1, 1])
  expect(await recalled('put up with')).toEqual([
    'He put up with the smoke of the lantern.',
  ])
  expect(await recalled('ember')).toEqual(['One ember was left on her shawl.'])
  expect(await recalled('shawl')).toEqual(['The old woman wore a grey shawl.'])
  expect(launchStore.getState().damagedRecords).toBe(0)

  await importActions.retry(cutOff.id)
  expect(books()[0]).toMatchObject({ status: 'ready', chapterCount: 1 })
})

describe('format 1', () => {
  const stored = (store) => recordsIn(diskOf(format1), store)
  const [ready, cutOff] = stored('books')
  const storedWord = (lemma) => JSON.parse(format1.stores.words[lemma])

  async function migrated(word) {
    const words = { [word.lemma]: JSON.stringify(word) }
    await launch(diskWith({ ...format1.stores, words }))
    return findWord(word.lemma)
  }

  it('opens whole', async () => {
    const disk = diskOf(format1)
    await launch(disk)

    expect(books()).toEqual([{ ...cutOff, status: 'failed' }, ready])
    expect(shownState().words).toEqual({
      shawl: { ...storedWord('shawl'), gradedAt: '2027-01-05T10:00:00.000Z' },
      lantern: {
        ...storedWord('lantern'),
        gradedAt: '2027-01-06T10:00:00.000Z',
      },
      goose: storedWord('goose'),
      ember: storedWord('ember'),
      wick: { ...storedWord('wick'), sourceChapterIndex: undefined },
    })
    expect([1, shownState().profile]).toEqual(stored('profile'))
    expect(dump(disk).profile.format).toBe('2')

    const logs = await storage().database.getAll('review-logs', ReviewLogSchema)
    expect([...logs.values()]).toEqual(stored('review-logs'))
    expect(Object.fromEntries(await loadReviewCounts())).toEqual({
      '2027-01-05': 2,
      '2027-01-06': 1,
    })

    const content = await loadContent(ready.id)
    expect(content.chapters.map(({ title }) => title)).toEqual(
      [1, 2, 3, 4].map((n) => `Chapter ${n}`),
    )
    expect(content.findLemma('lantern')).toMatchObject({
      countTotal: 2,
      countByChapter: [0, 1, 1, 1],
    })
    const { sentences } = await studyCard({ bookId: ready.id }, 'goose')
    expect(sentences).toMatchObject([
      { chapterIndex: 0, text: 'The geese slept.', start: 4, end: 9 },
    ])
    expect(await recalled('wick')).toEqual(['By then the wick was gone.'])
    expect(await recalled('ember')).toEqual([])
    expect(await recalled('shawl')).toEqual([
      'The old woman wore a grey shawl.',
    ])
    expect(launchStore.getState()).toEqual({
      status: 'ready',
      damagedRecords: 0,
    })

    await importActions.retry(cutOff.id)
    expect(books()[0]).toMatchObject({ status: 'ready', chapterCount: 1 })
  })

  it('ends the same after a cut at any write', async () => {
    async function open(disk) {
      if ((await launch(disk)).status !== 'ready') return
      await loadContent(ready.id)
      await settled()
    }
    const whole = diskOf(format1)
    await open(whole)

    let cuts = 0
    const cutRuns = afterEachWrite(format1.stores, open, { launched: false })
    for await (const { disk } of cutRuns) {
      await open(disk)
      expect(dump(disk)).toEqual(dump(whole))
      cuts++
    }
    expect(cuts).toBeGreaterThan(10)
  })

  const [ACTIVE_DAY, IDLE_DAY] = ['05', '02'].map(
    (day) => `2027-01-${day}T10:00:00.000Z`,
  )
  it.each([
    ['ticked to study', 'ember', 'new', ACTIVE_DAY, undefined],
    ['known on a day with no study', 'ember', 'known', IDLE_DAY, undefined],
    ['known on a day of study', 'ember', 'known', ACTIVE_DAY, 3],
    ['being learned', 'ember', 'learning', ACTIVE_DAY, 3],
    ['graded and then reset', 'lantern', 'new', ACTIVE_DAY, 3],
  ])(
    'decides whether a word %s keeps its chapter',
    async (_, lemma, state, addedAt, kept) => {
      const word = { ...storedWord(lemma), state, addedAt }
      const after = await migrated({ ...word, sourceChapterIndex: 3 })
      expect(after.sourceChapterIndex).toBe(kept)
    },
  )

  it('takes no grade from before a word was deleted and added again', async () => {
    const addedAt = '2027-01-07T10:00:00.000Z'
    expect(
      await migrated({ ...storedWord('lantern'), addedAt }),
    ).not.toHaveProperty('gradedAt')
  })

  it.each([
    ['before', IDLE_DAY, ready.id],
    ['after', '2027-01-07T10:00:00.000Z', 'gone'],
  ])(
    'finds the book of a word added %s it was imported again',
    async (_, addedAt, sourceBookId) => {
      const word = { ...storedWord('ember'), addedAt, sourceBookId: 'gone' }
      expect(await migrated(word)).toMatchObject({ sourceBookId })
    },
  )
})
