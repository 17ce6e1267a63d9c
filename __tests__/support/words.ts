import { dictionary } from '@/services/dictionary/bundled'
import { startWord } from '@/services/study/word-states'

export const NOW = new Date('2027-03-10T03:00:00.000Z')

export const word = (lemma, fields = {}) => ({
  ...startWord(dictionary.find(lemma), 'new', { bookId: 'book' }, NOW),
  ...fields,
})

export const wordsOf = (...words) =>
  new Map(words.map((own) => [own.lemma, own]))

export const readerWith = (fields = {}) => ({
  dictionary,
  levelRank: 1000,
  words: wordsOf(),
  names: [],
  ...fields,
})

export const totalsOf = (counts) =>
  Object.entries(counts).map(([lemma, countTotal]) => ({ lemma, countTotal }))
