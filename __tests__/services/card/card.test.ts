import {
  familiarMeaning,
  labelOf,
  orderSenses,
} from '@/services/card/card-senses'
import { readBookSentence, readExample } from '@/services/card/card-sentence'
import { isLacked, lookUp } from '@/services/card/look-up'
import { dictionary } from '@/services/dictionary/bundled'
import { describeSenses } from '@/services/dictionary/senses'

const reader = { dictionary, levelRank: 3000, words: new Map(), names: [] }
const textOf = ({ text }, { start, end }) => text.slice(start, end)

/** The card's own word is in [brackets]. */
function sentenceOf(lemma, marked) {
  const text = marked.replace(/[[\]]/g, '')
  const place = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 }
  return readBookSentence(
    { text, ...place },
    dictionary.find(lemma),
    dictionary,
    undefined,
  )
}

const sensesOf = (lemma, ...marked) =>
  orderSenses(
    dictionary.find(lemma),
    marked.map((own) => sentenceOf(lemma, own).meaning),
  )

const wordOf = (sentence, text) =>
  sentence.words.find((word) => textOf(sentence, word) === text)

describe('senses', () => {
  it('lead in the order of the sentences that use them, and none is lost', () => {
    const [noun, verb] = ['The cows were in the [shed].', 'She [shed] tears.']
    const leading = (senses) =>
      senses.filter(({ leads }) => leads).map(({ pos }) => pos)
    expect(leading(sensesOf('shed', noun, verb, noun))).toEqual(['n', 'v'])
    const senses = sensesOf('shed', verb)
    expect(senses[0]).toMatchObject({ pos: 'v', leads: true })
    expect(leading(senses)).toEqual(['v'])
    expect(senses).toHaveLength(dictionary.find('shed').senses.length)
  })

  it("lead with the example's when the book gives no sentence", () => {
    expect(sensesOf('shed')[0]).toMatchObject({ hasExample: true, leads: true })
  })

  it('give the phrase that holds the word, and only once', () => {
    const marked = 'We went in [spite] of the rain.'
    const entry = dictionary.find('spite')
    expect(labelOf(entry, sentenceOf('spite', marked).meaning)).toMatch(
      /in spite of.*かかわらず/,
    )
    const glosses = sensesOf('spite', marked).map(({ gloss }) => gloss)
    expect(glosses[0]).toContain('かかわらず')
    expect(glosses.filter((own) => own.includes('かかわらず'))).toHaveLength(1)
    expect(sensesOf('put', 'I cannot [put] up with it.')[0].gloss).toContain(
      'put up with',
    )
  })

  it('label no sentence that is unclear, or is read as another word', () => {
    const entry = dictionary.find('shed')
    const { meaning } = sentenceOf('shed', 'The cows were in the [shed].')
    expect(labelOf(entry, { ...meaning, sure: true })).toBe(meaning.sense.gloss)
    expect(labelOf(entry, { ...meaning, sure: false })).toBeUndefined()
    expect(sentenceOf('saw', 'She [saw] him.').meaning).toBeUndefined()
    expect(sensesOf('saw', 'She [saw] him.')[0].leads).toBe(true)
  })

  it('put an unfamiliar sense beside the familiar one', () => {
    const want = { lemma: 'want (lack)', ...describeSenses('n 欠如、不足') }
    expect(familiarMeaning(want, dictionary)).toEqual({
      lemma: 'want',
      gloss: dictionary.find('want').senses[0].gloss,
      isUsual: true,
    })
    expect(
      familiarMeaning(dictionary.find('put up with'), dictionary),
    ).toBeUndefined()
  })

  it('never call a rarer sense the usual one', () => {
    const means = { lemma: 'means (method)', ...describeSenses('n 手段、方法') }
    expect(familiarMeaning(means, dictionary)).toMatchObject({
      gloss: expect.stringContaining('財力'),
      isUsual: false,
    })
  })
})

describe("the dictionary's example", () => {
  const highlightOf = (entry) => {
    const example = readExample(entry, dictionary)
    return textOf(example, example)
  }

  it.each([
    ['goose', 'Two Geese flew by.', 'Geese'],
    ['art', 'They parted over art.', 'art'],
    ['put up with', 'She puts up with the noise.', 'puts up with'],
  ])('highlights %s', (lemma, example, shown) =>
    expect(highlightOf({ ...dictionary.find(lemma), example })).toBe(shown),
  )

  it('has a highlight for every expression', () => {
    const { lemmas } = dictionary.expressions
    expect(lemmas.filter((key) => !highlightOf(dictionary.find(key)))).toEqual(
      [],
    )
  })
})

describe('looking up', () => {
  it('marks the words that the reader lacks, apart from the card’s own', () => {
    const sentence = sentenceOf('lantern', 'A gaunt man lit a [lantern].')
    const marked = (own) =>
      sentence.words
        .filter((word) => isLacked(word, own))
        .map((word) => textOf(sentence, word))
    expect(marked(reader)).toEqual(['gaunt'])
    const words = new Map([['gaunt', { state: 'known' }]])
    expect(marked({ ...reader, words })).toEqual([])
  })

  it('reaches an object that stands inside an expression', () => {
    const sentence = sentenceOf('gather up', 'She [gathered the coins up].')
    expect(sentence.words.map((word) => textOf(sentence, word))).toEqual([
      'She',
      'the',
      'coins',
    ])
  })

  it('explains by itself a hard word that only stands inside a phrase', () => {
    const text = 'He took a downright fancy to the lantern.'
    const marking = (own) => text.replace(own, `[${own}]`)
    expect(sentenceOf('downright', marking('downright')).meaning.kind).toBe(
      'word',
    )
    for (const sentence of [
      sentenceOf('lantern', marking('lantern')),
      sentenceOf('take a fancy to', marking('took a downright fancy to')),
    ])
      expect(
        lookUp(wordOf(sentence, 'downright'), sentence, reader).meaning.entry
          .lemma,
      ).toBe('downright')
  })

  it.each([
    ['faint', 'A [faint] voice spoke faintly.', 'faintly'],
    ['goose', 'One [goose] led the geese.', 'geese'],
    ['happy', 'One [happy] man met an unhappy one.', 'unhappy'],
    ['spite', 'We went in [spite] of the rain.', 'of'],
    ['put up with', 'I [put up with] him, and she puts up with me.', 'puts'],
  ])('withholds what would answer %s', (lemma, marked, tapped) => {
    const sentence = sentenceOf(lemma, marked)
    const word = wordOf(sentence, tapped)
    expect(lookUp(word, sentence, reader, lemma).kind).toBe('withheld')
    expect(lookUp(word, sentence, reader).kind).toBe('meaning')
    expect(lookUp(sentence.words[0], sentence, reader, lemma).kind).toBe(
      'meaning',
    )
  })

  it('takes a word that the reader has marked as a name for one', () => {
    const sentence = sentenceOf('lantern', 'The heather hid a [lantern].')
    const names = ['heather']
    expect(
      lookUp(wordOf(sentence, 'heather'), sentence, { ...reader, names }),
    ).toEqual({ kind: 'name' })
  })
})
