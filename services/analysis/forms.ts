import { mayBeForeign } from './foreign'
import { contestedReadings } from './homographs'
import { lemmaIdOf, NAME, NUMBER } from './lemma-table'
import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
import type { Form, WordStream } from './word-stream'
import type { WordSpan } from './words'

const DIGIT = /\d/

function unlistedId({ lemmas, dictionary }: WordStream, spelling: string) {
  if (DIGIT.test(spelling)) return NUMBER
  if (spelling.length === 1) return NAME
  return lemmaIdOf(lemmas, unrecognisedLemma(spelling, dictionary), dictionary)
}

/** Works out all that holds for a word wherever it stands. */
export function addForm(stream: WordStream, word: WordSpan): Form {
  const { forms, lemmas, dictionary } = stream
  const { spelling, rank, capitalised } = word
  const shared = rank ? dictionary.readingsOf(spelling) : undefined
  const readings = shared && contestedReadings(shared)
  const foreign = mayBeForeign(word)
  const namePart = !capitalised && mayBeNamePart(spelling)
  const id = forms.length
  return (forms[id] = {
    id,
    length: word.length,
    written: word.written,
    spelling,
    clitic: word.clitic,
    rank,
    capitalised,
    lemmaId: rank
      ? lemmaIdOf(lemmas, shared ? shared[0].rank : rank, dictionary)
      : unlistedId(stream, spelling),
    readings,
    mayBeForeign: foreign,
    mayBeNamePart: namePart,
    isDoubtful:
      (capitalised && spelling !== 'i') ||
      readings !== undefined ||
      foreign ||
      namePart,
    usage: undefined,
  })
}
