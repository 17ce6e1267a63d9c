import { loadContent, loadTotals } from '@/controllers/content'
import { deletionActions } from '@/controllers/deletion'
import { recallCard } from '@/controllers/flash-cards'
import { launchStore } from '@/controllers/launch'
import { rebuildStore } from '@/controllers/rebuild'
import { storage } from '@/controllers/storage'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { ANALYSIS_VERSION } from '@/services/analysis/analyse-book'
import { dictionary } from '@/services/dictionary/bundled'
import { uninterrupted } from '@/services/pacing'
import { writeBookContent } from '@/services/storage/book-content'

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
  settled,
  shownState,
} from '../support/running-app'

let disk, bookId, fresh
const indexOf = (id) => disk.stores.get(`content/${id}/lemmas`)

/** Leaves the book with the counts that older rules might have given. */
function makeStale(id, stamp = '0/0') {
  const replace = (store, key, ...change) =>
    disk.stores.get(store).set(key, dump(disk)[store][key].replace(...change))
  indexOf(id).set('stamp', JSON.stringify(stamp))
  replace(`content/${id}/lemmas`, 'totals', 'lantern', 'lanthorn')
  replace(`content/${id}/chapters`, 'list', /Count":\d+/g, 'Count":1')
  replace('books', id, /Tokens":\d+/, 'Tokens":3')
}

/** Gives the ids of the books in the order in which their rebuilds end. */
function watchRebuilds() {
  const ended = []
  rebuildStore.subscribe((shares, before) =>
    ended.push(
      ...Object.keys(shares).filter(
        (id) => shares[id] === undefined && before[id] !== undefined,
      ),
    ),
  )
  return ended
}

beforeEach(async () => {
  disk = await install()
  bookId = await importBook()
  await answer('lantern', 'learn', bookId, 1)
  await shelfActions.setCurrentChapter(bookId, 1)
  await shelfActions.setIsName(bookId, 'hearth', true)
  fresh = dump(disk)
})
afterEach(() => jest.restoreAllMocks())

it('counts nothing again while the stamp is fresh', async () => {
  const ended = watchRebuilds()
  await launch(disk)
  expect(await loadContent(bookId)).not.toBeNull()
  expect(ended).toEqual([])
})

it.each([
  ['other rules', `${ANALYSIS_VERSION - 1}/${dictionary.hash}`],
  ['another dictionary', `${ANALYSIS_VERSION}/0`],
])('makes counts from %s what an import gives today', async (_, stamp) => {
  const shown = shownState()
  makeStale(bookId, stamp)
  await launch(disk)
  expect(await loadTotals(bookId)).toContainEqual(
    expect.objectContaining({ lemma: 'lantern' }),
  )
  await settled()
  expect(dump(disk)).toEqual(fresh)
  expect(shownState()).toEqual(shown)
})

it.each([
  'stamp',
  'totals',
  'countByChapter',
  'sentenceRefs',
  'expressions',
  'names',
])('mends a damaged or lost %s, with no report', async (key) => {
  for (const damage of [
    (index) => index.set(key, index.get(key).slice(0, -1)),
    (index) => index.delete(key),
  ]) {
    damage(indexOf(bookId))
    await launch(disk)
    expect((await recallCard(findWord('lantern'))).sentences).toHaveLength(1)
    await settled()
    expect(dump(disk)).toEqual(fresh)
    expect(launchStore.getState().damagedRecords).toBe(0)
  }
})

it('opens the book wherever the writes stop, and mends it at the next launch', async () => {
  makeStale(bookId)
  async function open() {
    const content = await loadContent(bookId)
    await settled()
    expect(content.findLemma('lantern')).toBeDefined()
  }
  let cuts = 0
  for await (const { disk: cut } of afterEachWrite(dump(disk), open)) {
    await launch(cut)
    await open()
    expect(dump(cut)).toEqual(fresh)
    cuts++
  }
  expect(cuts).toBeGreaterThan(8)
})

it('launches first, then shows progress and takes answers meanwhile', async () => {
  makeStale(bookId)
  const stale = dump(disk)
  expect((await launch(disk)).status).toBe('ready')
  expect(dump(disk)).toEqual(stale)

  // Every checkpoint then finds its time slice used up.
  let time = Date.now()
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100))
  const shares = []
  const stop = rebuildStore.subscribe((now) => shares.push(now[bookId]))
  const loading = loadTotals(bookId)
  await shelfActions.setCurrentChapter(bookId, 2)
  expect((await answer('gaunt', 'learn', bookId)).ok).toBe(true)
  expect(rebuildStore.getState()[bookId]).toBeLessThan(1)
  await loading
  await settled()
  stop()

  expect(shares.pop()).toBeUndefined()
  expect(shares).toEqual([...shares].sort((a, b) => a - b))
  expect(new Set(shares).size).toBeGreaterThan(5)
  expect(books()[0].currentChapterIndex).toBe(2)
})

it('counts one book at a time, and the one that the reader opens next', async () => {
  const ids = [bookId]
  for (const end of ['One.', 'Two.'])
    ids.push(await importBook(fileOf(`${Buffer.from(SAMPLE.bytes)} ${end}`)))
  ids.forEach((id) => makeStale(id))
  await launch(disk)
  let time = Date.now()
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100))
  const ended = watchRebuilds()
  const cards = Promise.all(ids.map(loadTotals))
  await new Promise((resume) => setTimeout(resume, 0))
  await Promise.all([cards, loadContent(ids[2])])
  expect(ended).toEqual([ids[0], ids[2], ids[1]])
})

it.each([
  ['the book', () => deletionActions.deleteBook(bookId)],
  ['everything', deletionActions.deleteEverything],
])('writes nothing back when %s is deleted meanwhile', async (_, remove) => {
  makeStale(bookId)
  await launch(disk)
  await Promise.all([loadTotals(bookId), remove()])
  await settled()
  expect(Object.keys(dump(disk)).join()).not.toMatch(/content|books/)
})

it('gives no false counts for a book that has lost a chapter', async () => {
  makeStale(bookId)
  disk.stores.get(`content/${bookId}/chapters`).delete('1')
  await launch(disk)
  expect(await loadTotals(bookId)).toBeNull()
})

it('stores expressions and names, and finds an expression by its key', async () => {
  const { chapters, lemmas, names } = await loadContent(bookId)
  const expression = { ...lemmas[0], lemma: 'by and by' }
  const analysis = { lemmas, names, expressions: [expression] }
  const content = { chapters, analysis }
  await writeBookContent(storage().database, bookId, content, uninterrupted)
  await launch(diskWith(dump(disk)))
  const stored = await loadContent(bookId)
  expect(stored).toMatchObject(analysis)
  expect(stored.findLemma('by and by')).toEqual(expression)
})

it('judges a chapter alone as the whole book was judged', async () => {
  const filler = 'It was late, and they all went home to bed. '.repeat(6)
  const text = [
    'We met Mrs. Reed, and then Reed and Eliza. A reed grew there.',
    'Reed smiled. The reed was broken.',
  ].map((story, index) => `Chapter ${index + 1}\n\n${filler}${story}`)
  const content = await loadContent(await importBook(fileOf(text.join('\n\n'))))
  expect(content.findLemma('reed').countByChapter).toEqual([0, 1, 1, 1])
  expect(await content.lemmasIn(1)).toContainEqual(
    expect.objectContaining({ lemma: 'reed', countByChapter: [1, 1] }),
  )
})
