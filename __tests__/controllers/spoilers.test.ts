import fc from 'fast-check'
import Papa from 'papaparse'

import { deletionActions } from '@/controllers/deletion'
import { exportWords } from '@/controllers/export'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { chapterSentences } from '@/controllers/sentences'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { findWord, wordActions } from '@/controllers/stores/vocabulary.store'
import { studyActions } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'

import {
  answer,
  dump,
  fileOf,
  importBook,
  install,
  launch,
  settled,
} from '../support/running-app'

/** A sentence's start, with the use in brackets. */
const USES = {
  goose: 'She saw the [geese]',
  lantern: 'She saw the [lantern]',
  ember: 'She saw the [embers]',
  wick: 'She saw the [wicks]',
  'put up with': 'She [put up with] it',
  'call off': 'She [called the search off]',
  'design (scheme)': 'She guessed his wicked [designs]',
}
const LEMMAS = Object.keys(USES)
const FILLER = 'It was late, and they all went home to bed. '.repeat(6)

const lemma = fc.constantFrom(...LEMMAS)
/** Chapters, each a list of sentences, each the one word or expression that it uses. */
const plot = fc.array(fc.array(lemma, { maxLength: 14, size: 'max' }), {
  minLength: 2,
  maxLength: 7,
})
const sparsePlot = fc.array(fc.array(lemma, { maxLength: 2 }), {
  minLength: 4,
  maxLength: 7,
})
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries({
      learn: 6,
      move: 4,
      reimport: 2,
      tick: 1,
      reset: 1,
      remove: 1,
      restart: 1,
      rebuild: 1,
    }).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) })),
  ),
  lemma,
  chapter: fc.option(fc.nat(6), { nil: undefined }),
})

const sentenceOf = (own, chapterIndex, position) =>
  `${USES[own].replace(/[[\]]/g, '')} on day ${chapterIndex}0${position} again.`

const markedIn = (own) => USES[own].split(/[[\]]/)[1]

/** Those of which a recall showed a sentence, in any run. */
const recalled = new Set()

const textOf = (chapters) =>
  chapters
    .map(
      (uses, index) =>
        `Chapter ${index + 1}\n\n${FILLER}${uses.map((own, at) => sentenceOf(own, index, at)).join(' ')}`,
    )
    .join('\n\n')

const shown = (sentences) =>
  sentences.map(({ chapterTitle, text, start, end }) => [
    chapterTitle,
    text,
    text.slice(start, end),
  ])

async function holdsFor(chapters, steps) {
  const disk = await install({ dailyNewLimit: 100 })
  const importPlot = () => importBook(fileOf(textOf(chapters)))
  let bookId = await importPlot()
  let current = 0
  /** For each stored word, the chapter on whose card it was answered. */
  const answeredIn = new Map()
  /** What each word showed when a book of its was last deleted. */
  const kept = new Map()

  const earliest = (wanted, last, count, first = 0) =>
    chapters
      .slice(0, last + 1)
      .flatMap((uses, index) =>
        uses.flatMap((own, at) =>
          own === wanted && index >= first
            ? [
                [
                  `Chapter ${index + 1}`,
                  sentenceOf(own, index, at),
                  markedIn(own),
                ],
              ]
            : [],
        ),
      )
      .slice(0, count)

  function dueOnRecall(own) {
    const last = Math.max(answeredIn.get(own) ?? 0, current + 1)
    const allowed = earliest(own, last, 1)
    return allowed.length > 0 ? allowed : (kept.get(own) ?? [])
  }

  async function checkStudy() {
    for (const own of LEMMAS) {
      expect(shown((await studyCard({ bookId }, own)).sentences)).toEqual(
        earliest(own, current + 1, 3),
      )
      expect(await chapterSentences({ bookId }, own)).toEqual([])
      for (const chapterIndex of chapters.keys()) {
        const source = { bookId, chapterIndex }
        expect(shown((await studyCard(source, own)).sentences)).toEqual(
          earliest(own, Math.max(chapterIndex, current), 3),
        )
        expect(shown(await chapterSentences(source, own))).toEqual(
          earliest(own, chapterIndex, 3, chapterIndex),
        )
      }
    }
  }

  async function checkRecall() {
    for (const own of answeredIn.keys()) {
      const due = dueOnRecall(own)
      if (due.length > 0) recalled.add(own)
      expect(shown((await recallCard(findWord(own))).sentences)).toEqual(due)
      const [row] = Papa.parse(await exportWords([findWord(own)], 'csv'), {
        header: true,
      }).data
      expect(row.example).toBe(due[0]?.[1] ?? dictionary.find(own).example)
    }
  }

  async function deleteBook() {
    for (const own of answeredIn.keys()) kept.set(own, dueOnRecall(own))
    await deletionActions.deleteBook(bookId)
    await launch(disk)
    await checkRecall()
    expect(JSON.stringify(dump(disk)).match(/on day/g) ?? []).toHaveLength(
      [...kept.values()].flat().length,
    )
  }

  const actions = {
    move: (_, index = 0) =>
      shelfActions.setCurrentChapter(bookId, (current = index)),
    async learn(own, index) {
      if ((await answer(own, 'learn', bookId, index)).value)
        answeredIn.set(own, index)
    },
    async tick(own, chapterIndex) {
      if (answeredIn.has(own)) return
      const source = { bookId, chapterIndex }
      await studyActions.sort(dictionary.find(own), 'new', source)
      answeredIn.set(own, undefined)
    },
    reset: (own) => wordActions.reset(own),
    async remove(own) {
      answeredIn.delete(own)
      kept.delete(own)
      await wordActions.remove(own)
    },
    restart: () => launch(disk),
    async rebuild() {
      const index = disk.stores.get(`content/${bookId}/lemmas`)
      // Stale refs that were used would quote the wrong word's sentences.
      const refs = JSON.parse(index.get('sentenceRefs')).reverse()
      index.set('sentenceRefs', JSON.stringify(refs)).set('stamp', '"0/0"')
      await launch(disk)
    },
    async reimport(_, index) {
      await deleteBook()
      // In the same book, a chapter carried over would show only the kept sentence.
      if (index !== undefined) chapters = [...chapters].reverse()
      bookId = await importPlot()
      current = 0
      for (const own of answeredIn.keys()) answeredIn.set(own, undefined)
    },
  }
  for (const { kind, lemma: own, chapter: index } of steps) {
    await actions[kind](
      own,
      index === undefined ? index : index % chapters.length,
    )
    await checkStudy()
    await checkRecall()
    await settled()
  }
  await deleteBook()
}

it('shows the earliest allowed sentences and no others, whatever the reader does', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(plot, sparsePlot),
      fc.array(step, { minLength: 4, maxLength: 12 }),
      holdsFor,
    ),
    { seed: 20270109, numRuns: 250 },
  )
  expect(recalled).toEqual(new Set(LEMMAS))
})
