import { loadContent } from '@/controllers/content'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { launchStore } from '@/controllers/launch'
import { loadReviewCounts } from '@/controllers/review'
import { storage } from '@/controllers/storage'
import { importActions } from '@/controllers/stores/import.store'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { ReviewLogSchema } from '@/services/storage/records'

import {
  books,
  diskWith,
  dump,
  launch,
  recordsIn,
  shownState,
} from '../support/running-app'
// What the first release wrote. It is never edited; a new format adds a file.
import format1 from './stored/format-1.json'

it('opens everything stored in format 1', async () => {
  const sources = Object.entries(format1.sources).map(([id, text]) => [
    id,
    new TextEncoder().encode(text),
  ])
  const disk = diskWith(format1.stores, new Map(sources))
  const stored = (store) => recordsIn(diskWith(format1.stores), store)
  await launch(disk)

  const [ready, cutOff] = stored('books')
  expect(books()).toEqual([{ ...cutOff, status: 'failed' }, ready])
  expect(Object.values(shownState().words)).toEqual(stored('words'))
  expect([1, shownState().profile]).toEqual(stored('profile'))

  const logs = await storage().database.getAll('review-logs', ReviewLogSchema)
  expect([...logs.values()]).toEqual(stored('review-logs'))
  expect(Object.fromEntries(await loadReviewCounts())).toEqual({
    '2027-01-05': 2,
    '2027-01-06': 1,
  })

  const content = await loadContent(ready.id)
  expect(content.chapters.map(({ tokenCount }) => tokenCount)).toEqual([
    8, 6, 5, 3,
  ])
  expect(content.findLemma('lantern')).toMatchObject({
    countTotal: 2,
    countByChapter: [0, 1, 1, 1],
  })
  expect((await studyCard({ bookId: ready.id }, 'goose')).sentences).toEqual([
    {
      chapterIndex: 0,
      chapterTitle: 'Chapter 1',
      text: 'The geese slept.',
      start: 4,
      end: 9,
    },
  ])
  const recalled = async (lemma) =>
    (await recallCard(findWord(lemma))).sentences.map(({ text }) => text)
  expect(await recalled('wick')).toEqual(['By then the wick was gone.'])
  expect(await recalled('ember')).toEqual([])
  expect(await recalled('shawl')).toEqual(['The old woman wore a grey shawl.'])

  expect(launchStore.getState()).toEqual({ status: 'ready', damagedRecords: 0 })
  expect(dump(disk)).toEqual(format1.stores)

  await importActions.retry(cutOff.id)
  expect(books()[0]).toMatchObject({ status: 'ready', chapterCount: 1 })
})
