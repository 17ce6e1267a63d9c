import { remembered } from '@/services/formats/remembered'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'

/**
 * - story: a prologue or an epilogue
 * - essay: prose about the book, which may be long and have sections
 * - notes: the same, but it may also stand between chapters
 * - list: contents or illustrations
 * - page: a page or so, such as a dedication
 * - end: the words that close the story
 */
export type HeadingKind = 'story' | 'essay' | 'notes' | 'list' | 'page' | 'end'

const OWNER =
  "(?:(?:a|an|the) )?(?:(?:author|translator|editor|publisher|transcriber|illustrator|reader|series editor)(?:'?s|s')? |(?:general|original|critical|historical|biographical|bibliographical|editorial|explanatory|textual|introductory|prefatory|preliminary|select|selected|special|brief|new) )?"
/** "Preface to the Second Edition", "Introduction: A Life", "Appendix B". */
const TAIL =
  '(?:(?: (?:to|by|on|of|for|from|about|and)\\b| ?[:.,(–—-]| [a-z\\d]\\b| [ivx]+\\b).*)?'
const READ_ON = '(?:read on|keep reading|turn the page|continue reading) for'
const INVITATION = new RegExp(
  `${READ_ON} .*(?:excerpt|extract|preview|peek|first chapter)`,
  'i',
)

const whole = (...patterns: string[]) =>
  new RegExp(`^(?:${patterns.join('|')})$`)

const KINDS: [HeadingKind, RegExp][] = [
  [
    'story',
    whole(
      '(?:the |bonus |extended )?(?:pro|epi)log(?:ue)?\\b.*',
      `(?:the )?(?:prelude|interlude|finale|coda)${TAIL}`,
      'conclusion',
      'プロローグ|エピローグ',
    ),
  ],
  ['end', whole('the end|finis')],
  [
    'list',
    whole(
      '(?:table of |detailed )?contents?(?: of .*)?',
      '(?:(?:a )?list of (?:the )?)?(?:illustrations|plates|figures|tables|maps)',
      'toc|目次',
    ),
  ],
  [
    'notes',
    whole(
      `${OWNER}(?:foot ?|end ?)notes?${TAIL}`,
      `${OWNER}notes`,
      "(?:original )?transcriber'?s?'? notes?.*",
      '注|注釈',
    ),
  ],
  [
    'essay',
    whole(
      `${OWNER}(?:introduction|introductory|preface|foreword|afterword|appendix|appendices|bibliography|glossary|chronology|acknowledge?ments?)${TAIL}`,
      // A bare "Note" often closes a story in a character's voice.
      `(?!note$)${OWNER}notes?(?: (?:to|on|from|about|by) .*)?`,
      `${OWNER}(?:sketch|notice) of the author.*`,
      'biographical (?:sketch|notice).*|(?:the )?life of the author',
      '(?:index|references|extracts|etymology|vocabulary|word list|commentary|synopsis|(?:plot )?summary|errata|advertisements?)(?: \\(.*)?',
      `${OWNER}to the readers?|dear readers?|(?:a )?(?:letter|word|message) (?:from the author|to (?:the |my )?readers?)`,
      'dedicatory (?:letter|epistle)|(?:letter|epistle) (?:dedicatory|of dedication)',
      '(?:the story )?behind the book|pronunciation guide',
      '(?:suggestions for |suggested )?further reading',
      "(?:an? (?:\\w+ )?)?(?:reading[ -]group|readers?'?s?|book[ -]club|study|discussion|teacher's) (?:guide|questions|notes).*",
      '(?:topics (?:and|&) )?questions (?:(?:and|&) topics )?for (?:discussion|study).*',
      '(?:an? )?(?:conversation|interview|q ?& ?a) with .*',
      '(?:an? |read an |exclusive |bonus |special |sneak )*(?:excerpt|preview|sneak peek|teaser|sample chapters?)(?: (?:from|of|at)\\b.*|:.*)?',
      '(?!(?:the|an?) \\w+$).+ (?:excerpt|teaser|sneak peek)|coming soon.*',
      `${READ_ON} .*|.*${INVITATION.source}.*`,
      'まえがき|あとがき|はじめに|解説|訳者あとがき',
    ),
  ],
  [
    'page',
    whole(
      '(?:front |back )?cover(?: page| image)?|(?:half[ -]?)?title[ -]?page|half[ -]?title|title|frontispiece|front ?matter|back ?matter',
      '(?:un)?copyright(?: page| notice| information| ©.*| \\d.*)?|imprint|colophon|credits|permissions|disclaimer|licen[cs]e|legal notices?',
      'dedication|epigraph|maps?|dramatis person(?:ae|æ)|(?:list of |cast of |principal |the )?characters',
      '(?:content|trigger) warnings?|playlist|meet the author',
      'about|about (?:the |this )?(?:authors?|translators?|editors?|illustrator|publisher|book|e-?book|edition|series|type).*',
      '(?:also|other \\w+|more \\w+|more|books|novels|titles|works) (?:by|from) .*|by the same author.*|also (?:by|available.*)',
      '(?:advance |more )?praise(?: for .*)?|newsletter.*|sign up .*|more info(?:rmation)?|thank you for (?:reading|buying).*',
      '.*project gutenberg.*',
      '表紙|奥付|扉',
    ),
  ],
]

const MAX_LENGTH = 160

/** What a heading such as "Epilogue" or "About the Author" announces. */
export const kindOfHeading = (title: string) =>
  title.length > MAX_LENGTH ? undefined : kindOfTitle(title)

const kindOfTitle = remembered((title) => {
  const name = title
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^[#=[(\s]+|[.:=\])\s]+$/g, '')
  return KINDS.find(([, pattern]) => pattern.test(name))?.[0]
})

/** "Chapter 3" or "Preface", but not a title that could be any phrase. */
export const namesHeading = (text: string) =>
  (parseNumberedHeading(text) ?? kindOfHeading(text)) !== undefined

/** A sentence that heads the preview of another book. */
export const invitesToPreview = (text: string) => INVITATION.test(text)

export function isMatterTitle(title: string): boolean {
  const kind = kindOfHeading(title)
  return kind !== undefined && kind !== 'story'
}
