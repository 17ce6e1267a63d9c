import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading } from '@/services/dictionary/entry'

import type { LemmaTable } from './lemma-table'
import type { WordSpan } from './words'

/**
 * What parts a word from the one before, as flags: ,” is PAUSE | QUOTE. They
 * rise in strength, so `gap >= STOP` finds any stop.
 */
export const SPACE = 0
export const HYPHEN = 1
/** A comma, dash, colon, bracket or any other mark. */
export const PAUSE = 2
export const QUOTE = 4
/** Not the stop of a title or an initial: Mr. J. Pell. */
export const STOP = 8
/** Also at a chapter's start. */
export const PARAGRAPH = 16

/** It has a capital, and is not I. */
export const MAY_BE_NAME = 1
export const ALL_CAPITALS = 2
/** The neighbours choose its lemma. */
export const HAS_RIVALS = 4
/** It may be foreign, or part of a name. */
export const MAY_BE_UNCOUNTED = 8

/** One distinct way of writing a word, with what holds wherever it stands. */
export type Form = Omit<WordSpan, 'offset'> & {
  capitalised: boolean
  /** What it is unless its place says otherwise. */
  lemmaId: number
  /** Its kind for the word before it, and for the word after: I’ll is I, then will. */
  kind: number
  closingKind: number
  /** The word that is joined to it, such as n't, if any. */
  contraction: string
  /** Those that it can have, as bits in the order of ROLES. */
  roles: number
  /** Why rules look at its uses one by one, as the flags above. */
  doubts: number
  mayBeForeign: boolean
  mayBeNamePart: boolean
  /** Filled when first needed. */
  readings: Reading[] | null
}

/** A text with each of its words decided. Names and numbers keep a position. */
export type WordStream = {
  texts: string[]
  dictionary: Dictionary
  /** For a single sentence, these two also hold those of other sentences. */
  forms: Form[]
  unrecognised: LemmaTable
  /** Each chapter's first position, and last the number of positions. */
  chapterStarts: number[]
  /** These four are by position, in book order. */
  formIds: Int32Array
  /** Within the chapter's text. */
  offsets: Int32Array
  /** See lemma-table.ts. */
  lemmaIds: Int32Array
  /** One more, which is the gap after the last word. */
  gaps: Uint8Array
  /** Filled by `roleIndexAt`. */
  roles: Uint8Array | undefined
}

export const formAt = ({ forms, formIds }: WordStream, position: number) =>
  forms[formIds[position]]

export function chapterAt({ chapterStarts }: WordStream, position: number) {
  let low = 0
  for (let high = chapterStarts.length - 1; high - low > 1;) {
    const middle = (low + high) >> 1
    if (chapterStarts[middle] <= position) low = middle
    else high = middle
  }
  return low
}
