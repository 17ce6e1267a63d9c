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
const CLITICS = /(?:n't|'(?:s|d|ll|re|ve|m|t|st|em)){1,3}$/g
/** An ending that has come loose: it ’ll, the ——th regiment. */
const LOOSE_ENDINGS = wordSet('ll ve re st nd rd th')
/** Any more plain letters than this are a word, listed or not. */
export const LONGEST_FRAGMENT = 2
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

export const isPrefix = (lower: string) => PREFIXES.has(lower)

const DIGIT = /\d/

export const isNumber = (spelling: string) => DIGIT.test(spelling)

function normalise(word: string) {
  const lower = word.toLowerCase().replace('’', "'")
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

/** Hermes makes an object of constants in one step, and any other field by field. */
function spanOf(
  word: string,
  offset: number,
  spelling: string,
  clitic: string,
) {
  const span: WordSpan = {
    offset: 0,
    length: 0,
    written: '',
    spelling: '',
    clitic: '',
    place: 0,
    rank: 0,
  }
  span.offset = offset
  span.length = clitic === "'s" ? word.length - 2 : word.length
  span.written = word
  span.spelling = spelling
  span.clitic = clitic
  return span
}

/** The words found so far in a text. */
type Found = { spans: WordSpan[]; dictionary: Dictionary }

function addListed(
  { spans, dictionary }: Found,
  span: WordSpan,
  place: number,
) {
  span.place = place
  span.rank = dictionary.rankAt(place)
  spans[spans.length] = span
}

/** The words in a text, names, initials and numbers among them. */
export function findWords(text: string, dictionary: Dictionary): WordSpan[] {
  const found: Found = { spans: [], dictionary }
  WORD.lastIndex = 0
  for (let match; WORD.lastIndex < text.length && (match = WORD.exec(text));)
    addWord(found, match[0], match.index)
  return found.spans
}

function addWord(found: Found, word: string, offset: number) {
  const { placeOf } = found.dictionary
  let spelling = normalise(word)
  let clitic = ''
  let place = placeOf(spelling)

  const apostrophe = place === 0 ? spelling.indexOf("'") : -1
  if (apostrophe >= 0) {
    CLITICS.lastIndex = apostrophe - 1
    clitic = CLITICS.exec(spelling)?.[0] ?? ''
    spelling = spelling.slice(0, spelling.length - clitic.length)
    if (clitic[0] === 'n') spelling = NEGATED.get(spelling) ?? spelling
    place = placeOf(spelling)
  }
  if (place === 0) addUnlisted(found, word, offset, spelling, clitic)
  else addListed(found, spanOf(word, offset, spelling, clitic), place)
}

function addUnlisted(
  found: Found,
  word: string,
  offset: number,
  spelling: string,
  clitic: string,
) {
  const { spans, dictionary } = found
  if (spelling.includes('-')) {
    // Older books hyphenate what is now one word: to-day, up-stairs.
    const joined = spelling.replaceAll('-', '')
    const place = dictionary.placeOf(joined)
    if (place !== 0)
      return addListed(found, spanOf(word, offset, joined, clitic), place)
    const first = spans.length
    addParts(found, word, offset)
    const parts = spans.slice(first)
    if (!areSyllables(parts) && !areOneCry(parts, dictionary)) return
    spans.length = first
  }
  // List marks and stammers are no words. An initial is part of a name.
  const isLetter = spelling.length < 2
  if (isLetter ? /^[a-z]/.test(word) : isLooseEnding(word, spelling)) return

  const span = spanOf(word, offset, spelling, clitic)
  span.rank = isLetter
    ? undefined
    : lookUpUnlisted(spelling + clitic, dictionary)
  spans[spans.length] = span
}

const isLooseEnding = (word: string, spelling: string) =>
  word !== 'St' && LOOSE_ENDINGS.has(spelling)

function addParts(found: Found, compound: string, offset: number) {
  const parts = compound.split('-')
  for (let i = 0, last = parts.length - 1; i <= last; i++) {
    const part = parts[i]
    const lower = part.toLowerCase()
    if (i === last || !isPrefix(lower)) {
      const place = found.dictionary.placeOf(lower)
      if (place === 0) addWord(found, part.replace(LAST_APOSTROPHE, ''), offset)
      else addListed(found, spanOf(part, offset, lower, ''), place)
    }
    offset += part.length + 1
  }
}

/** A cry or a name is one word, whatever its syllables spell: Hil-lo, Sol-leks. */
function areSyllables(parts: WordSpan[]) {
  let hasUnrecognised = false
  for (let i = 0; i < parts.length; i++) {
    const { rank, length, spelling } = parts[i]
    if (rank ? length > LONGEST_SYLLABLE : isNumber(spelling)) return false
    hasUnrecognised ||= rank === undefined && length > 1
  }
  const last = parts[parts.length - 1]
  return hasUnrecognised && !isCapitalised(last.written, last.spelling)
}

export const isInterjection = (
  rank: number | undefined,
  { mainPosAt }: Dictionary,
) => rank !== undefined && mainPosAt(rank) === 'int'

/** So are interjections, unless they repeat one: yo-ho-ho, but not oh-oh-oh. */
const areOneCry = (parts: WordSpan[], dictionary: Dictionary) =>
  parts.every(({ rank }) => isInterjection(rank, dictionary)) &&
  parts.some(({ rank }) => rank !== parts[0].rank)
