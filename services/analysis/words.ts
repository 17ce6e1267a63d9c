import type { Dictionary } from '@/services/dictionary/dictionary'

import { lookUpUnlisted } from './unlisted-forms'
import { wordSet } from './word-lists'

/** A word as it stands in a text. */
export type WordSpan = {
  offset: number
  length: number
  written: string
  /** Lower case, without accents or contraction: did for Didn’t. */
  spelling: string
  /** What the contraction or possessive added: n't for Didn’t. */
  clitic: string
  /** The spelling's number in the dictionary; 0 if it is unlisted. */
  place: number
  /** Of one of the spelling's lemmas; undefined if it is unrecognised. */
  rank: number | undefined
  capitalised: boolean
}

/** Latin letters by range: \p{L} is six times slower on Hermes. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ'
const JOINERS = "'’-"

export const RUN_CHARACTERS = `0-9${LETTERS}‘${JOINERS}`

const WORD = new RegExp(
  `[0-9${LETTERS}]+(?:(?:['’]-|[${JOINERS}])[0-9${LETTERS}]+)*`,
  'g',
)
const LAST_APOSTROPHE = /['’]$/
const PLAIN = /^[a-z'-]+$/
const CLITICS = /(?:n't|'(?:s|d|ll|re|ve|m|t|st|em)){1,3}$/
/** An ending that has come loose: it ’ll, the ——th regiment. */
const LOOSE_ENDINGS = wordSet('ll ve re st nd rd th')
const LONGEST_SYLLABLE = 3

/** What is left of a verb that n't has changed. */
const NEGATED = new Map([
  ['wo', 'will'],
  ['ca', 'can'],
  ['sha', 'shall'],
  ["sha'", 'shall'],
  ['hai', 'have'],
  ["hav'", 'have'],
  ['mus', 'must'],
  ['war', 'was'],
  ["wa'", 'was'],
])

/** Not words on their own: re-enter counts as enter unless it is listed. */
const PREFIXES = wordSet('anti co de dis ex mid mis non pre re semi un')

const DIGIT = /\d/

export const isNumber = (spelling: string) => DIGIT.test(spelling)

function normalise(word: string) {
  let lower = word.toLowerCase()
  if (PLAIN.test(lower)) return lower
  lower = lower.replace('’', "'")
  if (PLAIN.test(lower)) return lower
  return lower
    .normalize('NFD')
    .replace(/’/g, "'")
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe')
}

export const isCapitalised = (word: string, spelling: string) =>
  word[0] !== spelling[0] && word[0] !== word[0].toLowerCase()

const spanOf = (
  word: string,
  offset: number,
  spelling: string,
  clitic: string,
  place: number,
  rank: number | undefined,
): WordSpan => ({
  offset,
  length: clitic === "'s" ? word.length - 2 : word.length,
  written: word,
  spelling,
  clitic,
  place,
  rank,
  capitalised: isCapitalised(word, spelling),
})

/** Most of a book's runs are one listed word, which needs no pattern. Otherwise 0. */
export const placeOfRun = (lower: string, dictionary: Dictionary) =>
  lower.length > 1 ? dictionary.placeOf(lower) : 0

function listedWord(text: string, dictionary: Dictionary, offset: number) {
  const lower = text.toLowerCase()
  const place = placeOfRun(lower, dictionary)
  return place === 0
    ? undefined
    : spanOf(text, offset, lower, '', place, dictionary.rankAt(place))
}

/** The words in a text, names, initials and numbers among them. */
export function findWords(text: string, dictionary: Dictionary): WordSpan[] {
  const spans: WordSpan[] = []
  WORD.lastIndex = 0
  for (let match; WORD.lastIndex < text.length && (match = WORD.exec(text));)
    addWord(match[0], match.index, dictionary, spans)
  return spans
}

function addWord(
  word: string,
  offset: number,
  dictionary: Dictionary,
  spans: WordSpan[],
) {
  let spelling = normalise(word)
  let clitic = ''
  let place = dictionary.placeOf(spelling)

  if (place === 0 && spelling.includes("'")) {
    clitic = CLITICS.exec(spelling)?.[0] ?? ''
    spelling = spelling.slice(0, spelling.length - clitic.length)
    if (clitic[0] === 'n') spelling = NEGATED.get(spelling) ?? spelling
    place = dictionary.placeOf(spelling)
  }
  if (place === 0 && spelling.includes('-')) {
    // Older books hyphenate what is now one word: to-day, up-stairs.
    const joined = spelling.split('-').join('')
    place = dictionary.placeOf(joined)
    if (place !== 0) spelling = joined
    else {
      const parts = partsOf(word, offset, dictionary)
      if (!areSyllables(parts)) return parts.forEach((part) => spans.push(part))
    }
  }
  // List marks and stammers are no words. An initial is part of a name.
  if (spelling.length < 2 && spelling !== 'a' && spelling !== 'i') {
    if (!/^[a-z]/.test(word))
      spans.push(spanOf(word, offset, spelling, clitic, place, undefined))
    return
  }
  if (place === 0 && word !== 'St' && LOOSE_ENDINGS.has(spelling)) return

  const rank =
    dictionary.rankAt(place) ?? lookUpUnlisted(spelling + clitic, dictionary)
  spans.push(spanOf(word, offset, spelling, clitic, place, rank))
}

function partsOf(compound: string, offset: number, dictionary: Dictionary) {
  const spans: WordSpan[] = []
  const parts = compound.split('-')
  for (let i = 0, last = parts.length - 1; i <= last; i++) {
    const part = parts[i]
    const word = listedWord(part, dictionary, offset)
    if (i === last || !PREFIXES.has(word?.spelling ?? part.toLowerCase())) {
      if (word) spans.push(word)
      else addWord(part.replace(LAST_APOSTROPHE, ''), offset, dictionary, spans)
    }
    offset += part.length + 1
  }
  return spans
}

/** A cry or a name is one word, whatever its syllables spell: Hil-lo, Sol-leks. */
const areSyllables = (parts: WordSpan[]) =>
  parts.some(({ rank, length }) => rank === undefined && length > 1) &&
  !parts.some(({ spelling }) => isNumber(spelling)) &&
  !parts[parts.length - 1].capitalised &&
  parts.every(
    ({ rank, length }) => rank === undefined || length <= LONGEST_SYLLABLE,
  )
