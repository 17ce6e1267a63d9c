import { deletionActions } from '@/controllers/deletion'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { importActions } from '@/controllers/import'
import { reviewActions } from '@/controllers/review'
import { profileActions } from '@/controllers/stores/profile.store'
import { findWord, wordActions } from '@/controllers/stores/vocabulary.store'

import {
  afterEachWrite,
  answer,
  books,
  dump,
  importBook,
  install,
  launch,
  recordsIn,
  SAMPLE,
  setClock,
  shownState,
} from '../support/running-app'

async function restart(disk) {
  expect(await launch(disk)).toEqual({ status: 'ready', damagedRecords: 0 })
  expect(Object.keys(dump(disk))).not.toEqual(
    expect.arrayContaining([
      expect.stringMatching(/journal|clean-ups|arrivals/),
    ]),
  )
}

beforeEach(() => void setClock('2027-03-09T12:00'))
afterEach(() => jest.useRealTimers())

describe.each([
  ['a study action', (bookId) => answer('gaunt', 'learn', bookId, 0)],
  ['a grade', () => reviewActions.grade(findWord('lantern'), 'good')],
  ['a setting', () => profileActions.update({ targetCoverage: 98 })],
  ['deleting a word', () => wordActions.remove('lantern')],
  ['deleting a book', deletionActions.deleteBook],
  ['deleting everything', deletionActions.deleteEverything],
])('%s', (_, act) => {
  const stateOf = async (disk) => ({
    ...shownState(),
    logs: recordsIn(disk, 'review-logs').map(({ id, ...log }) => log),
    counts: dump(disk)['review-counts'],
    content: Object.keys(dump(disk)).filter((store) =>
      store.startsWith('content/'),
    ),
    sentences: await Promise.all(
      Object.values(shownState().words).map(
        async (word) => (await recallCard(word)).sentences,
      ),
    ).then((all) =>
      all
        .flat()
        .map(({ text }) => text)
        .sort(),
    ),
  })
  let bookId, stores, before, after

  beforeEach(async () => {
    const disk = await install()
    bookId = await importBook()
    for (const lemma of ['lantern', 'hearth'])
      await answer(lemma, 'learn', bookId)
    setClock('2027-03-10T12:00')
    stores = dump(disk)
    before = await stateOf(disk)
    await act(bookId)
    after = await stateOf(disk)
  })

  it('is whole or absent after a cut, and whole if it was shown as done', async () => {
    expect(after).not.toEqual(before)
    for await (const { disk, outcome } of afterEachWrite(stores, () =>
      act(bookId),
    )) {
      if (!outcome.ok) expect(before).toMatchObject(shownState())
      await restart(disk)
      expect(outcome.ok ? [after] : [before, after]).toContainEqual(
        await stateOf(disk),
      )
    }
  })

  it('works when tried again after a failed write, with no restart', async () => {
    for await (const { disk, outcome } of afterEachWrite(stores, () =>
      act(bookId),
    )) {
      if (!outcome.ok) expect((await act(bookId)).ok).toBe(true)
      await restart(disk)
      expect(await stateOf(disk)).toEqual(after)
    }
  })
})

it('an import that is cut off is absent, whole, or failed with a Retry that works', async () => {
  const stores = dump(await install())
  const statuses = []
  for await (const { disk } of afterEachWrite(stores, () =>
    importActions.start(SAMPLE),
  )) {
    await restart(disk)
    const [book] = books()
    statuses.push(book?.status)
    if (book) {
      await importActions.retry(book.id)
      await restart(disk)
      expect(books()).toMatchObject([{ status: 'ready', chapterCount: 3 }])
      const { sentences } = await studyCard(
        { bookId: book.id, chapterIndex: 2 },
        'wick',
      )
      expect(sentences).toHaveLength(1)
    } else expect(dump(disk)).toEqual(stores)
    expect(disk.sources.size).toBe(0)
  }
  expect([...new Set(statuses)]).toEqual([undefined, 'failed', 'ready'])
})
