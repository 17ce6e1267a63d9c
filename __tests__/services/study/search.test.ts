import { dictionary } from '@/services/dictionary/bundled'
import { searchWords } from '@/services/study/search'

const ITEMS = ['depart', 'artist', 'art', 'goose', 'lantern', 'color'].map(
  (lemma) => ({ lemma }),
)

it.each([
  ['art', ['art', 'artist', 'depart']],
  ['geese', ['goose']],
  ['colour', ['color']],
  [' ＬＡＮ ', ['lantern']],
  ['ランプ', ['lantern']],
  ['らんぷ', ['lantern']],
  ['ﾗﾝﾌﾟ', ['lantern']],
  ['出発', ['depart']],
  ['.*', []],
  [' ', ITEMS.map(({ lemma }) => lemma)],
])('finds %j', (typed, lemmas) => {
  expect(
    searchWords(ITEMS, typed, dictionary).map(({ lemma }) => lemma),
  ).toEqual(lemmas)
})
