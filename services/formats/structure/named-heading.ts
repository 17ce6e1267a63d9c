import { remembered } from '@/services/formats/remembered'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'

/**
 * What a heading's words announce.
 * - story: a prologue, an epilogue or an extra chapter
 * - end: the words that close the story
 * - page: a page or so that no novel has as a chapter, such as the contents
 * - apparatus: the same at any length, such as a preface or an answer key
 * - essay: usually about the book, such as "Introduction" or "Notes"
 * - phrase: as likely a chapter's title, such as "A Note on…"
 */
export type HeadingName =
  'story' | 'end' | 'page' | 'apparatus' | 'essay' | 'phrase'

const OWNER =
  "(?:(?:an?|the) )?(?:(?:author|translator|editor|publisher|(?:original )?transcriber|illustrator|reader|teacher)(?:'?s|s')? |(?:general|original|critical|historical|biographical|editorial|explanatory|textual|introductory|prefatory|selected) )"
const THE_BOOK =
  '(?:the|this) (?:authors?|translat\\w+|editors?|illustrator|publisher|e?-?book|(?:\\w+ )*edition|series|text|type)'
/** "Preface to the Second Edition", "Introduction: A Life", "Appendix B". */
const TAIL = `(?:(?: (?:by|and)\\b| (?:to|on) ${THE_BOOK}| ?[:.,(–—-]| [a-z]\\b| \\d| [ivx]+\\b).*)?`

const EXCERPT =
  '(?:an? |read an |exclusive |bonus )*(?:excerpt|preview|sample chapters?)(?: (?:from|of)\\b.*|:.*)?'
const TEASER =
  '.*(?:read on|keep reading|turn the page|continue reading) for .*(?:excerpt|extract|preview|peek|first chapter).*|.*\\b(?:teaser|sneak peek)\\b.*'
const LINK = '(?:prev(?:ious)?|next|back to|top|(?:table of )?contents|index)'

const whole = (...patterns: string[]) =>
  new RegExp(`^(?:${patterns.join('|')})$`)

const NAMES: [HeadingName, RegExp][] = [
  [
    'story',
    whole(
      '(?:the |bonus |extended )?(?:(?:pro|epi)log(?:ue)?|prelude|interlude|intermission|omake|finale|coda)\\b.*',
      '(?:side|after|bonus|extra|special|final)(?: ?(?:story|chapter|episode|scene)\\b| \\d|:).*',
      'conclusion|プロローグ|エピローグ|[序終]章.*|番外編.*',
    ),
  ],
  ['end', whole('the end|finis')],
  [
    'page',
    whole(
      '(?:table of )?contents?|toc|(?:(?:a )?list of (?:the )?)?illustrations',
      '(?:front |back )?cover(?: page| image)?|(?:half[ -]?)?title[ -]?page|half[ -]?title|frontispiece|front ?matter|back ?matter',
      '(?:un)?copyright(?: page| notice| information| ©.*| \\d.*)?|imprint|colophon|dedication|epigraph',
      'also (?:by|available)\\b.*|by the same author.*|(?:content|trigger) warnings?',
      `(?:previous|prev|next) (?:chapter|page)\\b.*|${LINK}(?:\\W+${LINK})+`,
      '表紙|奥付|扉|目次|もくじ',
    ),
  ],
  [
    'apparatus',
    whole(
      `${OWNER}?(?:preface|foreword|bibliography|glossary|acknowledge?ments?|foot ?notes?|end ?notes?)${TAIL}`,
      `${OWNER}(?:notes?|introduction|afterword)${TAIL}`,
      `(?:about|meet|(?:an? )?notes? (?:on|about|from)) ${THE_BOOK}`,
      "(?:an? )?(?:reading[ -]group|readers?'?s?|book[ -]club|study|discussion|comprehension|teacher's) (?:guide|questions|notes|check).*",
      TEASER,
      `(?:activities|exercises?|answer keys?|(?:before|while|after) (?:reading|you read)|key ?words|new words|vocabulary|word ?list|(?:suggested )?further reading)${TAIL}`,
      '.{0,8}(?:まえがき|あとがき|はじめに|解説|あらすじ|使い方|ワードリスト|単語|語注|語句|注釈|訳注|[和対全語]訳|問題|解答).{0,8}|注',
    ),
  ],
  [
    'essay',
    whole(
      `(?:an? |the )?(?:introduction|introductory|afterword|appendix|appendices|chronology)${TAIL}`,
      'notes|index|references|commentary|synopsis|(?:plot )?summary|errata|advertisements?|answers|solutions|questions|quiz|activity(?: \\d.*)?',
      EXCERPT,
      'credits|permissions|disclaimer|licen[cs]e|dramatis person(?:ae|æ)|(?:list of |cast of |principal |the )?characters|people in (?:the|this) story',
      '(?:the \\w+ )?to the readers?|(?:letter|epistle) dedicatory|dedicatory (?:letter|epistle)',
    ),
  ],
  [
    'phrase',
    whole(
      `(?:${OWNER}|an? )?(?:preface|foreword|introduction|afterword|appendix|notes?|praise|conversation|interview|q ?& ?a|letter|word|message) (?:to|on|for|from|about|by|with) .*`,
      'contents of .*|(?:advance|more) praise.*',
      '(?:other \\w+|more \\w+|more|books|novels|titles|works) (?:by|from) .*|more info(?:rmation)?',
      'about(?: .*)?|dear readers?|maps?|title|praise|extracts?|questions for .*|coming soon.*|newsletter.*|sign up .*|thank you for .*',
    ),
  ],
]

const MAX_LENGTH = 160

/** What a heading such as "Epilogue" or "About the Author" announces. */
export const nameOf = (title: string) =>
  title.length > MAX_LENGTH ? undefined : lookUp(title)

const lookUp = remembered((title) => {
  const words = title
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^[^a-z\d\u3040-\u9fff]+|[^a-z\dæ\u3040-\u9fff]+$/g, '')
  return NAMES.find(([, pattern]) => pattern.test(words))?.[0]
})

/** "Chapter 3" or "Preface", but not a title that could be any phrase. */
export const namesHeading = (text: string) =>
  isPlainlyNumbered(parseNumberedHeading(text)) || nameOf(text) !== undefined

const PREVIEW = whole(EXCERPT, TEASER)

/** Pages of another book, which read as story does. */
export const announcesPreview = (title: string) =>
  PREVIEW.test(title.toLowerCase())

export const isMatterName = (name?: HeadingName) =>
  name !== undefined && name !== 'story'
