import Papa from 'papaparse'

import { exportWords } from '@/controllers/export'
import { pickFromCard, recallCard, studyCard } from '@/controllers/flash-cards'
import { findWord } from '@/controllers/stores/vocabulary.store'
import { dictionary } from '@/services/dictionary/bundled'

import { answer, fileOf, importBook, install } from '../support/running-app'

const STORY = `Chapter 1

She shed bitter tears. I put up with it.

A lantern hung there. The lantern was old. Nobody lit the lantern.

Chapter 2

Nothing happened that day.

Chapter 3

The gaunt man took the lantern.
`

let bookId
beforeEach(async () => {
  await install()
  bookId = await importBook(fileOf(STORY))
})

const textsOf = ({ sentences }) => sentences.map(({ text }) => text)

it("offers the prepared chapter's sentences only when the card has none of them", async () => {
  const cardIn = (chapterIndex) =>
    studyCard({ bookId, chapterIndex }, 'lantern')
  expect(textsOf((await cardIn(2)).inChapter)).toEqual([
    'The gaunt man took the lantern.',
  ])
  for (const chapterIndex of [0, 1, undefined])
    expect((await cardIn(chapterIndex)).inChapter).toBeUndefined()
})

it("allows no later sentence for a word picked on a far chapter's card", async () => {
  const card = await studyCard({ bookId, chapterIndex: 2 }, 'lantern')
  await pickFromCard(card, dictionary.find('gaunt'), true)
  expect(findWord('gaunt')).toMatchObject({
    state: 'new',
    sourceBookId: bookId,
  })
  expect(textsOf(await recallCard(findWord('gaunt')))).toEqual([])

  await pickFromCard(card, dictionary.find('barn'), true)
  expect(findWord('barn').sourceBookId).toBeUndefined()
})

it('exports the sense of the sentence first, and an expression apart from its word', async () => {
  const lemmas = ['shed', 'put', 'put up with']
  for (const lemma of lemmas) await answer(lemma, 'learn', bookId)
  const { data } = Papa.parse(await exportWords(lemmas.map(findWord), 'csv'), {
    header: true,
    skipEmptyLines: true,
  })
  expect(data.map(({ lemma }) => lemma)).toEqual(lemmas)
  expect(data[0]).toMatchObject({
    gloss: expect.stringMatching(/^[^；]*流す.*；.*小屋/),
    pos: 'v,n',
    example: 'She shed bitter tears.',
  })
  expect(data[2].gloss).toBe(dictionary.find('put up with').gloss)
  expect(data[1].gloss).toMatch(/^（put up with で）/)
})
