import { NAME } from '@/services/analysis/lemma-table'
import { HYPHEN, type WordStream } from '@/services/analysis/word-stream'

import { admits, EDGE, kindAtGates, UNTOLD } from './gates'
import { matchPattern } from './match-pattern'
import type { OpenLead } from './phrasebook'

/** An expression in a text. Positions are those of its stream. */
export type Match = {
  expression: number
  pattern: number
  /** Its own words, without an object or adverb that stands among them. */
  members: number[]
  first: number
  last: number
}

/** The matches found so far, with what finds more. */
export type Search = {
  stream: WordStream
  /** By lemma id. */
  leads: (OpenLead | undefined)[]
  /** By form id. */
  kinds: number[]
  /** In the order of their leads. */
  matches: Match[]
}

export function startSearch(stream: WordStream): Search {
  const { leadOf } = stream.dictionary.expressions
  return {
    stream,
    leads: stream.lemmas.ranks.map(leadOf),
    kinds: stream.forms.map(kindAtGates),
    matches: [],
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

function tryPattern(stream: WordStream, index: number, position: number) {
  const pattern = stream.dictionary.expressions.patternAt(index)
  const members = matchPattern(stream, pattern, position)
  if (members === undefined) return undefined
  let first = position
  let last = position
  for (let own = 1; own < members.length; own++) {
    if (members[own] < first) first = members[own]
    if (members[own] > last) last = members[own]
  }
  const { expression } = pattern
  return { expression, pattern: index, members, first, last }
}

/** Finds the expressions whose lead stands in a stretch of positions. */
export function searchStretch(
  { stream, leads, kinds, matches }: Search,
  from: number,
  to: number,
) {
  const { formIds, lemmaIds, gaps } = stream
  const { ranks } = stream.lemmas
  const { gates, gatesBefore, leadGates, gatesAfter } =
    stream.dictionary.expressions

  /** The first of the patterns that fits, if it comes before `best`'s. */
  function tryPatterns(
    patterns: number[],
    position: number,
    before: number,
    own: number,
    after: number,
    best: Match | undefined,
  ) {
    for (let i = 0; i < patterns.length; i++) {
      const index = patterns[i]
      if (best !== undefined && index >= best.pattern) break
      if (
        admits(gates, gatesAfter[index], after) &&
        admits(gates, gatesBefore[index], before) &&
        admits(gates, leadGates[index], own)
      )
        best = tryPattern(stream, index, position) ?? best
    }
    return best
  }

  // Hermes keeps only a function's own variables in registers.
  const joined = HYPHEN
  const name = NAME
  const edge = EDGE
  const untold = UNTOLD
  for (let position = from; position < to; position++) {
    const lead = leads[lemmaIds[position]]
    if (lead === undefined) continue
    const { partners, lone, reachBefore, reachAfter } = lead
    const own = kinds[formIds[position]]
    const before =
      gaps[position] > joined
        ? edge
        : lemmaIds[position - 1] === name
          ? untold
          : kinds[formIds[position - 1]]
    // The lead's own contraction may be what follows it.
    const after =
      own === untold || lemmaIds[position + 1] === name
        ? untold
        : gaps[position + 1] > joined
          ? edge
          : kinds[formIds[position + 1]]
    let best: Match | undefined

    if (reachAfter > 0 && admits(gates, lead.gateAfter, after)) {
      const end = position + reachAfter
      for (let at = position + 1; at <= end && gaps[at] <= joined; at++) {
        const patterns = partners.get(ranks[lemmaIds[at]])
        if (patterns)
          best = tryPatterns(patterns, position, before, own, after, best)
      }
    }
    if (reachBefore > 0 && admits(gates, lead.gateBefore, before)) {
      const start = position - reachBefore
      for (let at = position; at > start && gaps[at] <= joined; at--) {
        const patterns = partners.get(-ranks[lemmaIds[at - 1]])
        if (patterns)
          best = tryPatterns(patterns, position, before, own, after, best)
      }
    }
    if (lone.length > 0)
      best = tryPatterns(lone, position, before, own, after, best)
    if (best !== undefined) addMatch(matches, best)
  }
}

/** Every expression of a short text. */
export function findExpressions(stream: WordStream) {
  const search = startSearch(stream)
  searchStretch(search, 0, stream.lemmaIds.length)
  return search.matches
}

/** Where a match stands in its text. */
export function spanOf(stream: WordStream, { first, last }: Match) {
  const { forms, formIds, offsets } = stream
  return {
    start: offsets[first],
    end: offsets[last] + forms[formIds[last]].length,
  }
}
