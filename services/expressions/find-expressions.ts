import { formAt, type WordStream } from '@/services/analysis/word-stream'
import {
  FIRST_OPEN_KIND,
  NUMERAL,
  PREPOSITION,
  TRAITS,
} from '@/services/grammar/word-kinds'

import type { Match } from './matches'
import { LONGEST_STRETCH } from './tokens'
import { searchStretch } from './walk'

/** Every expression of a short text. No two share a word. */
export function findExpressions(stream: WordStream) {
  const { length } = stream.lemmaIds
  const matches: Match[] = []
  for (let from = 0; from < length; from += LONGEST_STRETCH)
    searchStretch(
      stream,
      from,
      Math.min(from + LONGEST_STRETCH, length),
      matches,
    )
  return matches
}

/** False only if no expression has this word. Far quicker than finding them all. */
export function mayBeInExpression(stream: WordStream, position: number) {
  const { kind, clitic } = formAt(stream, position)
  // A pattern may name a function word or a possessive only by its kind.
  return (
    clitic !== '' ||
    kind < FIRST_OPEN_KIND ||
    (TRAITS[kind] & (PREPOSITION | NUMERAL)) !== 0 ||
    stream.dictionary.expressions.hasWord(stream.lemmaIds[position])
  )
}

/** Where a match stands in its text. */
export function spanOf(stream: WordStream, { first, last }: Match) {
  const { forms, formIds, offsets } = stream
  return {
    start: offsets[first],
    end: offsets[last] + forms[formIds[last]].length,
  }
}
