import type { Match } from './find-expressions'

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

/** Adds a stretch of what a search has `found` to `matches`, none of which share a word. */
export function settleOverlaps(
  found: Match[],
  matches: Match[],
  from = 0,
  to = found.length,
) {
  for (let i = from; i < to; i++) addMatch(matches, found[i])
  return matches
}
