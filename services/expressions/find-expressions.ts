import { type Form, HYPHEN, type WordStream } from '@/services/analysis/word-stream'

import { createSightings, mayHaveClue, type Sightings } from './clues'
import { admits, EDGE, kindAtGates, UNTOLD } from './gates'
import { matchPattern } from './match-pattern'
import type { OpenTrigger } from './phrasebook'

/** An expression in a text. Positions are those of its stream. */
export type Match = {
  expression: number
  pattern: number
  /** Its own words, without an object or adverb that stands among them. */
  members: number[]
  lead: number
  first: number
  last: number
}

/** What a search needs to know of a stream's lemmas and forms. */
type Tables = {
  /** By lemma id. */
  triggers: (OpenTrigger | undefined)[]
  /** By form id. */
  kinds: number[]
}

/** The matches found so far, with what finds more. */
export type Search = Tables & {
  stream: WordStream
  sightings: Sightings
  /** Each lead's fullest match, in the order of the leads. They may overlap. */
  found: Match[]
}

/** Sentences share their forms, and so their tables. */
const tablesByForms = new WeakMap<Form[], Tables>()

export function startSearch(stream: WordStream): Search {
  const { forms, lemmas, dictionary } = stream
  let tables = tablesByForms.get(forms)
  if (!tables) tablesByForms.set(forms, (tables = { triggers: [], kinds: [] }))
  const { triggers, kinds } = tables
  const { triggerOf } = dictionary.expressions
  for (let id = triggers.length; id < lemmas.ranks.length; id++)
    triggers[id] = triggerOf(lemmas.ranks[id])
  for (let id = kinds.length; id < forms.length; id++)
    kinds[id] = kindAtGates(forms[id])
  const sightings = createSightings(stream)
  return { triggers, kinds, stream, sightings, found: [] }
}

function tryPattern({ stream, sightings, found }: Search, index: number, lead: number) {
  const pattern = stream.dictionary.expressions.patternAt(index)
  const { clues } = pattern
  if (clues && !mayHaveClue(stream, sightings, clues, lead)) return
  const members = matchPattern(stream, pattern, lead)
  if (members === undefined) return
  let first = lead
  let last = lead
  for (let own = 1; own < members.length; own++) {
    if (members[own] < first) first = members[own]
    if (members[own] > last) last = members[own]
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

/** Tries those of a trigger's patterns whose gates admit the lead and its neighbours. */
function tryPatterns(
  search: Search,
  patterns: number[],
  position: number,
  partner: number,
) {
  const { stream, kinds } = search
  const { formIds, gaps } = stream
  const { gates, gatesBefore, leadGates, gatesAfter } =
    stream.dictionary.expressions
  for (let i = 0; i < patterns.length; i++) {
    const listed = patterns[i]
    const index = listed < 0 ? ~listed : listed
    const lead = listed < 0 ? partner : position
    const own = kinds[formIds[lead]]
    // The lead's own contraction may be what follows it.
    const after =
      own === UNTOLD
        ? own
        : gaps[lead + 1] > HYPHEN
          ? EDGE
          : kinds[formIds[lead + 1]]
    if (!admits(gates, gatesAfter[index], after)) continue
    const before = gaps[lead] > HYPHEN ? EDGE : kinds[formIds[lead - 1]]
    if (
      admits(gates, gatesBefore[index], before) &&
      admits(gates, leadGates[index], own)
    )
      tryPattern(search, index, lead)
  }
}

/** Finds the expressions whose trigger stands in a stretch of positions. */
export function searchStretch(search: Search, from: number, to: number) {
  const { stream, triggers } = search
  const { lemmaIds, gaps } = stream
  const { ranks } = stream.lemmas
  // Hermes keeps only a function's own variables in registers.
  const joined = HYPHEN
  for (let position = from; position < to; position++) {
    const trigger = triggers[lemmaIds[position]]
    if (trigger === undefined) continue
    const { bitsBefore, bitsAfter, lone } = trigger

    const end = position + trigger.reachAfter
    for (let at = position + 1; at <= end && gaps[at] <= joined; at++) {
      const rank = ranks[lemmaIds[at]]
      const patterns = (bitsAfter >> rank) & 1 && trigger.partners.get(rank)
      if (patterns) tryPatterns(search, patterns, position, at)
    }
    const start = position - trigger.reachBefore
    for (let at = position; at > start && gaps[at--] <= joined; ) {
      const rank = ranks[lemmaIds[at]]
      const patterns = (bitsBefore >> rank) & 1 && trigger.partners.get(-rank)
      if (patterns) tryPatterns(search, patterns, position, at)
    }
    if (lone.length > 0) tryPatterns(search, lone, position, position)
  }
}

/** Only so many earlier matches can reach as far as a new one. */
const RIVALS = 3

const sharesWord = (a: Match, b: Match) =>
  a.members.some((own) => b.members.includes(own))

/** Of two matches that share a word, the one with the fuller pattern stays. */
function addMatch(matches: Match[], match: Match) {
  const { length } = matches
  let beaten: number[] | undefined
  for (let i = length - 1; i >= 0 && i >= length - RIVALS; i--) {
    const rival = matches[i]
    if (rival.last < match.first || !sharesWord(rival, match)) continue
    if (rival.pattern <= match.pattern) return
    beaten = [...(beaten ?? []), i]
  }
  if (beaten) for (const index of beaten) matches.splice(index, 1)
  matches[matches.length] = match
}

/** The matches of a search, none of which share a word. */
export function finishSearch({ found }: Search) {
  const matches: Match[] = []
  for (let i = 0; i < found.length; i++) addMatch(matches, found[i])
  return matches
}

/** Every expression of a short text. */
export function findExpressions(stream: WordStream) {
  const search = startSearch(stream)
  searchStretch(search, 0, stream.lemmaIds.length)
  return finishSearch(search)
}

/** Where a match stands in its text. */
export function spanOf(stream: WordStream, { first, last }: Match) {
  const { forms, formIds, offsets } = stream
  return {
    start: offsets[first],
    end: offsets[last] + forms[formIds[last]].length,
  }
}
