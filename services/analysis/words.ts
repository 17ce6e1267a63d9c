import type { Dictionary } from '@/services/dictionary/dictionary'

/** A token, as it stands in a run of text between two spaces. */
export type WordSpan = {
  offset: number
  length: number
  /** Lower case, without accents or contraction: did for Didn’t. */
  spelling: string
  capitalised: boolean
}

/** Latin letters by range: \p{L} is six times slower on Hermes. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ'

const WORD = new RegExp(`[0-9${LETTERS}]+(?:['’‐‑-][0-9${LETTERS}]+)*`, 'g')
const PLAIN = /^[a-z]+$/
const CLITICS = /(?:n't|'(?:s|d|ll|re|ve|m|t|st|em))+$/

const NEGATED = new Map([
  ["won't", 'will'],
  ["can't", 'can'],
  ["shan't", 'shall'],
  ["sha'n't", 'shall'],
])

/** Not words on their own: re-enter counts as enter unless it is listed. */
const PREFIXES = new Set(
  'anti co de dis ex mid mis non pre re semi un'.split(' '),
)

function normalise(word: string) {
  const lower = word.toLowerCase()
  if (PLAIN.test(lower)) return lower
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/[‐‑]/g, '-')
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe')
}

/** The words in a run of text, by "Counting" in docs/choosing-words.md. */
export function findWords(run: string, dictionary: Dictionary): WordSpan[] {
  const spans: WordSpan[] = []
  WORD.lastIndex = 0
  for (let match; (match = WORD.exec(run));)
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
  let length = word.length

  if (dictionary.lemmaOf(spelling) === undefined) {
    if (spelling.includes("'")) {
      if (spelling.endsWith("'s")) length -= 2
      spelling = NEGATED.get(spelling) ?? spelling.replace(CLITICS, '')
    }
    if (spelling.includes('-') && dictionary.lemmaOf(spelling) === undefined) {
      // Older books hyphenate what is now one word: to-day, up-stairs.
      spelling = spelling.replace(/-/g, '')
      if (dictionary.lemmaOf(spelling) === undefined)
        return addParts(word, offset, dictionary, spans)
    }
    if (/\d/.test(spelling)) return
  }
  // Initials, list marks and stammers are no more words than numbers are.
  if (spelling.length < 2 && spelling !== 'a' && spelling !== 'i') return
  spans.push({
    offset,
    length,
    spelling,
    capitalised: word[0] !== word[0].toLowerCase(),
  })
}

function addParts(
  compound: string,
  offset: number,
  dictionary: Dictionary,
  spans: WordSpan[],
) {
  const parts = compound.split(/[‐‑-]/)
  parts.forEach((part, index) => {
    if (index === parts.length - 1 || !PREFIXES.has(part.toLowerCase()))
      addWord(part, offset, dictionary, spans)
    offset += part.length + 1
  })
}
