import { dictionary } from '@/services/dictionary/bundled'
import { pickSession } from '@/services/study/session'
import { sortingOf } from '@/services/study/sorting'

import { readerWith, word, wordsOf } from '../../support/words'

const KEY_WORDS = Array.from({ length: 50 }, (_, i) => ({
  lemma: dictionary.entryAt(5000 + i).lemma,
  learning: i === 0,
}))

it('holds the top words that today allows, without those being learned', () => {
  expect(pickSession(KEY_WORDS, wordsOf(), 3)).toEqual(KEY_WORDS.slice(1, 4))
  expect(pickSession(KEY_WORDS, wordsOf(), 100)).toHaveLength(20)
})

it('still offers cards at the limit, for "Know it"', () => {
  expect(pickSession(KEY_WORDS, wordsOf(), 0)).toHaveLength(20)
})

it('holds only the marked words, if there are any', () => {
  const words = wordsOf(word(KEY_WORDS[40].lemma, { state: 'new' }))
  expect(pickSession(KEY_WORDS, words, 20)).toEqual([KEY_WORDS[40]])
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
