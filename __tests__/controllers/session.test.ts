import { loadContent } from '@/controllers/content'
import { recallCard } from '@/controllers/flash-cards'
import {
  cardOf,
  sessionActions,
  sessionStore,
} from '@/controllers/stores/session.store'
import { findBook, shelfActions } from '@/controllers/stores/shelf.store'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { studyActions } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { chapterToPrepare } from '@/services/study/chapters'
import { explainMiss } from '@/services/study/search'

import { fileOf, importBook, install, shownState } from '../support/running-app'
import { readerWith } from '../support/words'

const CARDS = ['lantern', 'hearth', 'gorse'].map((lemma) => ({
  lemma,
  count: 1,
}))
let bookId

const start = (chapterIndex) =>
  sessionActions.start({
    source: { bookId, chapterIndex },
    list: CARDS,
    cards: CARDS,
  })
const shown = () => cardOf(sessionStore.getState().session)?.lemma
const toPrepare = () => chapterToPrepare(findBook(bookId))

beforeEach(async () => {
  await install()
  bookId = await importBook()
  start(0)
})

describe('taps made while a save is under way', () => {
  it('undo the answer that is being saved, and leave its card working', async () => {
    await sessionActions.answer('lantern', 'learn')
    await Promise.all([
      sessionActions.answer('hearth', 'learn'),
      sessionActions.undo(),
    ])
    expect(Object.keys(shownState().words)).toEqual(['lantern'])
    expect(shownState().profile.newAddedToday).toBe(1)
    expect(shown()).toBe('hearth')
    await sessionActions.answer('hearth', 'know')
    expect(shown()).toBe('gorse')
  })

  it('never answer a card that was not seen', async () => {
    await Promise.all([
      sessionActions.answer('lantern', 'learn'),
      sessionActions.answer('lantern', 'know'),
      sessionActions.skip('lantern'),
    ])
    expect(Object.keys(shownState().words)).toEqual(['lantern'])
    expect(shown()).toBe('hearth')
  })
})

it('pages back and forth without saving anything', async () => {
  const before = shownState()
  await sessionActions.skip('lantern')
  await sessionActions.skip('hearth')
  await sessionActions.undo()
  expect(shown()).toBe('hearth')
  expect(shownState()).toEqual(before)
})

describe('the chapter to prepare', () => {
  it('is the current one until a session on it ends', async () => {
    await sessionActions.answer('lantern', 'learn')
    expect(toPrepare()).toBe(0)
    await sessionActions.stop()
    expect(toPrepare()).toBe(1)
  })

  it('follows the reader, and stays in the book', async () => {
    await shelfActions.setCurrentChapter(bookId, 1)
    expect(toPrepare()).toBe(1)
    await shelfActions.startReading(bookId, 1)
    expect(toPrepare()).toBe(2)
    await shelfActions.startReading(bookId, 2)
    expect(toPrepare()).toBe(2)
  })

  it.each([2, undefined])(
    'is not moved by a session on chapter %s',
    async (index) => {
      start(index)
      await sessionActions.stop()
      expect(toPrepare()).toBe(0)
    },
  )
})

it.each(['new', 'known'])(
  "allows no sentence of a far chapter for a tick to '%s'",
  async (state) => {
    await studyActions.sort(dictionary.find('wick'), state, {
      bookId,
      chapterIndex: 2,
    })
    expect((await recallCard(findWord('wick'))).sentences).toEqual([])
  },
)

it.each([
  ['lanterns', 'marked-name'],
  ['brillig', 'unrecognised'],
  ['O’Hara', 'uncounted'],
  ['goose', 'absent'],
  ['ガチョウ', 'absent'],
  ['lantren', 'no-such-word'],
  ['[(', 'no-such-word'],
])('explains a search for %s as %s', async (typed, miss) => {
  const text =
    'It was brillig, and we saw that O’Hara had a lantern in his hand. '
  const content = await loadContent(await importBook(fileOf(text.repeat(20))))
  expect(
    await explainMiss(content, typed, readerWith({ names: ['lantern'] })),
  ).toBe(miss)
})
