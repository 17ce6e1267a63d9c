import { remembered } from '@/services/formats/remembered'
import {
  type Notation,
  notationOf,
  NUMERAL,
  ORDINAL,
  valueOf,
} from '@/services/formats/structure/numerals'
import {
  couldBeTitle,
  looksLikeTitle,
  startsLowerCase,
} from '@/services/formats/text/shape'

export type NumberedHeading = {
  /** 'chapter', 'book' and so on; '' for a number alone or before a title. */
  word: string
  number: number
  notation: Notation
  /** The title after the number, or ''. */
  rest: string
}

/** Words that group chapters, outermost first. */
export const GROUP_WORDS = [
  'volume',
  'vol',
  'book',
  'part',
  'phase',
  'epoch',
  'period',
  'narrative',
  'act',
  'epilogue',
]
/** Words that always head a chapter. */
const CHAPTER_WORDS = ['chapter', 'chap', 'ch', 'stave', 'canto']
/** Words that head a chapter where they are numbered in order. */
const OTHER_WORDS = [
  'letter',
  'scene',
  'adventure',
  'story',
  'tale',
  'section',
  'episode',
  'lecture',
  'lesson',
  'unit',
  'day',
  'night',
  'fit',
  'case',
  'essay',
]

/** The number given to "Chapter the Last". */
export const THE_LAST = 999

export const MAX_HEADING_LENGTH = 320
const WORD = `(${[...GROUP_WORDS, ...CHAPTER_WORDS, ...OTHER_WORDS].join('|')})`
const REST = '(\\s*[.:)\\]–—-]*\\s*)(.*)$'
const WORD_FIRST = new RegExp(
  `^${WORD}[.:]? ?(?:the )?(${NUMERAL})${REST}`,
  'i',
)
const ORDINAL_FIRST = new RegExp(
  `^(?:the )?(${ORDINAL}) ${WORD}\\b${REST}`,
  'i',
)
const NUMBER_FIRST = new RegExp(`^(${NUMERAL})${REST}`, 'i')
const LAST_CHAPTER = /^chapter the last\b\W*(.*)$/i
const JAPANESE = /^第(\d{1,4})章\s*(.*)$/
const LEADING_ORNAMENT = '[#=~[(–—•·\\s-]'
const ORNAMENT = new RegExp(`^${LEADING_ORNAMENT}+|[#=~•·\\s]+$`, 'g')
/** Turns most lines away at their first word. */
const HEADING_START = new RegExp(
  `^${LEADING_ORNAMENT}*(?:the )?(?:${WORD}|${NUMERAL}|第)`,
  'i',
)

/** Reads "CHAPTER XII. Title", "The Second Book", "3. Title" or "IV". */
export const parseNumberedHeading = (line: string) =>
  line.length <= MAX_HEADING_LENGTH && HEADING_START.test(line)
    ? parse(line)
    : undefined

const parse = remembered((line): NumberedHeading | undefined => {
  const text = line.replace(ORNAMENT, '')

  let match = WORD_FIRST.exec(text)
  // "Parti" and "Chill" are words, not a word and a numeral.
  if (match && /[^a-z]/i.test(text[match[1].length]))
    return withWord(match[1], match[2], match[3], match[4])
  if ((match = ORDINAL_FIRST.exec(text)))
    return withWord(match[2], match[1], match[3], match[4])
  if ((match = LAST_CHAPTER.exec(text)) && looksLikeTitle(text))
    return heading('chapter', String(THE_LAST), match[1])
  if ((match = JAPANESE.exec(text)))
    return heading('chapter', match[1], match[2])
  if ((match = NUMBER_FIRST.exec(text)))
    return withoutWord(match[1], match[2], match[3])
  return undefined
})

function withWord(word: string, numeral: string, gap: string, rest: string) {
  // "Chapter 3 of the manual…" and "Part two, she said" are prose.
  const isSentence =
    rest !== '' &&
    gap.trim() === '' &&
    (startsLowerCase(rest) || (/^[,;!?]/.test(rest) && !looksLikeTitle(rest)))
  if (isSentence || (startsLowerCase(word) && rest !== '')) return undefined
  return heading(word.toLowerCase(), numeral, rest)
}

function withoutWord(numeral: string, gap: string, rest: string) {
  if (startsLowerCase(numeral)) return undefined
  if (rest === '') return heading('', numeral, '')
  if (!/^['"‘“]?[A-Z]/.test(rest) || gap === '') return undefined
  // "I AM BORN" and "One Day" need punctuation to be a number and a title.
  const isPunctuated = gap.trim() !== '' && gap !== '-'
  const notation = notationOf(numeral)
  const isPlainNumber =
    (notation === 'digits' && couldBeTitle(rest)) ||
    (notation !== 'words' && numeral !== 'I' && looksLikeTitle(rest))
  return isPunctuated || isPlainNumber ? heading('', numeral, rest) : undefined
}

const heading = (word: string, numeral: string, rest: string) => ({
  word,
  number: valueOf(numeral),
  notation: notationOf(numeral),
  rest,
})

export const isGroupHeading = (heading?: NumberedHeading) =>
  heading !== undefined && GROUP_WORDS.includes(heading.word)

export const isChapterHeading = (heading?: NumberedHeading) =>
  heading !== undefined && CHAPTER_WORDS.includes(heading.word)

export const opensCount = (heading?: NumberedHeading) =>
  heading?.number === 1 && !isGroupHeading(heading)
