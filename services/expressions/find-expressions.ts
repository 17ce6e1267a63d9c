import { HYPHEN, type WordStream } from '@/services/analysis/word-stream'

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
  /** In the order of their leads. */
  matches: Match[]
}

export function startSearch(stream: WordStream): Search {
  const { leadOf } = stream.dictionary.expressions
  return { stream, leads: stream.lemmas.ranks.map(leadOf), matches: [] }
}

/** Only so many earlier matches can reach as far as a new one. */
const RIVALS = 3

/** Of two matches that share a word, the one with the fuller pattern stays. */
function addMatch(matches: Match[], match: Match) {
  const oldest = Math.max(matches.length - RIVALS, 0)
  const beaten: number[] = []
  for (let i = matches.length - 1; i >= oldest; i--) {
    const rival = matches[i]
    if (rival.last < match.first) continue
    if (!rival.members.some((own) => match.members.includes(own))) continue
    if (rival.pattern <= match.pattern) return
    beaten.push(i)
  }
  for (let i = 0; i < beaten.length; i++) matches.splice(beaten[i], 1)
  matches.push(match)
}

/** The first of the patterns that fits, if it comes before `best`'s. */
function tryPatterns(
  stream: WordStream,
  patterns: number[],
  position: number,
  best: Match | undefined,
): Match | undefined {
  const { patternAt } = stream.dictionary.expressions
  for (let i = 0; i < patterns.length; i++) {
    const index = patterns[i]
    if (best !== undefined && index >= best.pattern) break
    const pattern = patternAt(index)
    const members = matchPattern(stream, pattern, position)
    if (members === undefined) continue
    let first = position
    let last = position
    for (let own = 1; own < members.length; own++) {
      if (members[own] < first) first = members[own]
      if (members[own] > last) last = members[own]
    }
    const { expression } = pattern
    return { expression, pattern: index, members, first, last }
  }
  return best
}

/** Finds the expressions whose lead stands in a stretch of positions. */
export function searchStretch(
  { stream, leads, matches }: Search,
  from: number,
  to: number,
) {
  const { lemmaIds, gaps } = stream
  const { ranks } = stream.lemmas
  const joined = HYPHEN
  for (let position = from; position < to; position++) {
    const lead = leads[lemmaIds[position]]
    if (lead === undefined) continue
    const { partners, lone } = lead
    let best: Match | undefined

    const end = position + lead.reachAfter
    for (let at = position + 1; at <= end && gaps[at] <= joined; at++) {
      const patterns = partners.get(ranks[lemmaIds[at]])
      if (patterns) best = tryPatterns(stream, patterns, position, best)
    }
    const start = position - lead.reachBefore
    for (let at = position; at > start && gaps[at] <= joined; at--) {
      const patterns = partners.get(-ranks[lemmaIds[at - 1]])
      if (patterns) best = tryPatterns(stream, patterns, position, best)
    }
    if (lone.length > 0) best = tryPatterns(stream, lone, position, best)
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
