import {
  type PartOfSpeech,
  POS_OF_ROLE,
  type Role,
  ROLES,
} from '@/services/dictionary/entry'

import type { WrittenEntry } from './entries'
import { withS, withSuffix } from './inflect'
import type { WordLists } from './sources'

export type Form = {
  spelling: string
  pos: PartOfSpeech
  role: Role
  /** The share of the lemma's uses, in that part of speech, that take this form. */
  share: number
  /** Made by rule, so it may turn out to be another word. */
  generated: boolean
}

const baseRole = (pos: PartOfSpeech) =>
  ROLES.find((role) => POS_OF_ROLE[role] === pos) ?? 'noun'

const SHARES: Partial<Record<Role, number>> = {
  noun: 0.75,
  plural: 0.25,
  verb: 0.35,
  third: 0.05,
  past: 0.3,
  participle: 0.15,
  gerund: 0.15,
}
const COMPARISON_SHARE = 0.04
const OTHER_FORM_SHARE = 0.05
/** Of a form that now spells another word: thou art. */
const OLD_FORM_SHARE = 0.0003
const BEGINNER_LEVEL = 2

function formsAs(
  pos: PartOfSpeech,
  base: string,
  entry: WrittenEntry,
  lists: WordLists,
): Form[] {
  const make = (
    role: Role,
    spellings: string[],
    generated: boolean,
    share = SHARES[role] ?? 1,
  ) => spellings.map((spelling) => ({ spelling, pos, role, share, generated }))
  const listedOr = (
    role: Role,
    listed: string[],
    regular: string[],
    share?: number,
  ) =>
    listed.length > 0
      ? make(role, listed, false, share)
      : make(role, regular, true, share)

  const own = make(baseRole(pos), [base], false)
  if (pos === 'n' || pos === 'num')
    return [
      ...own,
      ...listedOr('plural', entry.plurals, plurals(base, entry.example, lists)),
    ]
  if (pos === 'v') {
    const { pasts, participles } = sortPasts(entry.pasts)
    const regular = withSuffix(base, 'ed', lists)
    if (!isConjugated(entry, lists))
      return [...own, ...make('past', pasts, false)]
    return [
      ...own,
      ...make('third', withS(base, lists), true),
      ...make('gerund', withSuffix(base, 'ing', lists), true),
      ...listedOr('past', pasts, regular),
      ...listedOr('participle', participles, regular),
    ]
  }
  if (pos === 'adj' || pos === 'adv')
    return [
      ...own,
      ...listedOr(
        own[0].role,
        entry.comparisons,
        comparisons(base, pos === entry.pos[0], lists),
        COMPARISON_SHARE,
      ),
    ]
  return own
}

/** Quoth, doth and gimme are verbs, but take no endings. */
const isConjugated = ({ lemma, example }: WrittenEntry, lists: WordLists) =>
  lemma.includes('-') ||
  ['ed', 'ing']
    .flatMap((suffix) => withSuffix(lemma, suffix, lists))
    .some(
      (form) =>
        lists.attested.has(form) ||
        lists.inUse.has(form) ||
        example.includes(form),
    )

/** A participle of its own is listed after the past, and shows in its ending: saw, seen. */
function sortPasts(listed: string[]) {
  const own = listed.slice(1).filter((form) => /(ne?|un[gk]|um)$/.test(form))
  return {
    pasts: listed.filter((form) => !own.includes(form)),
    participles: listed.filter(
      (form) => own.length === 0 || own.includes(form) || form.endsWith('ed'),
    ),
  }
}

/** Only a plural that a frequency list or the example has: SCOWL also holds autisms. */
function plurals(noun: string, example: string, lists: WordLists) {
  const men = noun.replace(/man$/, 'men')
  if (men !== noun && lists.attested.has(men)) return [men]
  // A noun in -s is often a plural already: trousers, tidings.
  return withS(noun, lists).filter((form) => {
    const last = form.slice(form.lastIndexOf('-') + 1)
    return (
      (lists.inUse.has(last) || example.toLowerCase().includes(form)) &&
      (!noun.endsWith('s') || lists.attested.has(last))
    )
  })
}

/**
 * Only a word with a superlative has a comparative: owner is not more own.
 * SCOWL also lists livest and saltest, so a minor sense needs one in use.
 */
function comparisons(word: string, isMainSense: boolean, lists: WordLists) {
  const [more, most] = ['er', 'est'].map((suffix) =>
    withSuffix(word, suffix, lists).filter((form) => lists.attested.has(form)),
  )
  const compares = most.some((form) => isMainSense || lists.inUse.has(form))
  return compares ? [...more, ...most] : []
}

/** Every spelling of an entry, its headword included. */
export function formsOf(
  entry: WrittenEntry,
  headwords: ReadonlySet<string>,
  lists: WordLists,
): Form[] {
  // The tokeniser takes an outer apostrophe for a quotation mark: 'tis is tis.
  const bare = entry.lemma.toLowerCase().replace(/^'|'$/g, '')
  const bases = [entry.lemma, bare, ...entry.spellings].filter(
    (base) => base === entry.lemma || !headwords.has(base),
  )
  // The tokeniser splits n't off, so that Isn’t is no name in a book that has is.
  const others = entry.otherForms
    .filter((form) => !form.endsWith("n't"))
    .map((spelling): Form => ({
      spelling,
      pos: entry.pos[0],
      role: entry.pos.includes('v') ? 'third' : baseRole(entry.pos[0]),
      share: headwords.has(spelling) ? OLD_FORM_SHARE : OTHER_FORM_SHARE,
      generated: false,
    }))
  // SCOWL has every true form of a beginner's word, and no furnitures.
  const isReal = ({ spelling, generated }: Form) =>
    !generated ||
    entry.level > BEGINNER_LEVEL ||
    /[-']/.test(spelling) ||
    entry.spellings.length > 0 ||
    lists.attested.has(spelling)
  return [...new Set(bases)]
    .flatMap((base) =>
      entry.pos.flatMap((pos) => formsAs(pos, base, entry, lists)),
    )
    .filter(isReal)
    .concat(others)
}
