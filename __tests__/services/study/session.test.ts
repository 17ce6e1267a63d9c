import { dictionary } from '@/services/dictionary/bundled'
import { inOrder } from '@/services/study/orders'
import { pickSession } from '@/services/study/session'
import { sortingOf } from '@/services/study/sorting'

import { readerWith, word, wordsOf } from '../../support/words'

const LIST = Array.from({ length: 50 }, (_, i) => ({
  lemma: dictionary.lemmaAt(5000 + i),
}))
const readerWho = (states) =>
  readerWith({
    words: wordsOf(
      ...Object.entries(states).map(([i, state]) =>
        word(LIST[i].lemma, { state }),
      ),
    ),
  })

it('holds the top words that today allows, without those known or being learned', () => {
  const reader = readerWho({ 0: 'learning', 1: 'known' })
  expect(pickSession(LIST, reader, 3)).toEqual(LIST.slice(2, 5))
  expect(pickSession(LIST, reader, 100)).toHaveLength(20)
})

it('still offers cards at the limit', () => {
  expect(pickSession(LIST, readerWith(), 0)).toHaveLength(20)
})

it('holds only the marked words of its own list, if there are any', () => {
  const reader = readerWho({ 2: 'new', 40: 'new' })
  expect(pickSession(LIST.slice(10), reader, 20)).toEqual([LIST[40]])
})

it.each([
  ['count', ['wick', 'gorse', 'ember', 'shawl']],
  ['appearance', ['ember', 'wick', 'gorse', 'shawl']],
  ['book-count', ['gorse', 'wick', 'ember', 'shawl']],
])('puts a list in the order by %s', (order, lemmas) => {
  const records = {
    wick: { countTotal: 2, sentenceRefs: [0, 900, 4] },
    gorse: { countTotal: 7, sentenceRefs: [1, 5, 5] },
    ember: { countTotal: 2, sentenceRefs: [0, 40, 5] },
    shawl: undefined,
  }
  const list = Object.keys(records).map((lemma) => ({ lemma }))
  expect(inOrder(list, order, (lemma) => records[lemma])).toEqual(
    lemmas.map((lemma) => ({ lemma })),
  )
})

it.each([
  [{ state: 'new' }, { pile: 'study' }],
  [{ state: 'known' }, { pile: 'know' }],
  [{ state: 'learning' }, { progress: 'learning' }],
  [{ state: 'known', stage: 6 }, { progress: 'known' }],
])('lists %j as %j', (fields, sorting) => {
  const words = wordsOf(word('lantern', fields))
  expect(sortingOf('lantern', readerWith({ words }))).toEqual(sorting)
})
