import {
  CONTESTED,
  kindIn,
  rankIn,
  rolesIn,
  SUSPECT,
} from '@/services/dictionary/spelling-facts'
import {
  closingKindOf,
  contractionIn,
  guessFacts,
} from '@/services/grammar/usage'

import { DOUBTFUL, type Entry, INDEX_SHIFT, UNMET } from './entry'
import { FOREIGN_SPELLINGS, isElided, mayBeForeign } from './foreign'
import { NAME, NUMBER, unrecognisedId } from './lemma-table'
import { mayBeNamePart, NAME_PARTS } from './name-parts'
import type { Scanner } from './scanner'
import { unrecognisedLemma } from './unlisted-forms'
import {
  ALL_CAPITALS,
  type Form,
  HAS_RIVALS,
  MAY_BE_NAME,
  MAY_BE_UNCOUNTED,
  type WordStream,
} from './word-stream'
import { isCapitalised, isNumber, type WordSpan } from './words'

const SUSPECTS = new Set([...FOREIGN_SPELLINGS, ...NAME_PARTS])

/** False only if the spelling is never foreign and never part of a name. */
export const isSuspect = (spelling: string) =>
  SUSPECTS.has(spelling) || isElided(spelling)

function unlistedId(stream: WordStream, spelling: string) {
  if (isNumber(spelling)) return NUMBER
  if (spelling.length === 1) return NAME
  return unrecognisedId(stream, unrecognisedLemma(spelling, stream.dictionary))
}

/**
 * Hermes makes an object of constants in one step, and any other field by field.
 * It is quickest to read the first five.
 */
const blankForm = (): Form => ({
  kind: 0,
  closingKind: 0,
  place: 0,
  roles: 0,
  length: 0,
  doubts: 0,
  lemmaId: 0,
  rank: 0,
  contraction: '',
  written: '',
  spelling: '',
  clitic: '',
  capitalised: false,
  mayBeForeign: false,
  mayBeNamePart: false,
  readings: null,
})

const isAllCapitals = (written: string) =>
  written.length > 1 && written[1] < 'a' && written === written.toUpperCase()

function doubtsAbout(form: Form, facts: number) {
  const { capitalised, spelling } = form
  let doubts = facts & CONTESTED ? HAS_RIVALS : 0
  if (capitalised && spelling !== 'i')
    doubts |= MAY_BE_NAME | (isAllCapitals(form.written) ? ALL_CAPITALS : 0)
  if (facts & SUSPECT) {
    form.mayBeForeign = mayBeForeign(form)
    form.mayBeNamePart = !capitalised && mayBeNamePart(spelling)
    if (form.mayBeForeign || form.mayBeNamePart) doubts |= MAY_BE_UNCOUNTED
  }
  return doubts
}

/**
 * Works out all that holds for a word wherever it stands, and gives its entry.
 * Only an unlisted word needs its `rank`.
 */
export function addForm(
  { stream }: Scanner,
  written: string,
  spelling: string,
  place: number,
  clitic: string,
  length: number,
  rank?: number,
): Entry {
  const { forms, dictionary } = stream
  const form = blankForm()
  const id = forms.length
  forms[id] = form
  form.written = written
  form.spelling = spelling
  form.place = place
  form.length = length
  if (clitic !== '') form.clitic = clitic

  let facts = dictionary.facts[place]
  if (place !== 0) {
    form.lemmaId = rankIn(facts)
    form.rank = place > dictionary.size ? form.lemmaId : place
  } else {
    form.lemmaId = rank ?? unlistedId(stream, spelling)
    form.rank = rank
    facts = guessFacts(form) | (isSuspect(spelling) ? SUSPECT : 0)
  }
  form.kind = form.closingKind = kindIn(facts)
  form.roles = rolesIn(facts)

  if (written === spelling && (facts & (CONTESTED | SUSPECT)) === 0)
    return id << INDEX_SHIFT
  if (clitic !== '') form.closingKind = closingKindOf(form)
  if (clitic !== '' || facts & SUSPECT) form.contraction = contractionIn(form)
  form.capitalised = isCapitalised(written, spelling)
  form.doubts = doubtsAbout(form, facts)
  return (id << INDEX_SHIFT) | (form.doubts === 0 ? 0 : DOUBTFUL)
}

/** For a word that is written just as the dictionary lists it. */
export function entryOfListed(scanner: Scanner, word: string, place: number) {
  const { entryByPlace } = scanner.vocabulary
  const entry = entryByPlace[place]
  if (entry !== UNMET) return entry
  return (entryByPlace[place] = addForm(
    scanner,
    word,
    word,
    place,
    '',
    word.length,
  ))
}

export function entryOfSpan(scanner: Scanner, span: WordSpan): Entry {
  const { written, spelling, place, rank, clitic, length } = span
  return place !== 0 && written === spelling && length === written.length
    ? entryOfListed(scanner, written, place)
    : addForm(scanner, written, spelling, place, clitic, length, rank)
}
