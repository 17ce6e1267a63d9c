import {
  HYPHEN,
  QUOTE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'
import { classBit } from '@/services/dictionary/sense-cues'
import {
  isModifierAt,
  isPassiveAt,
  nounPhraseHead,
  NOWHERE,
  opensClause,
  subjectOf,
} from '@/services/grammar/phrases'
import { traitsAt } from '@/services/grammar/usage'
import { OBJECT, POSSESSIVE } from '@/services/grammar/word-kinds'

import {
  type Heads,
  LONGEST_GAP,
  MOST_ASIDES,
  MOST_MODIFIERS,
  NEAR_REACH,
  type Pattern,
  type Piece,
} from './pattern'
import {
  contractionOf,
  FITS,
  FITS_IN_ROLE,
  FITS_NOT,
  fitsContraction,
  fitsHead,
  fitsRole,
  fitWord,
  holds,
  isAsideAt,
  isLemmaOf,
  mayFitRole,
} from './pieces'

/**
 * One side of a pattern being matched, away from its lead. A spot is twice a
 * word's position, plus one for its contraction.
 */
type Walk = {
  stream: WordStream
  lead: number
  pieces: Piece[]
  isForward: boolean
  /** The positions of the expression's own words, added as a match unwinds; ~position for one that only fills a role. */
  members: number[]
}

/** The next spot, or NOWHERE at punctuation stronger than `mostGap`. */
function step({ stream, isForward }: Walk, spot: number, mostGap: number) {
  const { forms, formIds, gaps } = stream
  const position = spot >> 1
  if (isForward) {
    if (!(spot & 1) && forms[formIds[position]].contraction) return spot + 1
    return gaps[position + 1] > mostGap ? NOWHERE : position * 2 + 2
  }
  if (spot & 1) return spot - 1
  if (gaps[position] > mostGap) return NOWHERE
  return forms[formIds[position - 1]].contraction ? spot - 1 : spot - 2
}

const isAside = ({ stream }: Walk, spot: number) =>
  spot & 1
    ? contractionOf(stream, spot >> 1) === "n't"
    : isAsideAt(stream, spot >> 1)

/** An imperative's subject is a person too. */
function hasSubject({ stream }: Walk, verb: number, heads: Heads) {
  const subject = subjectOf(stream, verb)
  return subject === NOWHERE
    ? stream.gaps[verb] >= QUOTE &&
        ((heads.classes ?? 0) & classBit('person')) !== 0
    : fitsHead(stream, subject, heads)
}

/** Tries a noun phrase at `spot`, and then the pieces from `next`. */
function matchPhrase(
  walk: Walk,
  heads: Heads,
  from: number,
  spot: number,
  next: number,
) {
  const { stream } = walk
  if (!walk.isForward)
    return hasSubject(walk, from >> 1, heads) && matchFrom(walk, next, from)
  if (spot === NOWHERE || spot & 1) return false
  const first = spot >> 1
  const head = nounPhraseHead(stream, first)
  if (head === NOWHERE) return false
  if (fitsHead(stream, head, heads) && matchFrom(walk, next, head * 2))
    return true
  // In “brought her back”, her may be the whole object.
  return (
    head > first &&
    next < walk.pieces.length &&
    !walk.pieces[next].isContext &&
    (traitsAt(stream, first) & OBJECT) !== 0 &&
    fitsHead(stream, first, heads) &&
    matchFrom(walk, next, spot)
  )
}

/** Whether a piece from `next` on needs a word, which it cannot have beyond an edge. */
const needsMore = ({ pieces }: Walk, next: number) =>
  next < pieces.length &&
  pieces
    .slice(next)
    .some((own) => !(own.edge ?? own.isExcluded ?? own.isOptional))

/** Tries a piece at `spot`, which is next to `from`, and then the pieces from `next`. */
function matchAt(
  walk: Walk,
  piece: Piece,
  from: number,
  spot: number,
  next: number,
): boolean {
  const { stream } = walk
  if (piece.phrase && matchPhrase(walk, piece.phrase, from, spot, next))
    return true
  if (spot === NOWHERE) return piece.edge === true && !needsMore(walk, next)
  const position = spot >> 1
  let isOwn = true
  if (spot & 1) {
    const contraction = contractionOf(stream, position)
    if (!fitsContraction(stream, position, contraction, piece)) return false
    if (!matchFrom(walk, next, spot)) return false
  } else {
    const fit =
      piece.clause && opensClause(stream, position)
        ? FITS
        : fitWord(stream, position, piece)
    const isOwner = piece.traits === POSSESSIVE && walk.isForward
    if (fit === FITS_NOT) return isOwner && matchOwner(walk, piece, spot, next)
    const { length } = walk.members
    if (
      !matchFrom(walk, next, spot) &&
      !(isOwner && matchOwn(walk, spot, next))
    )
      return false
    if (fit !== FITS && !fitsRole(stream, position, piece)) {
      walk.members.length = length
      return false
    }
    isOwn = fit === FITS || isLemmaOf(stream, position, piece)
  }
  if (!piece.isContext)
    walk.members[walk.members.length] = isOwn ? position : ~position
  return true
}

/** A possessive may be two words: the miller’s. */
function matchOwner(walk: Walk, piece: Piece, spot: number, next: number) {
  const after = step(walk, spot, HYPHEN)
  return (
    after !== NOWHERE &&
    isModifierAt(walk.stream, spot >> 1) &&
    matchAt(walk, piece, spot, after, next)
  )
}

/** Her own. */
function matchOwn(walk: Walk, spot: number, next: number) {
  const after = step(walk, spot, HYPHEN)
  const { forms, formIds } = walk.stream
  return (
    after !== NOWHERE &&
    forms[formIds[after >> 1]].spelling === 'own' &&
    matchFrom(walk, next, after)
  )
}

function matchStretch(walk: Walk, piece: Piece, from: number, next: number) {
  const isGap = piece.stretch === 'gap'
  let spot = from
  for (let left = isGap ? LONGEST_GAP : MOST_MODIFIERS; left >= 0; left--) {
    if (matchFrom(walk, next, spot)) return true
    if (isGap) {
      const beyond = step(walk, spot, QUOTE - 1)
      if (beyond === NOWHERE) return false
      // The piece after a gap may follow a comma.
      if (matchAt(walk, walk.pieces[next], spot, beyond, next + 1)) return true
      spot = beyond
    } else {
      spot = step(walk, spot, HYPHEN)
      if (spot === NOWHERE || !isModifierAt(walk.stream, spot >> 1)) break
    }
  }
  return false
}

/** Tries a piece next to `from`, past any adverbs that follow a verb. */
function matchNext(walk: Walk, piece: Piece, from: number, next: number) {
  let spot = step(walk, from, HYPHEN)
  if (matchAt(walk, piece, from, spot, next)) return true
  if (!piece.mayFollowAside) return false
  for (let left = MOST_ASIDES; left > 0; left--) {
    if (spot === NOWHERE || !isAside(walk, spot)) return false
    spot = step(walk, spot, HYPHEN)
    if (spot !== NOWHERE && matchAt(walk, piece, from, spot, next)) return true
  }
  return false
}

/** A passive verb has had its object already: he was taken in. */
const hasObjectBefore = (walk: Walk, phrase: Heads) =>
  walk.isForward &&
  isPassiveAt(walk.stream, walk.lead) &&
  ((phrase.classes ?? phrase.ranks) === undefined ||
    hasSubject(walk, walk.lead, phrase))

/** Whether the pieces from `index` on stand beyond the spot `from`. */
function matchFrom(walk: Walk, index: number, from: number): boolean {
  const { pieces } = walk
  if (index >= pieces.length) return true
  const piece = pieces[index]
  const { phrase } = piece
  if (piece.stretch) return matchStretch(walk, piece, from, index + 1)
  if (piece.isExcluded)
    return (
      !matchNext(walk, piece, from, pieces.length) &&
      matchFrom(walk, index + 1, from)
    )
  return (
    matchNext(walk, piece, from, index + 1) ||
    ((piece.isOptional ||
      (phrase !== undefined && hasObjectBefore(walk, phrase))) &&
      matchFrom(walk, index + 1, from))
  )
}

function hasNear(stream: WordStream, lead: number, ranks: number[]) {
  const { gaps, lemmaIds } = stream
  for (let at = lead; at > lead - NEAR_REACH && gaps[at] < STOP; at--)
    if (holds(ranks, lemmaIds[at - 1])) return true
  for (let at = lead + 1; at <= lead + NEAR_REACH && gaps[at] < STOP; at++)
    if (holds(ranks, lemmaIds[at])) return true
  return false
}

/** The expression's `members` as a Walk has them, if the pattern fits around `lead`. */
export function matchPattern(
  stream: WordStream,
  pattern: Pattern,
  lead: number,
) {
  // Its trigger has found the lead's lemma, but not one spelling of it.
  const fit = pattern.lead.places
    ? fitWord(stream, lead, pattern.lead)
    : FITS_IN_ROLE
  if (fit === FITS_NOT) return undefined
  const members = [lead]
  const walk = { stream, lead, members, pieces: pattern.after, isForward: true }
  if (!matchFrom(walk, 0, lead * 2)) return undefined
  walk.pieces = pattern.before
  walk.isForward = false
  const { near, notNear } = pattern
  return matchFrom(walk, 0, lead * 2) &&
    (near === undefined || hasNear(stream, lead, near)) &&
    (notNear === undefined || !hasNear(stream, lead, notNear)) &&
    (fit === FITS ||
      fitsRole(stream, lead, pattern.lead) ||
      (members.length > 1 && mayFitRole(stream, lead, pattern.lead)))
    ? members
    : undefined
}
