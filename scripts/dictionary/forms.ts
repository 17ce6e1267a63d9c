import type { PartOfSpeech, Role } from '@/services/dictionary/entry'

import type { WrittenEntry } from './entries'
import { withS, withSuffix } from './inflect'

export type Form = {
  spelling: string
  pos: PartOfSpeech
  role: Role
  /** The share of the lemma's uses, in that part of speech, that take this form. */
  share: number
  /** Made by rule, so it may turn out to be another word. */
  generated: boolean
}

type Attested = ReadonlySet<string>

const BASE_ROLES: Partial<Record<PartOfSpeech, Role>> = {
  n: 'noun',
  v: 'verb',
  adj: 'adjective',
}

const SHARES = {
  noun: 0.75,
  plural: 0.25,
  verb: 0.35,
  third: 0.05,
  past: 0.3,
  participle: 0.15,
  gerund: 0.15,
  adjective: 1,
  other: 1,
}
const COMPARISON_SHARE = 0.04

function formsAs(
  pos: PartOfSpeech,
  base: string,
  entry: WrittenEntry,
  attested: Attested,
): Form[] {
  const make = (
    role: Role,
    spellings: string[],
    generated: boolean,
    share = SHARES[role],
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

  const own = make(BASE_ROLES[pos] ?? 'other', [base], false)
  if (pos === 'n' || pos === 'num')
    return [
      ...own,
      ...listedOr('plural', entry.plurals, plurals(base, attested)),
    ]
  if (pos === 'v') {
    const { pasts, participles } = sortPasts(entry.pasts)
    const regular = withSuffix(base, 'ed', attested)
    return [
      ...own,
      ...make('third', withS(base, attested), true),
      ...make('gerund', withSuffix(base, 'ing', attested), true),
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
        comparisons(base, attested),
        COMPARISON_SHARE,
      ),
    ]
  return own
}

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

function plurals(noun: string, attested: Attested) {
  const men = noun.replace(/man$/, 'men')
  if (men !== noun && attested.has(men)) return [men]
  // A noun in -s is often a plural already: trousers, tidings.
  return withS(noun, attested).filter(
    (form) => !noun.endsWith('s') || attested.has(form),
  )
}

/** Only a word with a superlative has a comparative: owner is not more own. */
function comparisons(word: string, attested: Attested) {
  const [more, most] = ['er', 'est'].map((suffix) =>
    withSuffix(word, suffix, attested).filter((form) => attested.has(form)),
  )
  return more.length > 0 && most.length > 0 ? [...more, ...most] : []
}

/** Every spelling of an entry, its headword included. */
export function formsOf(
  entry: WrittenEntry,
  headwords: ReadonlySet<string>,
  attested: Attested,
): Form[] {
  // The tokeniser takes an outer apostrophe for a quotation mark: 'tis is tis.
  const bare = entry.lemma.toLowerCase().replace(/^'|'$/g, '')
  const bases = [entry.lemma, bare, ...entry.spellings].filter(
    (base) => base === entry.lemma || !headwords.has(base),
  )
  const others = entry.otherForms.map((spelling): Form => ({
    spelling,
    pos: entry.pos[0],
    role: entry.pos.includes('v') ? 'third' : 'other',
    share: SHARES.third,
    generated: false,
  }))
  return [...new Set(bases)]
    .flatMap((base) =>
      entry.pos.flatMap((pos) => formsAs(pos, base, entry, attested)),
    )
    .concat(others)
}
