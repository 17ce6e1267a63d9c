import { formatsCopy } from '@/constants/copy/formats'
import { remembered } from '@/services/formats/remembered'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'

/**
 * What a heading's words announce, from the surest matter to the surest story.
 * - preview: an invitation to read on into another book
 * - apparatus: other matter that may read as story does, such as endnotes or a synopsis
 * - preface: matter, unless it narrates
 * - page: the contents or a copyright page, which story may follow with no heading
 * - leaf: a dedication, an epigraph or a list of pictures, which fills a page at most
 * - essay: "Introduction" or "Notes", which a chapter may be called too
 * - phrase: as likely a chapter's title, such as "A Note on…" or "The End"
 * - story: a prologue, an epilogue or an extra chapter
 */
export type HeadingName =
  | 'preview'
  | 'apparatus'
  | 'preface'
  | 'page'
  | 'leaf'
  | 'essay'
  | 'phrase'
  | 'story'

const OWNER =
  "(?:(?:an?|the) )?(?:(?:author|translator|editor|publisher|reader|teacher)'?s?'? |(?:general|original|historical|biographical|explanatory|introductory|prefatory|selected) )"
const THE_BOOK =
  '(?:the|this) (?:authors?|translat\\w+|editors?|illustrator|publisher|e?-?book|(?:\\w+ )*edition|series|text|type)'
/** "Preface to the Second Edition", "Introduction: A Life", "Appendix B". */
const TAIL = `(?:(?: (?:by|and)\\b| (?:to|on) ${THE_BOOK}| ?[:.,(–—-]| [a-z\\d]\\b| [ivx\\d]+\\b).*)?`
const LINK = '(?:prev(?:ious)?|next|back to|top|(?:table of )?contents|index)'

const END_MARK = 'the end|finis'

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
  [
    'preview',
    whole(
      '.*(?:read on|reading|turn the page) for .*(?:excerpt|extract|preview|peek|first chapter).*|.*sneak peek (?:at|of) .*|.+ .+ teaser',
    ),
  ],
  [
    'apparatus',
    whole(
      `(?:(?:foot|end) ?notes?|answer keys?)${TAIL}|notes? (?:to|on|for) chapter .*|synopsis|plot summary`,
      formatsCopy.contents,
      `(?:previous|prev|next) (?:chapter|page)\\b.*|${LINK}(?:\\W+${LINK})+`,
      '.{0,8}(?:あとがき|解説|あらすじ|ワードリスト|単語|語句|[語訳]注|注釈|[和対全語]訳|問題|解答).{0,8}|注',
    ),
  ],
  [
    'leaf',
    whole(
      'dedication|epigraph|frontispiece|(?:(?:a )?list of (?:the )?)?illustrations',
      "(?:original )?transcriber'?s'? notes?\\b.*",
    ),
  ],
  [
    'preface',
    whole(
      `${OWNER}?(?:preface|foreword|bibliography|glossary|colophon|acknowledge?ments?)${TAIL}`,
      `${OWNER}(?:notes?|introduction|afterword)${TAIL}`,
      `(?:about|meet|(?:an? )?notes? (?:on|about|from)) ${THE_BOOK}`,
      '.{0,8}(?:まえがき|はじめに|使い方).{0,8}',
      '(?:an? |read an |exclusive |bonus )*(?:excerpt|preview|sample chapters?)(?:(?: from| of|:) .*)?',
      "(?:an? )?(?:reading[ -]group|readers?'?s?|book[ -]club|study|discussion|comprehension|teacher's) (?:guide|questions|notes|check).*",
      `(?:activities|exercises?|(?:before|while|after) (?:reading|you read)|(?:key|new) ?words|vocabulary|word ?list|(?:suggested )?further reading)${TAIL}`,
    ),
  ],
  [
    'page',
    whole(
      '(?:table of )?contents?|toc|(?:front |back )?cover(?: page| image)?|(?:half[ -]?)?title[ -]?page|half[ -]?title|(?:front|back) ?matter',
      '(?:un)?copyright(?: page| notice| information| [©\\d].*)?|imprint|printed (?:by|at) .*|表紙|扉|目次|もくじ',
    ),
  ],
  [
    'essay',
    whole(
      `(?:an? |the )?(?:introduction|introductory|afterword|appendix|appendices|chronology)${TAIL}`,
      'notes|index|references|commentary|summary|errata|advertisements?|answers|solutions|questions|quiz|activity(?: \\d.*)?',
      'also (?:by|available)\\b.*|(?:other|more) (?:books|novels|titles) by .*|by the same author.*',
      'credits|permissions|disclaimer|licen[cs]e|dramatis person(?:ae|æ)|(?:list of |cast of |principal |the )?characters|people in th\\w+ story',
      '(?:content|trigger) warnings?|奥付|(?:the \\w+ )?to the readers?|dear readers?|(?:letter |epistle )?dedicatory(?: \\w+)?',
    ),
  ],
  [
    'phrase',
    whole(
      `(?:${OWNER}|an? )?(?:preface|foreword|introduction|afterword|notes?|praise|conversation|interview|letter|word) (?:to|on|for|from|about|by|with) .*`,
      `(?:other \\w+|more(?: \\w+)?|books|novels) (?:by|from) .*|about(?: .*)?|extracts?(?:\\.? \\(.*)?`,
      END_MARK,
    ),
  ],
]

const MAX_LENGTH = 160

/** What a heading such as "Epilogue" or "About the Author" announces. */
export const nameOf = (title: string) => lookUp(title.slice(0, MAX_LENGTH))

const wordsOf = (title: string) =>
  title
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^[^a-z\d\u3040-\u9fff]+|[^a-z\dæ\u3040-\u9fff]+$/g, '')

const lookUp = remembered((title) => {
  const words = wordsOf(title)
  return NAMES.find(([, pattern]) => pattern.test(words))?.[0]
})

/** "Chapter 3" or "Preface", but not a title that could be any phrase. */
export const namesHeading = (text: string) =>
  isPlainlyNumbered(parseNumberedHeading(text)) || nameOf(text) !== undefined

export const isEndMark = (title: string) => whole(END_MARK).test(wordsOf(title))

export const mayBeMatter = ({ name }: { name?: HeadingName }) =>
  ![undefined, 'story'].includes(name)

/** A heading that is more often matter than story. */
export const isMatterName = (name?: HeadingName) =>
  ![undefined, 'phrase', 'story'].includes(name)
