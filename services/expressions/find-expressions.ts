import {
  formAt,
  HYPHEN,
  type WordStream,
} from '@/services/analysis/word-stream'
import {
  FIRST_OPEN_KIND,
  NUMERAL,
  PREPOSITION,
  TRAITS,
} from '@/services/grammar/word-kinds'

import type { Match } from './matches'
import { MEMBERSHIP } from './phrasebook'
import { LONGEST_STRETCH } from './tokens'
import { searchStretch } from './walk'

function findBetween(stream: WordStream, start: number, end: number) {
  const matches: Match[] = []
  for (let from = start; from < end; from += LONGEST_STRETCH)
    searchStretch(stream, from, Math.min(from + LONGEST_STRETCH, end), matches)
  return matches
}

/** Every expression of a short text. No two share a word. */
export const findExpressions = (stream: WordStream) =>
  findBetween(stream, 0, stream.lemmaIds.length)

/** False only if no expression has this word. Far quicker than finding them all. */
export function mayBeInExpression(stream: WordStream, position: number) {
  const { lemmaIds, gaps, dictionary } = stream
  const { kind, clitic } = formAt(stream, position)
  // A pattern may name a function word or a possessive only by its kind.
  if (
    clitic !== '' ||
    kind < FIRST_OPEN_KIND ||
    TRAITS[kind] & (PREPOSITION | NUMERAL)
  )
    return true
  const membership = dictionary.expressions.membershipOf(lemmaIds[position])
  if (membership === MEMBERSHIP.none) return false
  if (membership === MEMBERSHIP.acrossClauses) return true

  let start = position
  let end = position + 1
  if (membership === MEMBERSHIP.inClause) {
    while (gaps[start] <= HYPHEN) start--
    while (gaps[end] <= HYPHEN) end++
  }
  return findBetween(stream, start, end).some(({ members }) =>
    members.includes(position),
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
