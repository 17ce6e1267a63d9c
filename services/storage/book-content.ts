import { analyseBook } from '@/services/analysis/analyse-book'
import type { BookLemma, LemmaTotal } from '@/services/analysis/book-lemma'
import { dictionary } from '@/services/dictionary/bundled'
import { type Checkpoint, createCheckpoint } from '@/services/pacing'

import type { Database } from './database'
import {
  type Chapter,
  ChaptersSchema,
  ChapterTextSchema,
  LemmaColumnSchema,
  LemmaTotalsSchema,
} from './records'

/** What is stored for a book apart from its Book record. */
export type BookContent = {
  chapters: Chapter[]
  lemmas: BookLemma[]
  findLemma(lemma: string): BookLemma | undefined
  /** One chapter counted alone, so that the refs are its own first uses. Empty when it is damaged. */
  lemmasIn(chapterIndex: number): Promise<BookLemma[]>
  /** Undefined when the record is damaged. */
  readChapter(index: number): Promise<string | undefined>
}

const chapterStore = (bookId: string) => `content/${bookId}/chapters` as const
const lemmaStore = (bookId: string) => `content/${bookId}/lemmas` as const

export function toBookContent(
  chapters: Chapter[],
  lemmas: BookLemma[],
  readChapter: BookContent['readChapter'],
): BookContent {
  const byLemma = new Map<string, BookLemma>()
  lemmas.forEach((record) => byLemma.set(record.lemma, record))

  async function analyseChapter(wanted: number) {
    const text = (await readChapter(wanted)) ?? ''
    // The other chapters stay as blanks, so that the refs carry this one's index.
    const texts = chapters.map(({ index }) => (index === wanted ? text : ''))
    return (await analyseBook(texts, dictionary, createCheckpoint())).lemmas
  }
  const byChapter: Promise<BookLemma[]>[] = []

  return {
    chapters,
    lemmas,
    readChapter,
    lemmasIn: (index) => (byChapter[index] ??= analyseChapter(index)),
    findLemma: (lemma) => byLemma.get(lemma),
  }
}

export async function writeBookContent(
  database: Database,
  bookId: string,
  book: { chapters: Chapter[]; texts: string[]; lemmas: BookLemma[] },
  checkpoint: Checkpoint,
) {
  const column = <Field extends keyof BookLemma>(field: Field) =>
    book.lemmas.map((record) => record[field])
  const [chapters, lemmas] = [chapterStore(bookId), lemmaStore(bookId)]
  const records = [
    ...book.texts.map((value, index) => ({
      store: chapters,
      key: `${index}`,
      value,
    })),
    { store: chapters, key: 'list', value: book.chapters },
    {
      store: lemmas,
      key: 'totals',
      value: { lemma: column('lemma'), countTotal: column('countTotal') },
    },
    { store: lemmas, key: 'countByChapter', value: column('countByChapter') },
    { store: lemmas, key: 'sentenceRefs', value: column('sentenceRefs') },
  ]
  for (const [index, record] of records.entries()) {
    await checkpoint(index / records.length)
    await database.put(record)
  }
}

export async function readLemmaTotals(
  database: Database,
  bookId: string,
): Promise<LemmaTotal[] | undefined> {
  const totals = await database.get(
    lemmaStore(bookId),
    'totals',
    LemmaTotalsSchema,
  )
  return totals?.lemma.map((lemma, index) => ({
    lemma,
    countTotal: totals.countTotal[index],
  }))
}

/** Undefined when a record that the book cannot do without is damaged. */
export async function readBookContent(database: Database, bookId: string) {
  const chapters = await database.get(
    chapterStore(bookId),
    'list',
    ChaptersSchema,
  )
  const totals = await readLemmaTotals(database, bookId)
  const counts = await database.get(
    lemmaStore(bookId),
    'countByChapter',
    LemmaColumnSchema,
  )
  const refs = await database.get(
    lemmaStore(bookId),
    'sentenceRefs',
    LemmaColumnSchema,
  )
  if (
    !chapters ||
    !totals ||
    counts?.length !== totals.length ||
    refs?.length !== totals.length
  )
    return undefined

  const lemmas = totals.map(({ lemma, countTotal }, index) => ({
    lemma,
    countTotal,
    countByChapter: counts[index],
    sentenceRefs: refs[index],
  }))
  const texts: Promise<string | undefined>[] = []
  return toBookContent(
    chapters,
    lemmas,
    (index) =>
      (texts[index] ??= database.get(
        chapterStore(bookId),
        `${index}`,
        ChapterTextSchema,
      )),
  )
}
