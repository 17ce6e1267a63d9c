import { findWords } from '@/services/analysis/words'
import type { Dictionary } from '@/services/dictionary/dictionary'
import type { DictionaryEntry } from '@/services/dictionary/entry'

/** A sentence with the place of the word to highlight. */
export type Excerpt = { text: string; start: number; end: number }

const LONGEST_UNFOLDED = 220
const SHOWN_EACH_SIDE = 80

/** A long sentence cut at spaces around its word; a short one as it is. */
export function foldAroundWord(excerpt: Excerpt): Excerpt {
  const { text, start, end } = excerpt
  if (text.length <= LONGEST_UNFOLDED) return excerpt
  const from =
    start > SHOWN_EACH_SIDE
      ? text.lastIndexOf(' ', start - SHOWN_EACH_SIDE) + 1
      : 0
  const to = text.indexOf(' ', end + SHOWN_EACH_SIDE)
  const head = from > 0 ? '… ' : ''
  const shift = head.length - from
  return {
    text: head + (to < 0 ? text.slice(from) : `${text.slice(from, to)} …`),
    start: start + shift,
    end: end + shift,
  }
}

export function dictionaryExcerpt(
  { lemma, forms, example }: DictionaryEntry,
  dictionary: Dictionary,
): Excerpt {
  const isOwn = ({ spelling }: { spelling: string }) =>
    spelling === lemma || forms.includes(spelling)
  const { offset = 0, length = 0 } =
    findWords(example, dictionary).find(isOwn) ?? {}
  return { text: example, start: offset, end: offset + length }
}
