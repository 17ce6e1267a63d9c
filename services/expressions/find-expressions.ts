import {
  type Form,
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

import { createSightings, mayHaveClue, type Sightings } from './clues'
import { admits, EDGE, kindAtGates, OPEN_GATE, UNTOLD } from './gates'
import { matchPattern } from './match-pattern'
import { settleOverlaps } from './overlaps'
import {
  ACROSS_CLAUSES,
  CANDIDATE_LENGTH,
  type Candidates,
  IN_CLAUSE,
} from './pattern'

/** An expression in a text. Positions are those of its stream. */
export type Match = {
  expression: number
  pattern: number
  /** Its own words, without an object, adverb or adjective that stands among them. */
  members: number[]
  lead: number
  first: number
  last: number
}

/** The matches found so far, with what finds more. */
export type Search = {
  stream: WordStream
  /** By form id. */
  kinds: number[]
  gates: number[]
  /** Made when first needed. */
  sightings: Sightings | undefined
  /** Each lead's fullest match, in the order of the leads. They may overlap. */
  found: Match[]
}

/** Sentences share their forms, and so these. */
const kindsByForms = new WeakMap<Form[], number[]>()

export function startSearch(stream: WordStream): Search {
  const { forms, dictionary } = stream
  const kinds = kindsByForms.get(forms) ?? []
  kindsByForms.set(forms, kinds)
  for (let id = kinds.length; id < forms.length; id++)
    kinds[id] = kindAtGates(forms[id])
  const { gates } = dictionary.expressions
  return { stream, kinds, gates, sightings: undefined, found: [] }
}

function tryPattern(search: Search, index: number, lead: number) {
  const { stream, found } = search
  const pattern = stream.dictionary.expressions.patternAt(index)
  const { clues } = pattern
  if (clues) {
    search.sightings ??= createSightings(stream)
    if (!mayHaveClue(stream, search.sightings, clues, lead)) return
  }
  const words = matchPattern(stream, pattern, lead)
  if (words === undefined) return
  let members = words
  let first = lead
  let last = lead
  for (let i = 1; i < words.length; i++) {
    const position = words[i] < 0 ? ~words[i] : words[i]
    if (words[i] < 0) members = words.filter((own) => own >= 0)
    if (position < first) first = position
    if (position > last) last = position
  }
  const { expression } = pattern
  const match = { expression, pattern: index, members, lead, first, last }
  let after = found.length
  while (after > 0 && found[after - 1].lead > lead) after--
  if (after > 0 && found[after - 1].lead === lead) {
    if (index < found[after - 1].pattern) found[after - 1] = match
  } else if (after === found.length) found[after] = match
  else found.splice(after, 0, match)
}

/** Tries the candidates for this partner whose gates admit the lead and its neighbours. */
function tryCandidates(
  search: Search,
  candidates: Candidates,
  position: number,
  partner: number,
  partnerRank: number,
) {
  const distance = partner > position ? partner - position : position - partner
  for (let i = 0, { length } = candidates; i < length; i += CANDIDATE_LENGTH) {
    if (candidates[i] !== partnerRank || candidates[i + 1] < distance) continue
    const listed = candidates[i + 2]
    const lead = listed < 0 ? partner : position
    const { stream, kinds, gates } = search
    const { formIds, gaps } = stream
    let gate = candidates[i + 3]
    if (gate !== OPEN_GATE && !admits(gates, gate, kinds[formIds[lead]]))
      continue
    gate = candidates[i + 4]
    if (gate !== OPEN_GATE) {
      const after = gaps[lead + 1] > HYPHEN ? EDGE : kinds[formIds[lead + 1]]
      // The lead's own contraction may be what follows it.
      if (!admits(gates, gate, after) && kinds[formIds[lead]] !== UNTOLD)
        continue
    }
    gate = candidates[i + 5]
    if (gate !== OPEN_GATE) {
      const before = gaps[lead] > HYPHEN ? EDGE : kinds[formIds[lead - 1]]
      if (!admits(gates, gate, before)) continue
    }
    tryPattern(search, listed < 0 ? ~listed : listed, lead)
  }
}

/** Finds the expressions whose trigger stands in a stretch of positions. */
export function searchStretch(search: Search, from: number, to: number) {
  const { lemmaIds, gaps, dictionary } = search.stream
  const { triggerByRank, triggerAt } = dictionary.expressions
  const rankCount = triggerByRank.length
  // Hermes keeps only a function's own variables in registers.
  const joined = HYPHEN
  for (let position = from; position < to; position++) {
    const id = lemmaIds[position]
    const index = id > 0 && id < rankCount ? triggerByRank[id] : 0
    if (index === 0) continue
    const trigger = triggerAt(index)
    const { bitsBefore, bitsAfter, lone } = trigger

    const end = position + trigger.reachAfter
    for (let at = position + 1; at <= end && gaps[at] <= joined; at++) {
      const rank = lemmaIds[at]
      if (((bitsAfter >> rank) & 1) === 0) continue
      const candidates = trigger.after[rank & (trigger.after.length - 1)]
      if (candidates) tryCandidates(search, candidates, position, at, rank)
    }
    const start = position - trigger.reachBefore
    for (let at = position - 1; at >= start && gaps[at + 1] <= joined; at--) {
      const rank = lemmaIds[at]
      if (((bitsBefore >> rank) & 1) === 0) continue
      const candidates = trigger.before[rank & (trigger.before.length - 1)]
      if (candidates) tryCandidates(search, candidates, position, at, rank)
    }
    if (lone) tryCandidates(search, lone, position, position, 0)
  }
}

/** Every expression of a short text. */
export function findExpressions(stream: WordStream) {
  const search = startSearch(stream)
  searchStretch(search, 0, stream.lemmaIds.length)
  return settleOverlaps(search.found, [])
}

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
  const membership = dictionary.expressions.membershipByRank[lemmaIds[position]]
  if (!membership) return false
  if (membership === ACROSS_CLAUSES) return true

  let from = position
  let to = position + 1
  if (membership === IN_CLAUSE) {
    while (gaps[from] <= HYPHEN) from--
    while (gaps[to] <= HYPHEN) to++
  }
  const search = startSearch(stream)
  searchStretch(search, from, to)
  return search.found.some(({ members }) => members.includes(position))
}

/** Where a match stands in its text. */
export function spanOf(stream: WordStream, { first, last }: Match) {
  const { forms, formIds, offsets } = stream
  return {
    start: offsets[first],
    end: offsets[last] + forms[formIds[last]].length,
  }
}
