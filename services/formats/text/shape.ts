const SENTENCE_END = /[.!?…:—-]['"’”)\]_*]*$/
const SMALL_WORD =
  /^(?:a|an|and|as|at|but|by|de|for|from|in|into|is|of|off|on|or|over|the|to|under|up|upon|with)$/
const MAX_TITLE_LENGTH = 160
const MAX_PLAIN_TITLE_LENGTH = 60

export const LONGEST_WORD = 30

export const countWords = (line: string) => line.split(' ').length

export const endsSentence = (text: string) => SENTENCE_END.test(text.slice(-5))

export const endsWithAbbreviation = (text: string) =>
  /\b(?:Mrs?|Ms|Dr|St|[A-HJ-Z])\.$/.test(text.slice(-5))

export const startsLowerCase = (text: string) => /^[a-zà-ÿ]/.test(text)

export const opensWithQuote = (text: string) => '“‘"\''.includes(text[0])

/** A capital alone, as a drop cap is. */
export const isInitial = (text: string) => /^['"‘“]?[A-Z]$/.test(text)

/** False for scene breaks, rules and ornaments. */
export const hasWords = (text: string) =>
  /[A-Za-z\dÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]/.test(text)

export const isUpperCase = (text: string) =>
  !/[a-z]/.test(text) && /[A-Z]/.test(text)

/** Short and in capitals or Title Case, and not a line of dialogue. */
export function looksLikeTitle(text: string): boolean {
  if (text.length > MAX_TITLE_LENGTH || /[,;]['"’”]?$/.test(text)) return false
  if (isUpperCase(text)) return true
  if (/^['"‘“].*[.!?—-]['"’”]$/.test(text) || startsLowerCase(text))
    return false
  return text
    .split(' ')
    .every((word) => !startsLowerCase(word) || SMALL_WORD.test(word))
}

/** Title Case between quotation marks. */
export const isQuotedTitle = (text: string) =>
  opensWithQuote(text) && looksLikeTitle(text.replace(/^.|['"’”]$/g, ''))

/** Short and with no full stop, as a title in sentence case is. */
export const couldBeTitle = (text: string) =>
  text.length < MAX_PLAIN_TITLE_LENGTH && !/[.,;:—-]$|[.,!?]['"’”]$/.test(text)

export const isProse = (text: string) =>
  text.length > MAX_TITLE_LENGTH ||
  (endsSentence(text) && !looksLikeTitle(text))

/** A paragraph of narrative, unlike a list of titles run together. */
export const isRunningProse = (text: string) =>
  text.length > MAX_TITLE_LENGTH &&
  (
    text
      .slice(0, 600)
      .match(/ (?:was|were|had|is|are|it|he|she|they|that|not|I) /g) ?? []
  ).length > 1

/** For comparing a heading with its copy in a contents list or a bookmark. */
export const comparable = (text: string) =>
  text.toLowerCase().replace(/[^a-z\d\u3040-\ud7ff]+/g, '')

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?'
const DAY = '\\d{1,2}(?:st|nd|rd|th)?'
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day'
const DATE = new RegExp(
  `^(?:${WEEKDAY},? )?(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}|\\d{1,4}[/.-]\\d{1,2}[/.-]\\d{1,4}|\\d{1,2}/\\d{1,2}|\\d{1,2}月\\d{1,2}日|(?:1[5-9]|20)\\d\\d|${WEEKDAY})(?:,? \\d{4})?(?:[,(: ]+${WEEKDAY}\\)?)?[.:]?$`,
  'i',
)

/** A date alone, as heads a diary's entry. */
export const isDate = (text: string) => DATE.test(text)

const NOTICE =
  /all rights reserved|\bISBN\b|©|\bcopyright,? (?:\(c\)|\d{4}|by)|first published (?:in|by)|library of congress|is a work of fiction|public domain|https?:\/\/|\bwww\./i

/** A publisher's notice. */
export const isNotice = (text: string) => NOTICE.test(text)

const ITEM =
  /^(?:\(?(?:\d{1,3}|[a-h])[.)] |\d{1,2} [A-Z]|\[(?:\d|[A-Z]: )|[□■•・●○] ?[A-Za-z]|- ?[a-z]|[a-z][a-z' -]{1,30}(?: ?\([\w. ]+\))?(?::| [=–—-]| \((?:n|v|adj|adv)\.?\)) )/

/** A numbered question, a note, or a word with its meaning. "- Who?" is dialogue. */
export const isListItem = (text: string) => ITEM.test(text)
