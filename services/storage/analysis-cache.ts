import {
  type Analysis,
  ANALYSIS_VERSION,
} from '@/services/analysis/analyse-book'
import type { LemmaTotal } from '@/services/analysis/book-lemma'
import { bookNamesSchema } from '@/services/analysis/book-names'
import { dictionary } from '@/services/dictionary/bundled'

import type { Change, Database } from './database'
import {
  ExpressionsSchema,
  LemmaColumnSchema,
  LemmaTotalsSchema,
} from './records'

/** What is derived from a book's text, and can be derived again. */
export type BookIndex = Pick<Analysis, 'lemmas' | 'expressions' | 'names'>

/** Counts made by other rules or from another dictionary are stale. */
const STAMP = `${ANALYSIS_VERSION}/${dictionary.hash}`

const storeOf = (bookId: string) => `content/${bookId}/lemmas` as const

/** The stamp goes first and returns last, so a cut anywhere leaves a stale index. */
export function indexWrites(
  bookId: string,
  { lemmas, expressions, names }: BookIndex,
  alongWith: Change,
): Change[] {
  const write = (key: string, value: unknown) => ({
    store: storeOf(bookId),
    key,
    value,
  })
  const column = <Field extends keyof (typeof lemmas)[number]>(field: Field) =>
    lemmas.map((record) => record[field])
  return [
    write('stamp', undefined),
    alongWith,
    write('totals', {
      lemma: column('lemma'),
      countTotal: column('countTotal'),
    }),
    write('countByChapter', column('countByChapter')),
    write('sentenceRefs', column('sentenceRefs')),
    write('expressions', expressions),
    write('names', names),
    write('stamp', STAMP),
  ]
}

/** Undefined when stale or damaged. */
export async function readLemmaTotals(
  { disk, peek }: Database,
  bookId: string,
): Promise<LemmaTotal[] | undefined> {
  const store = storeOf(bookId)
  if ((await disk.read(store, 'stamp')) !== JSON.stringify(STAMP))
    return undefined
  const totals = await peek(store, 'totals', LemmaTotalsSchema)
  return totals?.lemma.map((lemma, index) => ({
    lemma,
    countTotal: totals.countTotal[index],
  }))
}

/** Undefined when stale or damaged. */
export async function readIndex(
  database: Database,
  bookId: string,
): Promise<BookIndex | undefined> {
  const totals = await readLemmaTotals(database, bookId)
  if (!totals) return undefined
  const store = storeOf(bookId)
  const [counts, refs, expressions, names] = await Promise.all([
    database.peek(store, 'countByChapter', LemmaColumnSchema),
    database.peek(store, 'sentenceRefs', LemmaColumnSchema),
    database.peek(store, 'expressions', ExpressionsSchema),
    database.peek(store, 'names', bookNamesSchema),
  ])
  if (
    counts?.length !== totals.length ||
    refs?.length !== totals.length ||
    !expressions ||
    !names
  )
    return undefined

  const lemmas = totals.map(({ lemma, countTotal }, index) => ({
    lemma,
    countTotal,
    countByChapter: counts[index],
    sentenceRefs: refs[index],
  }))
  return { lemmas, expressions, names }
}
