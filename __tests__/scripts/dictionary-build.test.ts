import { buildAsset } from '@/scripts/dictionary/asset'
import { parseEntry } from '@/scripts/dictionary/entries'
import { readSources } from '@/scripts/dictionary/sources'
import { openDictionary } from '@/services/dictionary/dictionary'

const ENTRIES = [
  'burn|2|v 燃える|Wood burns.|v:burned,burnt',
  'burning|3|adj 燃えている|A burning log fell.',
  'favor|3|n 好意|Do me a favor.',
  'goose|4|n ガチョウ|A goose hissed.|n:geese',
  'lantern|5|n ランタン|He lit a lantern.',
  'saw|5|n8 のこぎり；v2 のこぎりで切る|The saw is sharp.',
  'see|1|v 見える|I see it.|v:saw,seen',
  'tire|4|v 疲れさせる|Hills tire me.',
  'tired|1|adj 疲れた|I am tired.',
].map(parseEntry)

const WRITTEN = { entries: ENTRIES, expressions: [], cues: '' }
const sources = readSources()
const asset = buildAsset(WRITTEN, sources)
const dictionary = openDictionary(asset)
const likeliest = (spelling: string) =>
  dictionary.lemmaAt(dictionary.readingsOf(spelling)[0].rank)

it('gives the same asset each time', () => {
  expect(buildAsset(WRITTEN, sources)).toEqual(asset)
})

it('keeps an entry whole, under its rank', () => {
  const frequencyRank = dictionary.rankOf('goose') ?? NaN
  expect(dictionary.size).toBe(ENTRIES.length)
  expect(dictionary.entryAt(frequencyRank)).toEqual({
    lemma: 'goose',
    senses: [
      { pos: 'n', gloss: 'ガチョウ', share: 1, cues: [], hasExample: true },
    ],
    gloss: 'ガチョウ',
    pos: 'n',
    frequencyRank,
    forms: ['geese'],
    example: 'A goose hissed.',
  })
})

it('finds a lemma by its form, but an entry only by its lemma', () => {
  expect(dictionary.lemmaOf('geese')).toBe('goose')
  for (const word of ['geese', 'constructor', ''])
    expect(dictionary.find(word)).toBeUndefined()
})

it('adds regular forms and British spellings', () => {
  expect(dictionary.find('favor')?.forms.sort()).toEqual([
    'favors',
    'favour',
    'favours',
  ])
})

it('lists readings only for a shared spelling, the likeliest first', () => {
  expect(dictionary.readingsOf('lanterns')).toBeUndefined()
  expect(dictionary.readingsOf('saw')).toMatchObject([
    { role: 'past', rank: dictionary.rankOf('see') },
    { role: 'noun', rank: dictionary.rankOf('saw') },
    { role: 'verb', rank: dictionary.rankOf('saw') },
  ])
})

it('prefers the verb to its participle, unless learners meet that first', () => {
  expect(likeliest('burning')).toBe('burn')
  expect(likeliest('tired')).toBe('tired')
})
