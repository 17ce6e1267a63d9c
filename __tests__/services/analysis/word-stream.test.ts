import {
  FOREIGN,
  lemmaOfId,
  NAME,
  NUMBER,
} from '@/services/analysis/lemma-table'
import { readSentence, readWords } from '@/services/analysis/read-words'
import {
  chapterAt,
  HYPHEN,
  PARAGRAPH,
  PAUSE,
  QUOTE,
  SPACE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'
import { dictionary } from '@/services/dictionary/bundled'
import { uninterrupted } from '@/services/pacing'

import { analyse } from './support'

const SPECIAL = { [NAME]: 'NAME', [FOREIGN]: 'FOREIGN', [NUMBER]: 'NUMBER' }

const decided = (stream: WordStream) =>
  [...stream.lemmaIds]
    .map((id) => SPECIAL[id] ?? lemmaOfId(stream, id))
    .join(' ')

it.each([
  ['Presently Mr. Reed saw 12 geese.', 'presently NAME NAME see NUMBER goose'],
  ['Geese met the Hatter and Buck.', 'goose meet the hatter and NAME'],
  ['Marwick made a faux pas.', 'NAME make a FOREIGN FOREIGN'],
  ['', ''],
])('judges a sentence alone: %s', (text, lemmas) => {
  expect(decided(readSentence(text, dictionary))).toBe(lemmas)
})

it('judges a sentence as its book does', async () => {
  const { names } = await analyse('Presently Mrs. Reed cut a reed.')
  const stream = readSentence('Reed ran. Presently he fell.', dictionary, names)
  expect(decided(stream)).toBe('NAME run presently he fall')
})

it.each([
  ['one two', SPACE],
  ['moss-heavy', HYPHEN],
  ['one, two', PAUSE],
  ['one--two', PAUSE],
  ['one - two', PAUSE],
  ['one ‘two’', QUOTE],
  ['one,” two', PAUSE | QUOTE],
  ['one. Two', STOP],
  ['one\ntwo', PARAGRAPH],
  ['Mr. Pell', SPACE],
  ['J. Pell', SPACE],
  ['miller’s boat', SPACE],
  ['sailors’ boat', SPACE],
  ['goin’ home', SPACE],
  ['tell ’em', SPACE],
])('parts the words of %j by %i', (text, gap) => {
  expect([...readSentence(text, dictionary).gaps]).toEqual([
    PARAGRAPH,
    gap,
    PARAGRAPH,
  ])
})

it('finds the chapter of a position, past empty ones', async () => {
  const texts = ['', 'one two', '', '', 'three', '']
  const { stream } = await readWords(texts, dictionary, uninterrupted)
  expect([0, 1, 2].map((at) => chapterAt(stream, at))).toEqual([1, 1, 4])
})
