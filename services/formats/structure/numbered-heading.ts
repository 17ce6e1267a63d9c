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
  /** What stands before "Chapter N", or ''. */
  lead: string
}

/** Words that group chapters, outermost first. */
const GROUP_WORDS = ['volume', 'vol', 'book', 'part', 'act', '部']
/** Words that head a chapter even once. Any other word has to be counted on. */
const CHAPTER_WORDS = ['chapter', 'chap', 'ch', '章', '話']
export const FIXED_WORDS = [...GROUP_WORDS, ...CHAPTER_WORDS]
/** Counted through a book, but never its chapters. */
const OTHER_COUNTS =
  /^(?:the|page|fig|figure|plate|table|map|(?:foot|end)?note|question|exercise|activit(?:y|ie)|quiz|answer|appendix|track)s?$/i

export const MAX_HEADING_LENGTH = 320
const MAX_LEAD_LENGTH = 80
const THE_LAST = 999

const REST = '(\\s*[.:)\\]】–—-]*\\s*)(.*)$'
const pattern = (source: string) => new RegExp(source + REST, 'i')
const CHAPTER_ANYWHERE = pattern(
  `^(.{0,${MAX_LEAD_LENGTH}}?)\\bchapter[.:]? ?(?:#|no\\. ?|the )?(${NUMERAL}|last\\b)`,
)
const WORD_FIRST = pattern(
  `^(${FIXED_WORDS.join('|')}|[a-z]{3,12}(?=:? ))(?![a-z])[.:]? ?#?(?:the )?(${NUMERAL})`,
)
const ORDINAL_FIRST = pattern(
  `^(?:the )?(${ORDINAL}|last(?= chapter)) ([a-z]{3,12})\\b`,
)
const NUMBER_FIRST = pattern(`^()(${NUMERAL})`)
const JAPANESE = pattern(`^第 ?(\\d{1,4}|${KANJI_NUMERAL}) ?([章話部])`)
const ORNAMENT = /^[^A-Za-z\d第'"‘“]+|[#=~•·■-◿★☆\s]+$/g
/** "End of Chapter 3" and "See Chapter 3" only mention one. */
const MENTION = /\b(?:of|to|for|in|on|from|see|next|previous|end)[: ]+$/i

/** Reads "CHAPTER XII. Title", "The Second Book", "Letter 4", "3. Title" or "IV". */
export const parseNumberedHeading = (line: string) =>
  line.length <= MAX_HEADING_LENGTH ? parse(line) : undefined

const parse = remembered((line): NumberedHeading | undefined => {
  const text = line.replace(ORNAMENT, '')
  if (isDate(text)) return undefined
  let match = CHAPTER_ANYWHERE.exec(text)
  if (match && isLead(match[1]))
    return read(['Chapter', ...match.slice(2)], match[1])
  if ((match = JAPANESE.exec(text)))
    return read([match[2], asDigits(match[1]), ':', match[4]])
  if ((match = ORDINAL_FIRST.exec(text)))
    return read([match[2], match[1], match[3], match[4]])
  match = NUMBER_FIRST.exec(text) ?? WORD_FIRST.exec(text)
  return match ? read(match.slice(1)) : undefined
})

/** A volume's number or the book's title may stand before "Chapter N". */
const isLead = (lead: string) =>
  (/ [|–—-] $/.test(lead) || looksLikeTitle(lead.replace(/[,\s]+$/, ''))) &&
  !MENTION.test(lead)

const asDigits = (numeral: string) =>
  `${Number(numeral) || valueOfKanji(numeral)}`

function read([word, numeral, gap, rest]: string[], lead = '') {
  const heading = {
    word: word.toLowerCase(),
    number: numeral.toLowerCase() === 'last' ? THE_LAST : valueOf(numeral),
    notation: notationOf(numeral),
    rest,
    lead,
  }
  if (startsLowerCase(word) || OTHER_COUNTS.test(word)) return undefined
  if (rest === '') return heading
  const isPunctuated = !['', ' ', '-'].includes(gap)
  // "Chapter 3 of the manual…" and "Part two, she said" are prose.
  if (!isPunctuated && /^(?!of \d+$)[a-z,;!?]/.test(rest)) return undefined
  // So are "3.5 miles", "I AM BORN" and "Containing Two Days".
  const isFigure = numeral !== 'I' && heading.notation !== 'words'
  const opensTitle =
    /^['"‘“]?[A-Z]/.test(word + rest) &&
    (isPunctuated || (isFigure && (couldBeTitle(rest) || looksLikeTitle(rest))))
  return needsNoSeries(heading) || opensTitle ? heading : undefined
}

export const isGroupHeading = (heading?: NumberedHeading) =>
  GROUP_WORDS.some((word) => word === heading?.word)

export const isChapterHeading = (heading?: NumberedHeading) =>
  CHAPTER_WORDS.some((word) => word === heading?.word)

/** "Chapter 3" or "Part Two" is a heading even alone, unlike "Room 101" or "1984". */
export const needsNoSeries = (heading?: NumberedHeading) =>
  FIXED_WORDS.some((word) => word === heading?.word)

/** Those, or a number with no word before it. */
export const isPlainlyNumbered = (heading?: NumberedHeading) =>
  heading?.word === '' || needsNoSeries(heading)

export const opensCount = (heading?: NumberedHeading) => heading?.number === 1

export const countsOn = (before?: NumberedHeading, after?: NumberedHeading) =>
  before !== undefined &&
  (after?.number === before.number + 1 || after?.number === THE_LAST)

type Titled = { numbered?: NumberedHeading; title: string }

/** The same for "Chapter 1" and "CHAPTER I. Rain". */
export const keyOf = ({ numbered, title }: Titled) =>
  numbered ? `${numbered.word} ${numbered.number}` : title
