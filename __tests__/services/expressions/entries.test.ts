import { readExpressions } from '@/scripts/expressions/entries'
import { dictionary } from '@/services/dictionary/bundled'
import { openSentence } from '@/services/meaning/explain'

const expressions = readExpressions('dictionary/expressions')

it('are all in the asset; if not, run `pnpm dictionary`', () => {
  expect(dictionary.expressions.lemmas).toEqual(
    expressions.map(({ lemma }) => lemma),
  )
})

it('are each found in their own example', () => {
  const unmatched = expressions.filter(
    ({ lemma, example }) =>
      !openSentence(example, dictionary)
        .words()
        .some(({ expression }) => expression === lemma),
  )
  expect(unmatched.map(({ lemma, example }) => `${lemma}: ${example}`)).toEqual(
    [],
  )
})

it('are found by a tap on each of their words, as in the whole sentence', () => {
  const missed = expressions.flatMap(({ example }) =>
    openSentence(example, dictionary)
      .words()
      .filter(
        ({ start, expression }) =>
          expression &&
          openSentence(example, dictionary).explain(start).kind !==
            'expression',
      )
      .map(({ start }) => `${example} at ${start}`),
  )
  expect(missed).toEqual([])
})

it('are known from the band of their level', () => {
  const BANDS = [1000, 2000, 3000, 5000, 8000, 12_000, 20_000]
  const strays = expressions.filter(({ lemma, level }) => {
    const rank = dictionary.rankOf(lemma)
    return BANDS.filter((band) => band < rank).length !== level - 1
  })
  expect(strays).toEqual([])
})
