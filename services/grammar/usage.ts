import { NAME, NUMBER } from '@/services/analysis/lemma-table'
import {
  type Form,
  QUOTE,
  type WordStream,
} from '@/services/analysis/word-stream'
import { type Role, roleBits, ROLES } from '@/services/dictionary/entry'
import { packFacts } from '@/services/dictionary/spelling-facts'

import {
  FIRST_OPEN_KIND,
  kindOfListed,
  kindOfRoles,
  NAME_KIND,
  NEGATIVE,
  POSSESSIVE,
  TRAITS,
  UNKNOWN_KIND,
} from './word-kinds'

const NUMBER_KIND = kindOfListed('two') ?? UNKNOWN_KIND
const POSSESSIVE_KIND = kindOfListed("'s") ?? UNKNOWN_KIND
const IS_KIND = kindOfListed('is') ?? UNKNOWN_KIND

const guess = (roles: Role[], kind = kindOfRoles(roles[0], roles[1])) => ({
  roles,
  kind,
  bits: roleBits(...roles),
})

const GUESS_BY_ENDING = new Map(
  (
    [
      ['ing in', guess(['gerund', 'noun'])],
      ["ed 'd", guess(['participle', 'past', 'adjective'])],
      ['eth st', guess(['third'])],
      ['ly', guess(['adverb'])],
      ['s', guess(['plural', 'third'])],
    ] as const
  ).flatMap(([endings, own]) =>
    endings.split(' ').map((ending) => [ending, own] as const),
  ),
)
const NO_GUESS = guess(['noun'], UNKNOWN_KIND)

/** An unlisted word is judged by its ending. */
function guessFor({ spelling, clitic }: Form) {
  const word = spelling + clitic
  return (
    GUESS_BY_ENDING.get(word.slice(-1)) ??
    GUESS_BY_ENDING.get(word.slice(-2)) ??
    GUESS_BY_ENDING.get(word.slice(-3)) ??
    NO_GUESS
  )
}

/** In place of the dictionary's facts, for an unlisted word. */
export function guessFacts(form: Form) {
  const { kind, bits } = guessFor(form)
  return packFacts(form.lemmaId === NUMBER ? NUMBER_KIND : kind, bits, 0)
}

/** A word's kind for the word after it, if it has a contraction or a possessive. */
export function closingKindOf({ clitic, spelling, kind }: Form) {
  if (clitic !== "'s") return kindOfListed(clitic) ?? kind
  // After a pronoun ’s is a verb; after anything else, most likely a possessive.
  if (spelling === 'let') return kind
  const isListed = kind > UNKNOWN_KIND && kind < FIRST_OPEN_KIND
  return isListed && !/one$|body$|other/.test(spelling)
    ? IS_KIND
    : POSSESSIVE_KIND
}

/** The words that a contraction can stand for. */
export const CONTRACTED = new Map([
  ["n't", ['not']],
  ["'ll", ['will', 'shall']],
  ["'d", ['had', 'would']],
  ["'s", ['is', 'has']],
  ["'m", ['am']],
  ["'re", ['are']],
  ["'ve", ['have']],
])

/** The word that is joined to this one: n't for didn’t and cannot, but nothing for a possessive. */
export function contractionIn({
  clitic,
  spelling,
  closingKind,
}: Pick<Form, 'clitic' | 'spelling' | 'closingKind'>) {
  if (clitic === '') return spelling === 'cannot' ? "n't" : ''
  return TRAITS[closingKind] & POSSESSIVE || !CONTRACTED.has(clitic)
    ? ''
    : clitic
}

/** Those of its closing kind, whether or not it is a name. */
export const closingTraitsOf = ({ closingKind, clitic }: Form) =>
  TRAITS[closingKind] | (clitic === "n't" ? NEGATIVE : 0)

/** An opening word that the book never has in lower case is left uncounted, yet is no name to its neighbours. */
const isOpener = (stream: WordStream, position: number, { place }: Form) =>
  stream.gaps[position] >= QUOTE && place > 0

/** A word's kind for the word before it. */
export function kindAt(stream: WordStream, position: number) {
  const form = stream.forms[stream.formIds[position]]
  return stream.lemmaIds[position] === NAME && !isOpener(stream, position, form)
    ? NAME_KIND
    : form.kind
}

export const traitsAt = (stream: WordStream, position: number) =>
  TRAITS[kindAt(stream, position)]

/** A word's kind for the word after it. A name keeps only its possessive. */
export function closingKindAt(stream: WordStream, position: number) {
  const form = stream.forms[stream.formIds[position]]
  return stream.lemmaIds[position] === NAME &&
    form.closingKind === form.kind &&
    !isOpener(stream, position, form)
    ? NAME_KIND
    : form.closingKind
}

/** The ways to read a word. */
export function readingsAt(stream: WordStream, position: number) {
  const form = stream.forms[stream.formIds[position]]
  return (form.readings ??= form.place
    ? stream.dictionary.readingsAt(form.place)
    : guessReadings(form))
}

const guessReadings = (form: Form) =>
  guessFor(form).roles.map((role) => ({
    rank: form.rank ?? 0,
    role,
    roleIndex: ROLES.indexOf(role),
    weight: 0,
    handicap: 0,
  }))
