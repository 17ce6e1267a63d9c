import { isExpression } from '@/services/dictionary/entry'
import type { BookContent } from '@/services/storage/book-content'

import { countsIn } from './chapters'
import { type KeyWord, measureCoverage, type Reader } from './coverage'

/** The two lists of a chapter, or of the whole book. */
export const LIST_KINDS = ['words', 'expressions'] as const

export type ListKind = (typeof LIST_KINDS)[number]

/** A search can mix the two, and then counts as words. */
export const kindOf = (list: { lemma: string }[]): ListKind =>
  list.length > 0 && list.every(({ lemma }) => isExpression(lemma))
    ? 'expressions'
    : 'words'

/** Chosen and ordered as key words are. They have no coverage, and so no target. */
export const keyExpressions = (
  { expressions }: BookContent,
  chapterIndex: number | undefined,
  reader: Reader,
) => measureCoverage(countsIn(expressions, chapterIndex), reader, 0).keyWords

export const countUnstarted = (list: KeyWord[]) =>
  list.filter(({ learning }) => !learning).length
