import { analyseBook } from '@/services/analysis/analyse-book'
import type { BookLemma } from '@/services/analysis/book-lemma'
import { dictionary } from '@/services/dictionary/bundled'
import { type Checkpoint, createCheckpoint } from '@/services/pacing'

import { type BookIndex, indexWrites } from './analysis-cache'
import type { Database } from './database'
import { type Chapter, ChaptersSchema, ChapterTextSchema } from './records'

/** What is stored for a book apart from its Book record. */
export type BookContent = BookIndex & {
  chapters: Chapter[]
  /** A word or an expression. */
  findLemma(lemma: string): BookLemma | undefined
  /** One chapter's words and expressions, with its own first uses as their refs. */
  lemmasIn(chapterIndex: number): Promise<BookLemma[]>
  /** Undefined when the record is damaged. */
  readChapter(index: number): Promise<string | undefined>
}

const chapterStore = (bookId: string) => `content/${bookId}/chapters` as const

export function toBookContent(
  chapters: Chapter[],
  { lemmas, expressions, names }: BookIndex,
  readChapter: BookContent['readChapter'],
): BookContent {
  const byLemma = new Map<string, BookLemma>()
  for (const records of [lemmas, expressions])
    records.forEach((record) => byLemma.set(record.lemma, record))

  async function analyseChapter(wanted: number) {
    const text = (await readChapter(wanted)) ?? ''
    // The other chapters stay as blanks, so that the refs carry this one's index.
    const texts = chapters.map(({ index }) => (index === wanted ? text : ''))
    const spans = chapters.map(({ index, foreignSpans }) =>
      index === wanted ? foreignSpans : undefined,
    )
    const own = await analyseBook(
      texts,
      dictionary,
      createCheckpoint(),
      names,
      spans,
    )
    return own.lemmas.concat(own.expressions)
  }
  const byChapter: Promise<BookLemma[]>[] = []

  return {
    chapters,
    lemmas,
    expressions,
    names,
    readChapter,
    lemmasIn: (index) => (byChapter[index] ??= analyseChapter(index)),
    findLemma: (lemma) => byLemma.get(lemma),
  }
}

/** With no `texts`, the stored ones stay and only their counts are replaced. */
export async function writeBookContent(
  database: Database,
  bookId: string,
  book: { chapters: Chapter[]; texts?: string[]; analysis: BookIndex },
  checkpoint: Checkpoint,
) {
  const { chapters, texts = [], analysis } = book
  const store = chapterStore(bookId)
  const records = [
    ...texts.map((value, index) => ({ store, key: `${index}`, value })),
    ...indexWrites(bookId, analysis, { store, key: 'list', value: chapters }),
  ]
  for (const [index, record] of records.entries()) {
    await checkpoint(index / records.length)
    await database.put(record)
  }
}

export const readChapterList = (database: Database, bookId: string) =>
  database.get(chapterStore(bookId), 'list', ChaptersSchema)

/** Reads each chapter's text once, when it is first asked for. */
export function chapterReader(database: Database, bookId: string) {
  const texts: Promise<string | undefined>[] = []
  return (index: number) =>
    (texts[index] ??= database.get(
      chapterStore(bookId),
      `${index}`,
      ChapterTextSchema,
    ))
}
