import type { Dictionary } from '@/services/dictionary/dictionary'

/** The ids of what is not counted. Their rank is 0, and their lemma empty. */
export const NAME = 0
/** Part of a foreign phrase, though it spells an English word. */
export const FOREIGN = 1
export const NUMBER = 2
export const FIRST_LEMMA_ID = 3

/** A text's lemmas, numbered as they are met. An id means nothing in another text. */
export type LemmaTable = {
  /** These two are by id. An unrecognised lemma's rank is 0. */
  headwords: string[]
  ranks: number[]
  /** By rank, or by spelling for an unrecognised lemma. */
  ids: Map<number | string, number>
}

export const createLemmaTable = (): LemmaTable => ({
  headwords: ['', '', ''],
  ranks: [0, 0, 0],
  ids: new Map(),
})

/** The id of a rank's lemma, or of an unrecognised one; a new id if need be. */
export function lemmaIdOf(
  { headwords, ranks, ids }: LemmaTable,
  key: number | string,
  dictionary: Dictionary,
) {
  let id = ids.get(key)
  if (id === undefined) {
    const isRank = typeof key === 'number'
    ids.set(key, (id = ranks.length))
    ranks[id] = isRank ? key : 0
    headwords[id] = isRank ? dictionary.lemmaAt(key) : key
  }
  return id
}
