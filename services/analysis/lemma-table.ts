import type { WordStream } from './word-stream'

/**
 * A listed lemma's id is its rank. Those of unrecognised lemmas follow the last
 * rank, and these three stand for what is not counted.
 */
export const NAME = 0
/** Part of a foreign phrase, though it spells an English word. */
export const FOREIGN = -1
export const NUMBER = -2
export const FIRST_LEMMA_ID = 1

/** A text's unrecognised lemmas, numbered as they are met. */
export type LemmaTable = { lemmas: string[]; ids: Map<string, number> }

export const createLemmaTable = (): LemmaTable => ({
  lemmas: [],
  ids: new Map(),
})

/** The id of an unrecognised lemma; a new one if need be. */
export function unrecognisedId(
  { unrecognised, dictionary }: WordStream,
  lemma: string,
) {
  let id = unrecognised.ids.get(lemma)
  if (id === undefined)
    unrecognised.ids.set(
      lemma,
      (id = dictionary.size + unrecognised.lemmas.push(lemma)),
    )
  return id
}

/** 0 unless the word is counted as a listed lemma. */
export function rankAt({ lemmaIds, dictionary }: WordStream, position: number) {
  const id = lemmaIds[position]
  return id >= FIRST_LEMMA_ID && id <= dictionary.size ? id : 0
}

/** Empty for what is not counted. */
export function lemmaOfId(
  { unrecognised, dictionary }: WordStream,
  id: number,
) {
  if (id < FIRST_LEMMA_ID) return ''
  return id <= dictionary.size
    ? dictionary.lemmaAt(id)
    : unrecognised.lemmas[id - dictionary.size - 1]
}
