import { deletionActions } from '@/controllers/deletion'
import { importActions } from '@/controllers/import'
import { reviewActions } from '@/controllers/review'
import { recallSentences } from '@/controllers/sentences'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { isBackedUp } from '@/services/storage/disk'

import {
  afterEachWrite,
  answer,
  books,
  diskWith,
  dump,
  fileOf,
  importBook,
  install,
  launch,
  SAMPLE,
} from '../support/running-app'

const FILLER = 'It was late, and they all went home to bed. '.repeat(6)
const bookOf = (...stories) =>
  fileOf(
    stories
      .map((story, index) => `Chapter ${index + 1}\n\n${FILLER}${story}`)
      .join('\n\n'),
  )
const LATE_LANTERN = bookOf('', '', 'A lantern hung by the door.')

const recalled = async (lemma) =>
  (await recallSentences(findWord(lemma))).map(({ text }) => text)

let disk, firstId

beforeEach(async () => {
  disk = await install()
  firstId = await importBook()
  await answer('lantern', 'learn', firstId, 0)
  await answer('wick', 'learn', firstId, 2)
  await reviewActions.grade(findWord('wick'), 'good')
})

it.each([
  ['deleted', () => deletionActions.deleteBook(firstId)],
  [
    'missing from a restored backup',
    () => {
      const stores = Object.entries(dump(disk))
      const backup = stores.filter(([store]) => isBackedUp(store))
      return launch(diskWith(Object.fromEntries(backup)))
    },
  ],
])('gives a book that was %s its words again', async (_, lose) => {
  const [{ sourceChapterIndex, ...wick }, sentences] = [
    findWord('wick'),
    await recalled('lantern'),
  ]
  await lose()
  const sourceBookId = await importBook()
  expect(sourceChapterIndex).toBe(2)
  expect(findWord('wick')).toEqual({ ...wick, sourceBookId })
  expect(await recalled('lantern')).toEqual(sentences)
})

it('leaves alone the words of a book on the shelf, and those that the new book lacks', async () => {
  await importBook(LATE_LANTERN)
  expect(findWord('lantern').sourceBookId).toBe(firstId)
  await deletionActions.deleteBook(firstId)
  await launch(disk)
  expect(findWord('lantern').sourceBookId).toBe(firstId)

  const nextId = await importBook(bookOf('The wick smoked.', ''))
  expect(findWord('wick').sourceBookId).toBe(nextId)
  expect(findWord('lantern').sourceBookId).toBe(firstId)
})

it('takes in an expression, but only where the new book uses it as one', async () => {
  await answer('put up with', 'learn', firstId)
  await deletionActions.deleteBook(firstId)
  await importBook(bookOf('She put it up there with care.', ''))
  expect(findWord('put up with').sourceBookId).toBe(firstId)

  const nextId = await importBook(bookOf('She puts up with him.', ''))
  expect(findWord('put up with').sourceBookId).toBe(nextId)
  expect(await recalled('put up with')).toEqual(['She puts up with him.'])
})

it('keeps the old sentence until the new book has an allowed one', async () => {
  const old = await recalled('lantern')
  expect(old).toHaveLength(1)
  await deletionActions.deleteBook(firstId)
  await deletionActions.deleteBook(await importBook(LATE_LANTERN))
  const nextId = await importBook(LATE_LANTERN)
  expect(await recalled('lantern')).toEqual(old)
  await shelfActions.setCurrentChapter(nextId, 1)
  expect(await recalled('lantern')).toEqual(['A lantern hung by the door.'])
})

it('has moved the words if and only if the book is there, after a cut at any write', async () => {
  await deletionActions.deleteBook(firstId)
  const start = () => importActions.start(SAMPLE)
  for await (const { disk: cut } of afterEachWrite(dump(disk), start)) {
    await launch(cut)
    const home = books().find(({ status }) => status === 'ready')?.id ?? firstId
    for (const lemma of ['lantern', 'wick'])
      expect(findWord(lemma).sourceBookId).toBe(home)
  }
})

it('does not return a name to the reviews when its book is deleted', async () => {
  await shelfActions.setIsName(firstId, 'wick', true)
  await deletionActions.deleteBook(firstId)
  await launch(disk)
  expect(findWord('wick').dueAt).toBeUndefined()
  expect(findWord('lantern').dueAt).toBeDefined()
})
