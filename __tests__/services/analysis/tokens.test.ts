import { analyseBook } from '@/services/analysis/analyse-book'
import { dictionary } from '@/services/dictionary/bundled'
import { uninterrupted } from '@/services/pacing'

import { analyse, gives, lemmasOf, tokensOf } from './support'

describe('forms', () =>
  gives([
    ['geese mice children knives', 'goose mouse child knife'],
    ['went ate stopped dying is', 'go eat stop die be'],
    ['happier biggest', 'happy big'],
    ['tell ’em so', 'tell them so'],
    [
      'colour color grey gray realise realize',
      'color color gray gray realize realize',
    ],
    ['constructor prototype length', 'constructor prototype length'],
  ]))

describe('numbers and marks', () =>
  gives([
    ['12 geese on the 3rd, in the 1920s', 'goose on the in the'],
    ['£3.50 — (b) … * * *', ''],
    ['a 12-foot wall', 'a foot wall'],
    ['日本語 lantern λόγος 🙂 heron', 'lantern heron'],
  ]))

describe('names', () => {
  gives([
    ['and Marwick’s dog met MARWICK', 'and dog meet'],
    ['Then I left, and then', 'then I leave and then'],
    ['the HATTER, the Hatter, a hatter', 'the hatter the hatter a hatter'],
    ['the Scarecrow and two scarecrows', 'the scarecrow and two scarecrow'],
    ['Geese hissed at a goose', 'goose hiss at a goose'],
    ['with Anne de Bourgh, von Roe and de la Mole', 'with and'],
    ['the van I saw with van Roe', 'the van I see with'],
    ['oh la, la belle', 'oh la belle'],
    ['in ——shire, ⸺shire, D--shire or this shire', 'in or this shire'],
    ['a ten-ton load', 'a ten ton load'],
    ['with Rikki-tikki', 'with'],
    ['with Émile O’Brien and J. K. Pell', 'with and'],
    ['a half-Welsh, anti-Marwick dog', 'a half dog'],
    ['Isn’t it? it is', 'be it it be'],
  ])

  it('takes lower case in a later chapter as proof', async () => {
    const { tokenCounts } = await analyse('Witch!', 'Toto!', 'a witch')
    expect(tokenCounts).toEqual([1, 0, 2])
  })
})

describe('contractions and possessives', () =>
  gives([
    ["didn’t won't can’t shan’t isn’t", 'do will can shall be'],
    ['I’m I’d they’re we’ll you’ve it’s', 'I I they we you it'],
    ['it ’ll do, hain’t it, warn’t it', 'it do have it be it'],
    ['couldn’t’ve she’d’ve', 'could she'],
    ['the miller’s boat, the sailors’ cook', 'the miller boat the sailor cook'],
    ['ain’t o’clock ’twas', "ain't o'clock twas"],
    ["‘never’ 'never' ’never", 'never never never'],
  ]))

describe('dropped first letters', () => {
  gives([
    ['my ’eel and ’arm, ’bout ’alf-way', 'my heel and harm about halfway'],
    ['’e’s ’fraid it ’asn’t ’appened', 'he afraid it have happen'],
    ['"mind the \'edge," he said', 'mind the hedge he say'],
    ["'mind the 'edge, my 'eel,' he said", 'mind the hedge my heel he say'],
    ['“mind the ‘edge, boy”', 'mind the hedge boy'],
    ["the 'edge' of an ‘old arm’ chair", 'the edge of a old arm chair'],
    ["'yes,' he said, 'and it is old.'", 'yes he say and it be old'],
    ["he said, 'and it is\n'old and ill", 'he say and it be old and ill'],
  ])

  it('are marked with their apostrophe', async () => {
    const tokens = await tokensOf('the ’orse’s ’ead')
    expect(tokens.map(({ marked }) => marked)).toEqual(['the', '’orse', '’ead'])
  })
})

describe('foreign phrases', () => {
  gives([
    ['le chat a mangé le pain, she said', 'le le she say'],
    ['a cook par excellence in pain', 'a cook in pain'],
    ['one small faux pas with the soup', 'one small with the soup'],
    ['the coup de grâce came', 'the de come'],
    ['ma mère is here', 'be here'],
    ['my ma had a chat on par', 'my ma have a chat on par'],
    ['a gloomy café, de old raft', 'a gloomy cafe de old raft'],
  ])

  it('are also those that the book marks', async () => {
    const { lemmas } = await analyseBook(
      ['pain', 'the pain of pain'],
      dictionary,
      uninterrupted,
      undefined,
      [undefined, [4, 8]],
    )
    expect(lemmas[0].sentenceRefs).toEqual([0, 0, 4, 1, 12, 4])
  })
})

describe('dashes and compounds', () =>
  gives([
    [
      'weary—and weary--but cold – wet - dark',
      'weary and weary but cold wet dark',
    ],
    ['a moss-heavy gate', 'a moss heavy gate'],
    ['my brother-in-law’s well-known dog', 'my brother-in-law well-known dog'],
    ['a goin’-home song', 'a go home song'],
    ['to-day up-stairs', 'today upstairs'],
    ['Hil-lo, hol-lo', 'hol-lo'],
    ['Yo-ho-ho, yo-ho-ho, oh-ho', 'yo-ho-ho yo-ho-ho oh-ho'],
    ['oh-oh-oh, a yes-man', 'oh oh oh a yes man'],
    ['no--’cause, no—’cause', 'no because no because'],
    ['a man-cub, a slithy-looking one', 'a man cub a slithy look one'],
    ['un-kissed, b-but', 'kiss but'],
  ]))

describe('accents', () =>
  gives([['café cafés naïve encyclopædia', 'cafe cafe naive encyclopedia']]))

describe('unlisted forms', () =>
  gives([
    ['goin’ runnin’ nothin’', 'go run nothing'],
    ['speaketh criest lov’d', 'speak cry love'],
    [
      'two coxswains, abbeys and apothecaries',
      'two coxswain abbey and apothecary',
    ],
    ['growed whisperings', 'grow whisper'],
    ['a big-chimneyed house', 'a big chimney house'],
  ]))

describe('unrecognised words', () => {
  it('are counted under their own spelling', async () => {
    expect(dictionary.rankOf('slithy')).toBeUndefined()
    expect(await lemmasOf('slithy. Slithy, vous')).toBe('slithy slithy vous')
  })

  gives([['a nanospring, two nanosprings', 'a nanospring two nanospring']])
})

it('marks each word in the form that the book uses', async () => {
  const tokens = await tokensOf('🙂 ‘geese’ didn’t--miller’s moss-heavy café')
  expect(tokens.map(({ marked }) => marked).join(' ')).toBe(
    'geese didn’t miller moss heavy café',
  )
})

describe('an unlisted plural of another spelling, or of a minor noun', () =>
  gives([['the goloshes and eatables', 'the galosh and eatable']]))
