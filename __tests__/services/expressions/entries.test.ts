import { readExpressions } from '@/scripts/expressions/entries'
import { readSentence } from '@/services/analysis/read-words'
import { formAt } from '@/services/analysis/word-stream'
import { dictionary } from '@/services/dictionary/bundled'
import {
  searchStretch,
  startSearch,
} from '@/services/expressions/find-expressions'
import { matchPattern } from '@/services/expressions/match-pattern'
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

it('are found by triggers, gates and clues wherever the matcher alone finds them', () => {
  const { patternAt, patternCount } = dictionary.expressions
  const byWord = new Map()
  for (let index = 0; index < patternCount; index++) {
    const { spellings = [], ranks = [] } = patternAt(index).lead
    for (const key of [...spellings, ...ranks])
      byWord.set(key, [...(byWord.get(key) ?? []), index])
  }
  const missed = expressions.filter(({ example }) => {
    const stream = readSentence(example, dictionary)
    const search = startSearch(stream)
    searchStretch(search, 0, stream.lemmaIds.length)
    return [...stream.lemmaIds].some((id, lead) =>
      [id, formAt(stream, lead).spelling]
        .flatMap((key) => byWord.get(key) ?? [])
        .some(
          (index) =>
            matchPattern(stream, patternAt(index), lead) &&
            !search.found.some(
              (own) => own.lead === lead && own.pattern <= index,
            ),
        ),
    )
  })
  expect(missed.map(({ example }) => example)).toEqual([])
})
