import { dictionary } from '@/services/dictionary/bundled'
import { searchWords } from '@/services/study/search'

const ITEMS = [
  'depart',
  'artist',
  'art',
  'goose',
  'lantern',
  'color',
  'do',
  'hole',
  'rabbit',
].map((lemma) => ({ lemma }))

it.each([
  ['art', ['art', 'artist', 'depart']],
  ['geese', ['goose']],
  ['colour', ['color']],
  [' ＬＡＮ ', ['lantern']],
  ['ランプ', ['lantern']],
  ['らんぷ', ['lantern']],
  ['ﾗﾝﾌﾟ', ['lantern']],
  ['出発', ['depart']],
  ['didn’t', ['do']],
  ['rabbit-hole', ['hole', 'rabbit']],
  ['artist’s', ['artist']],
  ['.*', []],
  [' ', ITEMS.map(({ lemma }) => lemma)],
])('finds %j', (typed, lemmas) => {
  expect(
    searchWords(ITEMS, typed, dictionary).map(({ lemma }) => lemma),
  ).toEqual(lemmas)
})

it.each(['（古）', '(古)'])("finds a gloss's label typed as %s", (typed) => {
  const find = (lemma) => ({ gloss: lemma === 'art' ? '（古）である' : '古い' })
  expect(searchWords(ITEMS, typed, { find })).toEqual([{ lemma: 'art' }])
})

describe('among expressions', () => {
  const items = [
    'give',
    'up',
    'want',
    'give up on',
    'give up',
    'put up with',
    'call off',
    'want (lack)',
    'I dare say',
  ].map((lemma) => ({ lemma }))

  it.each([
    ['give up', ['give up', 'give up on', 'give', 'up']],
    ['gave', ['give', 'give up on', 'give up']],
    ['put up', ['put up with', 'up']],
    ['called the search off', ['call off']],
    ['gave up', ['give up', 'give up on', 'give', 'up']],
    ['want', ['want', 'want (lack)']],
    ['wanted', ['want', 'want (lack)']],
    ['lack', []],
    ['I dar', ['I dare say']],
    ['我慢', ['put up with']],
  ])('finds %j', (typed, lemmas) => {
    expect(
      searchWords(items, typed, dictionary).map(({ lemma }) => lemma),
    ).toEqual(lemmas)
  })
})
