import { NAME, NUMBER } from '@/services/analysis/lemma-table'
import { type Form, QUOTE, type WordStream } from '@/services/analysis/word-stream'
import type { Dictionary } from '@/services/dictionary/dictionary'
import { type Reading, type Role, ROLES } from '@/services/dictionary/entry'

import {
  FIRST_OPEN_KIND,
  kindOfListed,
  kindOfRoles,
  NAME_KIND,
  NEGATIVE,
  TRAITS,
  UNKNOWN_KIND,
} from './word-kinds'

/** What grammar knows of a form, wherever it stands. */
export type Usage = {
  /** Its spelling's number in the dictionary; 0 if it is unlisted. */
  place: number
  /** Its kind for the word before it, and for the word after: I’ll is I, then will. */
  kind: number
  closingKind: number
  /** Those of `closingKind`. */
  closingTraits: number
  /** Filled when first needed. */
  readings: Reading[] | undefined
}

const ROLES_BY_ENDING: [RegExp, Role[]][] = [
  [/ing?$/, ['gerund', 'noun']],
  [/(ed|'d)$/, ['participle', 'past', 'adjective']],
  [/(eth|st)$/, ['third']],
  [/ly$/, ['adverb']],
  [/s$/, ['plural', 'third']],
]

const guessRoles = ({ spelling, clitic }: Form) =>
  ROLES_BY_ENDING.find(([ending]) => ending.test(spelling + clitic))?.[1]

const NUMBER_KIND = kindOfListed('two') ?? UNKNOWN_KIND
const POSSESSIVE_KIND = kindOfListed("'s") ?? UNKNOWN_KIND
const IS_KIND = kindOfListed('is') ?? UNKNOWN_KIND

function kindOfUnlisted(form: Form) {
  if (form.lemmaId === NUMBER) return NUMBER_KIND
  const roles = guessRoles(form)
  return roles ? kindOfRoles(roles[0], roles[1]) : UNKNOWN_KIND
}

function closingKindOf({ clitic, spelling }: Form, kind: number) {
  if (clitic === '') return kind
  if (clitic !== "'s") return kindOfListed(clitic) ?? kind
  // After a pronoun ’s is a verb; after anything else, most likely a possessive.
  if (spelling === 'let') return kind
  const isListed = kind > UNKNOWN_KIND && kind < FIRST_OPEN_KIND
  return isListed && !/one$|body$|other/.test(spelling)
    ? IS_KIND
    : POSSESSIVE_KIND
}

export function describeUsage(form: Form, dictionary: Dictionary): Usage {
  const place = dictionary.placeOf(form.spelling)
  const kind = place ? dictionary.kindAt(place) : kindOfUnlisted(form)
  const closingKind = closingKindOf(form, kind)
  return (form.usage = {
    place,
    kind,
    closingKind,
    closingTraits: TRAITS[closingKind] | (form.clitic === "n't" ? NEGATIVE : 0),
    readings: form.readings,
  })
}

export function usageAt(stream: WordStream, position: number) {
  const form = stream.forms[stream.formIds[position]]
  return form.usage ?? describeUsage(form, stream.dictionary)
}

/** An opening word that the book never has in lower case is left uncounted, yet is no name to its neighbours. */
const isOpener = (stream: WordStream, position: number) =>
  stream.gaps[position] >= QUOTE && usageAt(stream, position).place > 0

/** A word's kind for the word before it. */
export const kindAt = (stream: WordStream, position: number) =>
  stream.lemmaIds[position] === NAME && !isOpener(stream, position)
    ? NAME_KIND
    : usageAt(stream, position).kind

export const traitsAt = (stream: WordStream, position: number) =>
  TRAITS[kindAt(stream, position)]

/** A word's kind for the word after it. A name keeps only its possessive. */
export function closingKindAt(stream: WordStream, position: number) {
  const { kind, closingKind } = usageAt(stream, position)
  return stream.lemmaIds[position] === NAME && closingKind === kind && !isOpener(stream, position)
    ? NAME_KIND
    : closingKind
}

/** The ways to read a word. An unlisted one is judged by its ending. */
export function readingsAt(stream: WordStream, position: number) {
  const form = stream.forms[stream.formIds[position]]
  const usage = form.usage ?? describeUsage(form, stream.dictionary)
  return (usage.readings ??= usage.place
    ? stream.dictionary.readingsAt(usage.place)
    : (guessRoles(form) ?? ['noun']).map((role) => ({
        rank: form.rank ?? 0,
        role,
        roleIndex: ROLES.indexOf(role),
        weight: 0,
        handicap: 0,
      })))
}
