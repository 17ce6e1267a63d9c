import { loadContent } from '@/controllers/content'
import { importActions } from '@/controllers/import'
import { movePiece } from '@/controllers/put-back'
import { importStore } from '@/controllers/stores/import.store'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { isSameWork } from '@/services/import/same-work'

import { books, dump, fileOf, install, launch } from '../support/running-app'

const FILE = fileOf(
  'Preface\n\nThe heron waited.\n\nChapter 1\n\nThe miller walked home.\n\nChapter 2\n\nHis wife lit a lamp.',
)
let disk

async function importAfresh() {
  disk = await install()
  await importActions.start(FILE)
}
beforeEach(importAfresh)

/** The one book on the shelf, after checking that nothing else is on the disk. */
async function wholeBook() {
  await launch(disk)
  const [book, ...others] = books()
  const content = await loadContent(book.id)
  const stray = Object.keys(dump(disk)).filter(
    (store) => store.startsWith('content/') && !store.includes(book.id),
  )
  expect([...others, ...stray]).toEqual([])
  expect(content.chapters).toHaveLength(book.chapterCount)
  expect(Boolean(content.findLemma('heron'))).toBe(book.chapterCount === 3)
  return book
}

it('counts a piece that is put back, and keeps what the reader typed', async () => {
  await shelfActions.setDetails(books()[0].id, { title: 'The Mill' })
  expect(await movePiece('Preface')).toMatchObject({ ok: true })
  expect(importStore.getState()).toMatchObject({
    bookId: books()[0].id,
    putBack: ['Preface'],
  })
  expect(await wholeBook()).toMatchObject({
    title: 'The Mill',
    chapterCount: 3,
    leftOut: [],
  })
})

it('takes it out again', async () => {
  await movePiece('Preface')
  await movePiece('Preface')
  expect(await wholeBook()).toMatchObject({
    chapterCount: 2,
    leftOut: ['Preface'],
  })
})

it.each([
  ['the screen is left', () => importActions.close()],
  [
    'the disk stops',
    () => {
      throw new Error('ENOSPC')
    },
  ],
])('leaves one whole book, at whichever write %s', async (_, interrupt) => {
  const counts = new Set()
  for (let writes = 0, left = -1; left < 0; writes++) {
    await importAfresh()
    left = writes
    disk.faults.beforeWrite = () => --left < 0 && interrupt()
    await movePiece('Preface')
    disk.faults.beforeWrite = () => {}
    expect(importStore.getState().moving).toBeUndefined()
    counts.add((await wholeBook()).chapterCount)
  }
  expect([...counts]).toEqual([2, 3])
})

it.each([
  [{ title: 'THE MILL', author: 'Pell, A. (Annie)' }, true],
  [{ title: 'The Mill' }, true],
  [{ title: 'The Mill', author: 'Tom Roe' }, false],
  [{ title: 'The Ford', author: 'Ann Pell' }, false],
])('tells whether %j is The Mill by Ann Pell', (details, isSame) => {
  const book = { ...books()[0], title: 'The Mill', author: 'Ann Pell' }
  expect(
    isSameWork(book, { ...books()[0], ...details, fingerprint: 'other' }),
  ).toBe(isSame)
})
