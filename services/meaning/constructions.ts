import {
  formAt,
  QUOTE,
  SPACE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'
import type { PartOfSpeech } from '@/services/dictionary/entry'
import type { Construction } from '@/services/dictionary/sense-cues'
import {
  closingTraitsAt,
  isModifierAt,
  isNounAt,
  isPassiveAt,
  LONGEST_NOUN_PHRASE,
  nounPhraseAfter,
  NOWHERE,
  opensClause,
  runsOn,
  subjectOf,
  wordBefore,
} from '@/services/grammar/phrases'
import { roleAt } from '@/services/grammar/roles'
import { closingTraitsOf, traitsAt } from '@/services/grammar/usage'
import {
  BE,
  DETERMINER,
  LINKING,
  NEGATIVE,
  NUMERAL,
  POSSESSIVE,
  REFLEXIVE,
} from '@/services/grammar/word-kinds'

/** A word or an expression in a sentence, taken as one part of speech. */
export type Use = {
  stream: WordStream
  pos: PartOfSpeech
  first: number
  last: number
  /** Where an object would start: after the verb of give it up. */
  objectAfter: number
}

const NEGATION_REACH = 4
const QUOTE_REACH = 3
/** Words that hardly occur in fiction after about 1950. */
const OLD_WORDS =
  /\b(?:upon|shall|whom|thou|thee|thy|thus|nay|ere|whilst|hath|to-(?:day|morrow|night))\b|;/i

/** The first word of a noun's phrase, past its adjectives: a, his, three. */
export function openerOf({ stream, first }: Use) {
  for (let at = first - 1; at >= first - LONGEST_NOUN_PHRASE; at--) {
    if (!runsOn(stream, at + 1)) break
    if (closingTraitsAt(stream, at) & (DETERMINER | NUMERAL)) return at
    if (!isModifierAt(stream, at) && !isNounAt(stream, at)) break
  }
  return NOWHERE
}

const openerHas = (use: Use, traits: number) => {
  const opener = openerOf(use)
  return (
    opener !== NOWHERE && (closingTraitsAt(use.stream, opener) & traits) !== 0
  )
}

export function objectOf({ stream, last, objectAfter }: Use) {
  const next = objectAfter + 1
  // Inside a phrase, that opens no clause: work that out.
  return objectAfter === last &&
    runsOn(stream, next) &&
    opensClause(stream, next)
    ? NOWHERE
    : nounPhraseAfter(stream, objectAfter)
}

const hasObject = (use: Use) =>
  objectOf(use) !== NOWHERE || isPassiveAt(use.stream, use.first)

/** The words that follow it, and that follow a verb's object. */
export function followersOf(use: Use) {
  const object = use.pos === 'v' ? objectOf(use) : NOWHERE
  return [use.last, object]
    .filter((at) => at !== NOWHERE && use.stream.gaps[at + 1] === SPACE)
    .map((at) => at + 1)
}

function isPredicate({ stream, first }: Use) {
  const before = wordBefore(stream, first)
  return (
    before !== NOWHERE &&
    (closingTraitsAt(stream, before) & (BE | LINKING)) !== 0
  )
}

/** The noun that an adjective stands before, past any other adjectives. */
function nounAfter({ stream, last }: Use) {
  for (let at = last + 1; at <= last + LONGEST_NOUN_PHRASE; at++) {
    if (stream.gaps[at] >= QUOTE) break
    if (isNounAt(stream, at))
      return runsOn(stream, at) ? nounPhraseAfter(stream, at - 1) : NOWHERE
    const isJoiner = formAt(stream, at).spelling === 'and'
    if (!isJoiner && roleAt(stream, at) !== 'adjective') break
  }
  return NOWHERE
}

/** A verb's object, an adjective's noun, or the noun after a noun's of. */
export function partnerOf(use: Use) {
  const { stream, pos, first, last } = use
  if (pos === 'n') {
    const isOf =
      runsOn(stream, last + 1) && formAt(stream, last + 1).spelling === 'of'
    return isOf ? nounPhraseAfter(stream, last + 1) : NOWHERE
  }
  if (pos === 'adj') {
    const noun = nounAfter(use)
    return noun === NOWHERE && isPredicate(use)
      ? subjectOf(stream, wordBefore(stream, first))
      : noun
  }
  if (pos !== 'v' || !isPassiveAt(stream, first)) return objectOf(use)
  const noun = nounAfter(use)
  return noun === NOWHERE ? subjectOf(stream, first) : noun
}

const nextIs = (use: Use, test: (position: number) => boolean) =>
  followersOf(use).some(test)

function isNearQuote({ stream: { gaps }, first, last }: Use) {
  for (let at = first - QUOTE_REACH + 1; at <= last + QUOTE_REACH; at++)
    if (gaps[at] & QUOTE && (at <= first ? at > 0 : gaps[at] < STOP))
      return true
  return false
}

function isNegated({ stream, first }: Use) {
  for (let at = first; at > first - NEGATION_REACH && runsOn(stream, at); at--)
    if (closingTraitsOf(formAt(stream, at - 1)) & NEGATIVE) return true
  return false
}

const isPlural = ({ stream, last }: Use) => roleAt(stream, last) === 'plural'
const isOld = ({ stream }: Use) => OLD_WORDS.test(stream.texts[0])

/** How to tell each construction, and what it adds to a sense's log-odds if it holds or fails. */
export const CONSTRUCTION_CUES: Record<
  Construction,
  [holds: (use: Use) => boolean, ifSo: number, ifNot: number]
> = {
  obj: [hasObject, 1, -1],
  noobj: [(use) => !hasObject(use), 1, -1.3],
  to: [
    (use) =>
      nextIs(
        use,
        (at) =>
          formAt(use.stream, at).spelling === 'to' &&
          runsOn(use.stream, at + 1) &&
          ['verb', 'auxiliary'].includes(roleAt(use.stream, at + 1)),
      ),
    2.8,
    -0.4,
  ],
  that: [(use) => nextIs(use, (at) => opensClause(use.stream, at)), 2.5, -0.3],
  ing: [
    (use) => nextIs(use, (at) => roleAt(use.stream, at) === 'gerund'),
    2,
    -0.2,
  ],
  self: [
    (use) => nextIs(use, (at) => (traitsAt(use.stream, at) & REFLEXIVE) !== 0),
    3,
    -0.3,
  ],
  passive: [({ stream, first }) => isPassiveAt(stream, first), 1.5, -0.5],
  quote: [isNearQuote, 2.5, -0.5],
  neg: [isNegated, 1.5, -0.3],
  plural: [isPlural, 1.6, -0.8],
  a: [
    (use) =>
      openerOf(use) !== NOWHERE &&
      /^an?$/.test(formAt(use.stream, openerOf(use)).spelling),
    1.3,
    -0.2,
  ],
  bare: [(use) => !isPlural(use) && openerOf(use) === NOWHERE, 1.6, -0.4],
  poss: [(use) => openerHas(use, POSSESSIVE), 1.3, -0.3],
  num: [(use) => openerHas(use, NUMERAL), 2.5, -0.4],
  attr: [(use) => nounAfter(use) !== NOWHERE, 1, -0.6],
  pred: [(use) => isPredicate(use) && nounAfter(use) === NOWHERE, 1.2, -0.7],
  adj: [
    (use) =>
      nextIs(use, (at) =>
        ['adjective', 'adverb'].includes(roleAt(use.stream, at)),
      ),
    1.6,
    -0.5,
  ],
  end: [({ stream, last }) => !runsOn(stream, last + 1), 0.8, -0.3],
  cap: [
    ({ stream, first }) =>
      formAt(stream, first).capitalised && stream.gaps[first] < QUOTE,
    3,
    -0.6,
  ],
  old: [isOld, 0.7, 0],
  modern: [(use) => !isOld(use), 0, -1.5],
}
