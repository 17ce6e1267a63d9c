import fc from 'fast-check'
import Papa from 'papaparse'

import { deletionActions } from '@/controllers/deletion'
import { exportWords } from '@/controllers/export'
import { recallCard, studyCard } from '@/controllers/flash-cards'
import { chapterSentences } from '@/controllers/sentences'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { findWord, wordActions } from '@/controllers/stores/vocabulary.store'
import { dictionary } from '@/services/dictionary/bundled'

import {
  answer,
  fileOf,
  importBook,
  install,
  launch,
} from '../support/running-app'

const FORMS = {
  goose: 'geese',
  lantern: 'lantern',
  ember: 'embers',
  shawl: 'shawl',
  wick: 'wicks',
  hearth: 'hearth',
}
const LEMMAS = Object.keys(FORMS)
const FILLER = 'It was late, and they all went home to bed. '.repeat(6)

const lemma = fc.constantFrom(...LEMMAS)
/** Chapters, each a list of sentences, each the one word that it uses. */
const plot = fc.array(fc.array(lemma, { maxLength: 14, size: 'max' }), {
  minLength: 2,
  maxLength: 7,
})
const sparsePlot = fc.array(fc.array(lemma, { maxLength: 2 }), {
  minLength: 4,
  maxLength: 7,
})
const chapter = fc.nat(6)
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('move'), chapter }) },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('learn'),
      lemma,
      chapter: fc.option(chapter, { nil: undefined }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constantFrom('reset', 'remove'), lemma }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart') }) },
)

const sentenceOf = (own, chapterIndex, position) =>
  `She saw the ${FORMS[own]} on day ${chapterIndex}0${position} again.`

const textOf = (chapters) =>
  chapters
    .map(
      (uses, index) =>
        `Chapter ${index + 1}\n\n${FILLER}${uses.map((own, at) => sentenceOf(own, index, at)).join(' ')}`,
    )
    .join('\n\n')

async function holdsFor(chapters, steps) {
  const disk = await install({ dailyNewLimit: 100 })
  const bookId = await importBook(fileOf(textOf(chapters)))
  let current = 0
  /** The chapter from whose preview each stored word came. */
  const learnedFrom = new Map()

  const earliest = (wanted, last, count, first = 0) =>
    chapters
      .slice(0, last + 1)
      .flatMap((uses, index) =>
        uses.flatMap((own, at) =>
          own === wanted && index >= first
            ? [[`Chapter ${index + 1}`, sentenceOf(own, index, at), FORMS[own]]]
            : [],
        ),
      )
      .slice(0, count)
  const shownOn = ({ sentences }) =>
    sentences.map(({ chapterTitle, text, start, end }) => [
      chapterTitle,
      text,
      text.slice(start, end),
    ])

  async function checkStudy() {
    for (const own of LEMMAS) {
      expect(shownOn(await studyCard({ bookId }, own))).toEqual(
        earliest(own, current + 1, 3),
      )
      for (const chapterIndex of chapters.keys()) {
        const source = { bookId, chapterIndex }
        expect(shownOn(await studyCard(source, own))).toEqual(
          earliest(own, Math.max(chapterIndex, current), 3),
        )
        expect(
          shownOn({ sentences: await chapterSentences(source, own) }),
        ).toEqual(earliest(own, chapterIndex, 3, chapterIndex))
      }
    }
  }

  async function checkRecall() {
    for (const [own, from = 0] of learnedFrom) {
      const allowed = earliest(own, Math.max(from, current + 1), 1)
      expect(shownOn(await recallCard(findWord(own)))).toEqual(allowed)
      const [row] = Papa.parse(await exportWords([findWord(own)], 'csv'), {
        header: true,
      }).data
      expect(row.example).toBe(allowed[0]?.[1] ?? dictionary.find(own).example)
    }
  }

  const actions = {
    move: (_, index) =>
      shelfActions.setCurrentChapter(bookId, (current = index)),
    async learn(own, index) {
      if ((await answer(own, 'learn', bookId, index)).value)
        learnedFrom.set(own, index)
    },
    reset: wordActions.reset,
    remove: (own) => learnedFrom.delete(own) && wordActions.remove(own),
    restart: () => launch(disk),
  }
  for (const { kind, lemma: own, chapter: index } of steps) {
    await actions[kind](
      own,
      index === undefined ? index : index % chapters.length,
    )
    await checkStudy()
    await checkRecall()
  }

  await deletionActions.deleteBook(bookId)
  await launch(disk)
  await checkRecall()
  const kept = [...learnedFrom].flatMap(([own, from = 0]) =>
    earliest(own, Math.max(from, current + 1), 1),
  )
  expect(
    JSON.stringify(
      [...disk.stores.values()].map((records) => [...records]),
    ).match(/She saw/g) ?? [],
  ).toHaveLength(kept.length)
}

it('shows the earliest allowed sentences and no others, whatever the reader does', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(plot, sparsePlot),
      fc.array(step, { minLength: 4, maxLength: 12 }),
      holdsFor,
    ),
    { seed: 20270109, numRuns: 150 },
  )
})
