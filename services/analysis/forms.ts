import {
  CONTESTED,
  kindIn,
  rolesIn,
  SHARED,
  SUSPECT,
} from '@/services/dictionary/spelling-facts'
import {
  closingKindOf,
  contractionIn,
  guessFacts,
} from '@/services/grammar/usage'

import { mayBeForeign } from './foreign'
import { NAME, NUMBER, unrecognisedId } from './lemma-table'
import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
import type { Form, WordStream } from './word-stream'
import { isCapitalised, isNumber, type WordSpan } from './words'

function unlistedId(stream: WordStream, spelling: string) {
  if (isNumber(spelling)) return NUMBER
  if (spelling.length === 1) return NAME
  return unrecognisedId(stream, unrecognisedLemma(spelling, stream.dictionary))
}

/** Hermes makes an object of constants in one step, and any other field by field. */
const blankForm = (): Form => ({
  lemmaId: 0,
  isDoubtful: false,
  length: 0,
  kind: 0,
  closingKind: 0,
  place: 0,
  roles: 0,
  contraction: '',
  id: 0,
  written: '',
  spelling: '',
  clitic: '',
  rank: 0,
  capitalised: false,
  isContested: false,
  mayBeForeign: false,
  mayBeNamePart: false,
  readings: null,
})

/** Works out all that holds for a word wherever it stands. */
export function addForm(
  stream: WordStream,
  written: string,
  spelling: string,
  place: number,
  rank: number | undefined,
  clitic: string,
) {
  const { forms, dictionary } = stream
  const form = blankForm()
  forms[(form.id = forms.length)] = form
  form.written = written
  form.length = written.length
  form.spelling = spelling
  form.clitic = clitic
  form.place = place
  form.rank = rank
  form.capitalised = isCapitalised(written, spelling)
  form.lemmaId = rank ?? unlistedId(stream, spelling)

  const facts = place ? dictionary.facts[place] : guessFacts(form)
  form.kind = form.closingKind = kindIn(facts)
  form.roles = rolesIn(facts)
  if (clitic !== '') form.closingKind = closingKindOf(form)
  form.contraction = contractionIn(form)
  if (rank && facts & SHARED) {
    form.readings = dictionary.readingsAt(place)
    form.lemmaId = form.readings[0].rank
    form.isContested = (facts & CONTESTED) !== 0
  }
  if (facts & SUSPECT) {
    form.mayBeForeign = mayBeForeign(form)
    form.mayBeNamePart = !form.capitalised && mayBeNamePart(spelling)
  }
  form.isDoubtful =
    (form.capitalised && spelling !== 'i') ||
    form.isContested ||
    form.mayBeForeign ||
    form.mayBeNamePart
  return form
}

export function addFormOf(stream: WordStream, span: WordSpan) {
  const { written, spelling, place, rank, clitic } = span
  const form = addForm(stream, written, spelling, place, rank, clitic)
  form.length = span.length
  return form
}
