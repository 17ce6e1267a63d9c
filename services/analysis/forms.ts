import {
  CONTESTED,
  kindIn,
  rolesIn,
  SHARED,
  SUSPECT,
} from '@/services/dictionary/spelling-facts'
import { closingKindOf, contractionIn, guessFacts } from '@/services/grammar/usage'

import { mayBeForeign } from './foreign'
import { lemmaIdOf, NAME, NUMBER } from './lemma-table'
import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
import type { Form, WordStream } from './word-stream'
import { isNumber, type WordSpan } from './words'

function unlistedId({ lemmas, dictionary }: WordStream, spelling: string) {
  if (isNumber(spelling)) return NUMBER
  if (spelling.length === 1) return NAME
  return lemmaIdOf(lemmas, unrecognisedLemma(spelling, dictionary), dictionary)
}

/** Works out all that holds for a word wherever it stands. */
export function addForm(stream: WordStream, word: WordSpan): Form {
  const { forms, lemmas, dictionary } = stream
  const { spelling, clitic, place, rank, capitalised } = word
  const facts = place ? dictionary.facts[place] : guessFacts(word)
  const readings =
    rank && facts & SHARED ? dictionary.readingsAt(place) : undefined
  const kind = kindIn(facts)
  const closingKind = clitic === '' ? kind : closingKindOf(word, kind)
  const isContested = readings !== undefined && (facts & CONTESTED) !== 0
  const isSuspect = (facts & SUSPECT) !== 0
  const foreign = isSuspect && mayBeForeign(word)
  const namePart = isSuspect && !capitalised && mayBeNamePart(spelling)
  const id = forms.length
  return (forms[id] = {
    lemmaId: rank
      ? lemmaIdOf(lemmas, readings ? readings[0].rank : rank, dictionary)
      : unlistedId(stream, spelling),
    isDoubtful:
      (capitalised && spelling !== 'i') || isContested || foreign || namePart,
    length: word.length,
    kind,
    closingKind,
    contraction: contractionIn(word, closingKind),
    id,
    written: word.written,
    spelling,
    clitic,
    place,
    rank,
    capitalised,
    roles: rolesIn(facts),
    isContested,
    mayBeForeign: foreign,
    mayBeNamePart: namePart,
    readings,
  })
}
