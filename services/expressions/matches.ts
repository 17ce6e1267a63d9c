/** An expression in a text. Positions are those of its stream. */
export type Match = {
  expression: number
  /** Where two matches overlap, the lower wins. */
  pattern: number
  /** Its own words, without an object, adverb or adjective that stands among them. */
  members: number[]
  first: number
  last: number
}

/** Only so many earlier matches can reach as far as a new one. */
const RIVALS = 3

const sharesWord = (a: Match, b: Match) =>
  a.members.some((own) => b.members.includes(own))

/** Of two matches that share a word, the one with the fuller pattern stays. */
export function addMatch(matches: Match[], match: Match) {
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
