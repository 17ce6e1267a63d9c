import type { BookContent } from '@/services/storage/book-content'

import { countsIn } from './chapters'
import { type KeyWord, measureCoverage, type Reader } from './coverage'

/** The two lists of a chapter, or of the whole book. */
export const LIST_KINDS = ['words', 'expressions'] as const

export type ListKind = (typeof LIST_KINDS)[number]

/** Chosen and ordered as key words are. They have no coverage, and so no target. */
export const keyExpressions = (
  { expressions }: BookContent,
  chapterIndex: number | undefined,
  reader: Reader,
) => measureCoverage(countsIn(expressions, chapterIndex), reader, 0).keyWords

export const countUnstarted = (list: KeyWord[]) =>
  list.filter(({ learning }) => !learning).length
