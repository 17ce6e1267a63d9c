import { analyseBook } from '@/services/analysis/analyse-book'
import { unpackRefs } from '@/services/analysis/book-lemma'
import { dictionary } from '@/services/dictionary/bundled'
import { uninterrupted } from '@/services/pacing'

export const analyse = (...chapters: string[]) =>
  analyseBook(chapters, dictionary, uninterrupted)

/** A short text's tokens in order, each with its lemma and the text it marks. */
export async function tokensOf(text: string) {
  const { lemmas } = await analyse(text)
  return lemmas
    .flatMap(({ lemma, sentenceRefs }) =>
      unpackRefs(sentenceRefs).map(({ offset, length }) => ({
        lemma,
        offset,
        marked: text.slice(offset, offset + length),
      })),
    )
    .sort((a, b) => a.offset - b.offset)
}

export const lemmasOf = async (text: string) =>
  (await tokensOf(text)).map(({ lemma }) => lemma).join(' ')

export const gives = (cases: [text: string, lemmas: string][]) =>
  it.each(cases)('%s → %s', async (text, lemmas) => {
    expect(await lemmasOf(text)).toBe(lemmas)
  })
