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

import { DOUBTFUL, type Entry, INDEX_SHIFT, MIXED, RUN } from './entry'
import { mayBeForeign } from './foreign'
import { NAME, NUMBER, unrecognisedId } from './lemma-table'
import { mayBeNamePart } from './name-parts'
import type { Scanner } from './scanner'
import { unrecognisedLemma } from './unlisted-forms'
import type { Form, WordStream } from './word-stream'
import { isCapitalised, isNumber, type WordSpan } from './words'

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
  contraction: '',
  lemmaId: 0,
  rank: 0,
  length: 0,
  written: '',
  spelling: '',
  clitic: '',
  capitalised: false,
  isContested: false,
  mayBeForeign: false,
  mayBeNamePart: false,
  readings: null,
})

/**
 * Works out all that holds for a word wherever it stands, and gives its entry.
 * Only an unlisted word needs its `rank`.
 */
export function addForm(
  { stream, lemmaIdByForm }: Scanner,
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
  let lemmaId
  if (place !== 0) {
    lemmaId = form.lemmaId = rankIn(facts)
    form.rank = place > dictionary.size ? lemmaId : place
  } else {
    lemmaId = form.lemmaId = rank ?? unlistedId(stream, spelling)
    form.rank = rank
    facts = guessFacts(form)
  }
  lemmaIdByForm[id] = lemmaId
  form.kind = form.closingKind = kindIn(facts)
  form.roles = rolesIn(facts)

  let isDoubtful = false
  if (written !== spelling && isCapitalised(written, spelling)) {
    form.capitalised = true
    isDoubtful = spelling !== 'i'
  }
  if (clitic !== '') form.closingKind = closingKindOf(form)
  if (facts & CONTESTED) isDoubtful = form.isContested = true
  if (clitic !== '' || facts & SUSPECT) {
    form.contraction = contractionIn(form)
    form.mayBeForeign = mayBeForeign(form)
    form.mayBeNamePart = !form.capitalised && mayBeNamePart(spelling)
    isDoubtful ||= form.mayBeForeign || form.mayBeNamePart
  }
  return (id << INDEX_SHIFT) | (isDoubtful ? DOUBTFUL : 0)
}

/** A word of a run has the form that it has on its own, if it is the whole of that. */
export function entryOfSpan(scanner: Scanner, span: WordSpan): Entry {
  const { written, spelling, place, rank, clitic, length } = span
  const own = length === written.length && scanner.entries.get(written)
  return typeof own === 'number' && (own & (RUN | MIXED)) === 0
    ? own
    : addForm(scanner, written, spelling, place, clitic, length, rank)
}
