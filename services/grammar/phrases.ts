import { NAME, rankAt } from '@/services/analysis/lemma-table'
import {
  formAt,
  HYPHEN,
  QUOTE,
  SPACE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'
import { roleBits } from '@/services/dictionary/entry'
import { classBit } from '@/services/dictionary/sense-cues'

import { hasRoleAt } from './roles'
import { closingKindAt, traitsAt } from './usage'
import {
  ASIDE,
  AUXILIARY,
  DEGREE,
  DETERMINER,
  HAVE,
  NUMERAL,
  PERSONAL,
  POSSESSIVE,
  PREPOSITION,
  PRONOUN,
  SUBJECT,
  TRAITS,
} from './word-kinds'

/** In place of a position. */
export const NOWHERE = -1

export const LONGEST_NOUN_PHRASE = 5
/** How far back the subject of “he rose, and stole away” is looked for. */
const SUBJECT_REACH = 14

/** Whether a word runs on from the one before it, with no punctuation between. */
export const runsOn = ({ gaps }: WordStream, position: number) =>
  gaps[position] <= HYPHEN

export const closingTraitsAt = (stream: WordStream, position: number) =>
  TRAITS[closingKindAt(stream, position)]

export const NOUN_ROLES = roleBits('noun', 'plural')
export const MODIFIER_ROLES = roleBits('adjective', 'determiner')
const PARTICIPLE = roleBits('participle')
const EITHER_PARTICIPLE = roleBits('participle', 'gerund')

export const isNounAt = (stream: WordStream, position: number) =>
  stream.lemmaIds[position] === NAME ||
  ((traitsAt(stream, position) &
    (PRONOUN | DETERMINER | PREPOSITION | AUXILIARY | NUMERAL)) ===
    0 &&
    hasRoleAt(stream, position, NOUN_ROLES))

/** Whether a word can stand before a noun in its phrase: no, very, slightest. */
export function isModifierAt(stream: WordStream, position: number) {
  const traits = traitsAt(stream, position)
  if (traits & (DETERMINER | NUMERAL | DEGREE)) return true
  if (traits & (PRONOUN | PREPOSITION | AUXILIARY)) return false
  return hasRoleAt(stream, position, MODIFIER_ROLES)
}

/** The head of the noun phrase that starts at `from`, which is its last word. */
export function nounPhraseHead(stream: WordStream, from: number) {
  const opening = traitsAt(stream, from)
  if (opening & (PREPOSITION | AUXILIARY)) return NOWHERE
  let head = opening & PRONOUN ? from : NOWHERE
  if (head === from && !(opening & DETERMINER)) return head

  let hasNoun = false
  for (let at = from; at < from + LONGEST_NOUN_PHRASE; at++) {
    if (at > from && !runsOn(stream, at)) break
    if (closingTraitsAt(stream, at) & POSSESSIVE && !hasNoun) continue
    if (isNounAt(stream, at)) {
      head = at
      hasNoun = true
    } else if (hasNoun) {
      if (stream.gaps[at] !== HYPHEN) break
    } else if (!isModifierAt(stream, at)) {
      // A participle is part of the phrase only inside it: the burning log.
      const isInside = at > from && hasRoleAt(stream, at, EITHER_PARTICIPLE)
      if (!isInside && stream.gaps[at + 1] !== HYPHEN) break
    }
  }
  // An article opens a phrase, even if its noun is out of sight.
  return head === NOWHERE && opening & DETERMINER ? from : head
}

/** The head of the noun phrase just after a word. */
export const nounPhraseAfter = (stream: WordStream, position: number) =>
  stream.gaps[position + 1] === SPACE
    ? nounPhraseHead(stream, position + 1)
    : NOWHERE

/** The nearest word before this one that has none of the traits. */
export function wordBefore(stream: WordStream, position: number, past = ASIDE) {
  for (let at = position; runsOn(stream, at); at--)
    if (!(traitsAt(stream, at - 1) & past)) return at - 1
  return NOWHERE
}

export function isPassiveAt(stream: WordStream, position: number) {
  if ((formAt(stream, position).roles & PARTICIPLE) === 0) return false
  const before = wordBefore(stream, position)
  if (before !== NOWHERE && closingTraitsAt(stream, before) & HAVE) return false
  return hasRoleAt(stream, position, PARTICIPLE)
}

/** The noun or pronoun before a verb, or else the last subject in its sentence. */
export function subjectOf(stream: WordStream, verb: number) {
  const before = wordBefore(stream, verb, ASIDE | AUXILIARY)
  if (before !== NOWHERE) {
    const { spelling } = formAt(stream, before)
    if (spelling === 'which' || spelling === 'that')
      if (stream.gaps[before] < QUOTE && isNounAt(stream, before - 1))
        return before - 1
    if (traitsAt(stream, before) & PRONOUN || isNounAt(stream, before))
      return before
  }
  for (let at = verb; at > verb - SUBJECT_REACH && stream.gaps[at] < STOP; at--)
    if (stream.lemmaIds[at - 1] === NAME || traitsAt(stream, at - 1) & SUBJECT)
      return at - 1
  return NOWHERE
}

const PERSON = classBit('person')
const TIME = classBit('time')
const CALENDAR_NAME =
  /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|january|february|july|(?:septem|octo|novem|decem)ber|christmas|easter)$/

/** What the noun or pronoun can stand for, as bits. */
export function nounClassesAt(stream: WordStream, position: number) {
  if (stream.lemmaIds[position] === NAME)
    return CALENDAR_NAME.test(formAt(stream, position).spelling) ? TIME : PERSON
  return traitsAt(stream, position) & PERSONAL
    ? PERSON
    : stream.dictionary.nounClassesAt(rankAt(stream, position))
}

/** Whether a clause starts here: that, or a pronoun that can only be a subject. */
export function opensClause(stream: WordStream, position: number) {
  if (formAt(stream, position).spelling === 'that')
    return runsOn(stream, position + 1)
  const traits = traitsAt(stream, position)
  if (!(traits & SUBJECT)) return false
  if ((traits & PRONOUN) === SUBJECT) return true
  const { kind, closingKind } = formAt(stream, position)
  return (
    closingKind !== kind ||
    (runsOn(stream, position + 1) &&
      (traitsAt(stream, position + 1) & AUXILIARY) !== 0)
  )
}
