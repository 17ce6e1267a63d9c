import { remembered } from '@/services/formats/remembered'
import {
  KANJI_NUMERAL,
  type Notation,
  notationOf,
  NUMERAL,
  ORDINAL,
  valueOf,
  valueOfKanji,
} from '@/services/formats/text/numerals'
import {
  couldBeTitle,
  isDate,
  looksLikeTitle,
  startsLowerCase,
} from '@/services/formats/text/shape'

export type NumberedHeading = {
  /** 'chapter', 'book', 'letter' or any other; '' for a number alone or before a title. */
  word: string
  number: number
  notation: Notation
  /** The title after the number, or ''. */
  rest: string
  /** Other words stand before "Chapter N". */
  hasLead?: boolean
}

/** Words that group chapters, outermost first. */
export const GROUP_WORDS = ['volume', 'vol', 'book', 'part', 'act', '部']
/** Words that head a chapter even once. Any other word has to be counted on. */
const CHAPTER_WORDS = ['chapter', 'chap', 'ch', '章', '話']
/** Counted through a book, but never its chapters. */
const OTHER_COUNTS =
  /^(?:the|page|fig|figure|plate|table|map|(?:foot|end)?note|question|exercise|activit(?:y|ie)|quiz|answer|appendix|track)s?$/i

export const MAX_HEADING_LENGTH = 320
const MAX_LEAD_LENGTH = 80
const THE_LAST = 999

const FIXED_WORD = [...GROUP_WORDS, ...CHAPTER_WORDS].join('|')
const REST = '(\\s*[.:)\\]】–—-]*\\s*)(.*)$'
const pattern = (source: string) => new RegExp(source + REST, 'i')
const CHAPTER_ANYWHERE = pattern(
  `^(.{0,${MAX_LEAD_LENGTH}}?)\\bchapter[.:]? ?(?:#|no\\. ?|the )?(${NUMERAL}|last\\b)`,
)
const WORD_FIRST = pattern(
  `^(?:(${FIXED_WORD})(?![a-z])[.:]? ?|([a-z]{3,12}):? )#?(?:the )?(${NUMERAL})`,
)
const ORDINAL_FIRST = pattern(`^(?:the )?(${ORDINAL}) ([a-z]{3,12})\\b`)
const NUMBER_FIRST = pattern(`^(${NUMERAL})`)
const JAPANESE = pattern(`^第 ?(\\d{1,4}|${KANJI_NUMERAL}) ?([章話部])`)
const ORNAMENT = /^[^A-Za-z\d第'"‘“]+|[#=~•·■-◿★☆\s]+$/g
/** "End of Chapter 3" and "See Chapter 3" only mention one. */
const MENTION = /\b(?:of|to|for|in|on|from|see|next|previous|end)[: ]+$/i

/** Reads "CHAPTER XII. Title", "The Second Book", "Letter 4", "3. Title" or "IV". */
export const parseNumberedHeading = (line: string) =>
  line.length <= MAX_HEADING_LENGTH ? parse(line) : undefined

const parse = remembered((line): NumberedHeading | undefined => {
  const text = line.replace(ORNAMENT, '')
  let match = CHAPTER_ANYWHERE.exec(text)
  if (match && isLead(match[1])) {
    const read = withWord('Chapter', match[2], match[3], match[4])
    return read && { ...read, hasLead: match[1] !== '' }
  }
  if ((match = JAPANESE.exec(text)))
    return {
      word: match[2],
      number: Number(match[1]) || valueOfKanji(match[1]),
      notation: 'digits',
      rest: match[4],
    }
  if (isDate(text)) return undefined
  if ((match = ORDINAL_FIRST.exec(text)))
    return withWord(match[2], match[1], match[3], match[4])
  if ((match = NUMBER_FIRST.exec(text)))
    return withoutWord(match[1], match[2], match[3])
  if ((match = WORD_FIRST.exec(text)))
    return withWord(match[1] ?? match[2], match[3], match[4], match[5])
  return undefined
})

/** A volume's number or the book's title may stand before "Chapter N". */
const isLead = (lead: string) =>
  (/ [|–—-] $/.test(lead) || looksLikeTitle(lead.replace(/[,\s]+$/, ''))) &&
  !MENTION.test(lead)

function withWord(word: string, numeral: string, gap: string, rest: string) {
  // "Chapter 3 of the manual…" and "Part two, she said" are prose.
  const isSentence = gap.trim() === '' && /^(?!of \d+$)[a-z,;!?]/.test(rest)
  if (isSentence || startsLowerCase(word) || OTHER_COUNTS.test(word))
    return undefined
  const read = heading(word.toLowerCase(), numeral, rest)
  // So are "What I Heard" and "Containing Two Days".
  const isPhrase =
    gap === ' ' &&
    !isPlainlyNumbered(read) &&
    (numeral === 'I' || read.notation === 'words')
  // "ACT I ACT II" is a contents list on one line.
  return isPhrase || rest.startsWith(`${word} `) ? undefined : read
}

function withoutWord(numeral: string, gap: string, rest: string) {
  // "two." ends a sentence.
  if (startsLowerCase(numeral) && gap && notationOf(numeral) === 'words')
    return undefined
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
  number: /^last$/i.test(numeral) ? THE_LAST : valueOf(numeral),
  notation: notationOf(numeral),
  rest,
})

export const isGroupHeading = (heading?: NumberedHeading) =>
  heading !== undefined && GROUP_WORDS.includes(heading.word)

export const isChapterHeading = (heading?: NumberedHeading) =>
  heading !== undefined && CHAPTER_WORDS.includes(heading.word)

/** Whether the line needs no series to be read as a heading, unlike "Room 101". */
export const isPlainlyNumbered = (heading?: NumberedHeading) =>
  heading?.word === '' || isChapterHeading(heading) || isGroupHeading(heading)

export const opensCount = (heading?: NumberedHeading) => heading?.number === 1

export const countsOn = (before?: NumberedHeading, after?: NumberedHeading) =>
  before !== undefined &&
  (after?.number === before.number + 1 || after?.number === THE_LAST)
