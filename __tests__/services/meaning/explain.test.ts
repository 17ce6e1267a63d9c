import { dictionary } from '@/services/dictionary/bundled'
import { openSentence } from '@/services/meaning/explain'

const open = (marked: string) =>
  openSentence(marked.replace('*', ''), dictionary)
const explain = (marked: string) => open(marked).explain(marked.indexOf('*'))
const explainAlone = (marked: string) =>
  open(marked).explainAlone(marked.indexOf('*'))

it.each([
  ['The cows stood in the *shed.', 'shed', 'n', '小屋'],
  ['She *shed no tears.', 'shed', 'v', '流す'],
  ['The lamps were *dimmed.', 'dim', 'v', '暗く'],
  ['I have a *dim memory of it.', 'dim', 'adj', 'ぼんやり'],
  ['The cattle and other *stock grazed on the farm.', 'stock', 'n', '家畜'],
  ['He was a tall, *spare man.', 'spare', 'adj', 'やせ'],
  ['The sailors climbed the *shrouds to the mast.', 'shroud', 'n', '綱'],
])('%s is %s, %s, %s', (marked, lemma, pos, stem) => {
  expect(explainAlone(marked)).toMatchObject({
    kind: 'word',
    entry: { lemma },
    pos,
    sense: { gloss: expect.stringContaining(stem) },
  })
})

it('is sure of a word with one sense', () => {
  expect(explain('An *aardvark came.')).toMatchObject({ sure: true })
})

it('gives the phrase for a word of it, but not for its object', () => {
  expect(explain('She went in *spite of it.')).toMatchObject({
    kind: 'expression',
    entry: { lemma: 'in spite of' },
    start: 9,
    end: 20,
  })
  expect(explainAlone('She went in *spite of it.').entry.lemma).toBe('spite')
  expect(explain('He *gave the plan up.').entry.lemma).toBe('give up')
  expect(explain('He gave the *plan up.').entry.lemma).toBe('plan')
})

it('takes that inside a phrase for its object', () => {
  expect(explain('Please *pass that on.').sense.gloss).toContain('伝える')
})

it.each([
  ['We met Mrs. *Heron there.', 'name'],
  ['He spoke of a *glorp.', 'unrecognised'],
  ['*…', 'unrecognised'],
])('%s is %s', (marked, kind) => {
  expect(explain(marked).kind).toBe(kind)
})

it('lists the words with their lemmas and expressions', () => {
  const words = open('Then Marwick gave up.').words()
  expect(words.map(({ lemma, expression }) => [lemma, expression])).toEqual([
    ['then', undefined],
    [undefined, undefined],
    ['give', 'give up'],
    ['up', 'give up'],
  ])
})
