export type LemmaTotal = { lemma: string; countTotal: number }

/** The lists are flat, since a long book has a million numbers in them. */
export type BookLemma = LemmaTotal & {
  /** chapterIndex, count, chapterIndex, count… in chapter order. */
  countByChapter: number[]
  /** chapterIndex, offset, length… of the lemma's first uses, in book order. */
  sentenceRefs: number[]
}

/** A use of a word; its sentence is the one around it. */
export type SentenceRef = {
  chapterIndex: number
  offset: number
  length: number
}

export const MAX_SENTENCE_REFS = 10

export function countInChapter(
  { countByChapter }: BookLemma,
  chapterIndex: number,
) {
  for (let i = 0; countByChapter[i] <= chapterIndex; i += 2)
    if (countByChapter[i] === chapterIndex) return countByChapter[i + 1]
  return 0
}

export function unpackRefs(flat: number[]): SentenceRef[] {
  const refs: SentenceRef[] = []
  for (let i = 0; i < flat.length; i += 3)
    refs.push({
      chapterIndex: flat[i],
      offset: flat[i + 1],
      length: flat[i + 2],
    })
  return refs
}
