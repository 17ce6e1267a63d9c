import { formAt, type WordStream } from '@/services/analysis/word-stream'
import {
  isModifierAt,
  nounPhraseHead,
  NOWHERE,
  opensClause,
} from '@/services/grammar/phrases'
import { hasRoleAt } from '@/services/grammar/roles'
import {
  ASIDE,
  DETERMINER,
  NUMERAL,
  OBJECT,
  POSSESSIVE,
} from '@/services/grammar/word-kinds'

import {
  fitsHead,
  hasNear,
  hasSubject,
  isLemmaInRole,
  isPassiveOf,
} from './conditions'
import { addMatch, type Match } from './matches'
import {
  CONTRACTION,
  EDGE,
  OPENS_PHRASE,
  readTokens,
  STRONG_EDGE,
  tokens,
  WEAK_EDGE,
} from './tokens'
import {
  BRANCH,
  CONDITION,
  ENDING,
  FORK,
  IS_CONTEXT,
  LONGEST_GAP,
  MAY_FOLLOW_ASIDE,
  MOST_ASIDES,
  MOST_MODIFIERS,
  STEP,
  STEP_FIELDS,
  STEP_KINDS,
  tableHas,
  type Tree,
} from './tree'

/*
 * A walk stands at one token on each side of its lead. `from` is the one on the
 * side being read, in the direction `way` (1 or -1), and `other` waits. Each
 * function gives the fullest match that lies beyond. What costs most is asked
 * on the way back.
 */
type Found = Match | undefined

// Hermes reads a module's variable three times faster than an import or a field.
const { ids, classes, positions } = tokens
const [edge, aside, stepKinds] = [EDGE, ASIDE, STEP_KINDS]
const firstLongKind = STEP.owner
const { forkAfter, forkBefore, firstEnding } = BRANCH
const { forkClasses, firstListed, byWord, byFarWord, farReach } = FORK
const {
  nextListed,
  stepClasses,
  kindAndFlags,
  operand,
  nextBranch,
  exclusions,
} = STEP_FIELDS
const { nextEnding, order, expressionIndex, conditions } = ENDING

/** The walk under way. Passing these along would cost more than most steps do. */
let stream: WordStream
let tree: Tree
let lead = 0
/** The last noun phrase read, since many steps ask for the same. */
let phraseStart = 0
let phraseHead = 0

/** All that an exclusion needs to say. */
const EXCLUDED: Match = {
  expression: 0,
  pattern: 0,
  members: [],
  first: 0,
  last: 0,
}

const fuller = (a: Found, b: Found) =>
  a === undefined || (b !== undefined && b.pattern < a.pattern) ? b : a

const placeAt = (at: number) => formAt(stream, positions[at]).place

function follow(step: number, way: number, at: number, other: number) {
  const branch = tree[step + nextBranch]
  if (branch === 0) return EXCLUDED
  return way > 0 ? visit(branch, other, at) : visit(branch, at, other)
}

function withWord(match: Match, step: number, at: number, isOwn: boolean) {
  if (tree[step + kindAndFlags] & IS_CONTEXT) return match
  const position = positions[at]
  if (isOwn) match.members[match.members.length] = position
  if (position < match.first) match.first = position
  if (position > match.last) match.last = position
  return match
}

const isModifier = (at: number) =>
  !(classes[at] & (edge | CONTRACTION)) && isModifierAt(stream, positions[at])

const spellingAt = (at: number) =>
  classes[at] & (edge | CONTRACTION)
    ? ''
    : formAt(stream, positions[at]).spelling

/** A possessive may be several words: the miller’s, her own. */
function tryOwner(step: number, way: number, first: number, other: number) {
  let at = first
  if (way > 0) while (!(classes[at] & POSSESSIVE) && isModifier(at)) at++
  else if (spellingAt(at) === 'own') at--
  if (!(classes[at] & POSSESSIVE)) return undefined
  let match = follow(step, way, at, other)
  if (way > 0 && spellingAt(at + 1) === 'own')
    match ??= follow(step, way, at + 1, other)
  if (way < 0 && !(tree[step + kindAndFlags] & IS_CONTEXT))
    for (let start = at - 1; !match && isModifier(start); start--)
      match = follow(step, way, start, other)
  return match && withWord(match, step, at, true)
}

/** The token of the head of the noun phrase that starts at `first`, or 0. */
function headFrom(first: number) {
  if (first === phraseStart) return phraseHead
  const head =
    classes[first] & OPENS_PHRASE
      ? nounPhraseHead(stream, positions[first])
      : NOWHERE
  phraseStart = phraseHead = first
  if (head === NOWHERE) phraseHead = 0
  else while (positions[phraseHead] < head) phraseHead++
  return phraseHead
}

/** An object that a word of the expression closes may run on: them all, one of the boys, his hat and coat. */
function tryLongerObject(
  step: number,
  head: number,
  fits: boolean,
  other: number,
) {
  const link = spellingAt(head + 1)
  if (link === 'all' || link === 'both')
    return fits && classes[head] & OBJECT
      ? follow(step, 1, head + 1, other)
      : undefined
  const last = link === 'of' || link === 'and' ? headFrom(head + 2) : 0
  const isPart = link === 'of' && classes[head] & (DETERMINER | NUMERAL)
  return last !== 0 &&
    (fits ||
      (isPart && fitsHead(stream, positions[last], tree, tree[step + operand])))
    ? follow(step, 1, last, other)
    : undefined
}

function tryObject(step: number, first: number, other: number) {
  const head = headFrom(first)
  if (head === 0) return undefined
  const heads = tree[step + operand]
  const fits = fitsHead(stream, positions[head], tree, heads)
  const match = fits ? follow(step, 1, head, other) : undefined
  if ((tree[step + kindAndFlags] & stepKinds) !== STEP.innerObject) return match
  const mayBePronoun =
    head > first &&
    classes[first] & OBJECT &&
    fitsHead(stream, positions[first], tree, heads)
  return (
    fuller(match, mayBePronoun ? follow(step, 1, first, other) : undefined) ??
    tryLongerObject(step, head, fits, other)
  )
}

function tryModifiers(step: number, way: number, first: number, other: number) {
  let match: Found
  for (
    let at = first, left = MOST_MODIFIERS;
    left > 0 && isModifier(at);
    at += way, left--
  )
    match = fuller(match, follow(step, way, at, other))
  return match
}

function tryGap(step: number, way: number, from: number, other: number) {
  const enders = tree[step + operand]
  let match: Found
  for (
    let at = from, left = LONGEST_GAP;
    left >= 0 && ids[at] !== STRONG_EDGE;
    at += way
  ) {
    const next = ids[at + way]
    if (enders === 0 || tableHas(tree, enders, next))
      match = fuller(match, follow(step, way, at, other))
    if (next !== WEAK_EDGE) left--
  }
  return match
}

function tryLongStep(
  step: number,
  way: number,
  from: number,
  at: number,
  other: number,
) {
  switch (tree[step + kindAndFlags] & stepKinds) {
    case STEP.owner:
      return tryOwner(step, way, at, other)
    case STEP.modifiers:
      return tryModifiers(step, way, at, other)
    case STEP.gap:
      return tryGap(step, way, from, other)
    case STEP.subject: {
      const match = follow(step, way, from, other)
      return match &&
        hasSubject(stream, positions[from], tree, tree[step + operand])
        ? match
        : undefined
    }
    default:
      return tryObject(step, at, other)
  }
}

function fitsInRole(kind: number, position: number, roles: number) {
  if (kind === STEP.role) return hasRoleAt(stream, position, roles)
  if (kind === STEP.clause) return opensClause(stream, position)
  return isLemmaInRole(stream, position, roles, kind === STEP.vouchedLemma)
}

/** Takes a step at the token `at`, unless `best` is fuller than what lies beyond. */
function tryStep(
  step: number,
  way: number,
  from: number,
  at: number,
  other: number,
  best: Found,
) {
  const flags = tree[step + kindAndFlags]
  if (at !== from + way && !(flags & MAY_FOLLOW_ASIDE)) return best
  const kind = flags & stepKinds
  let match: Found
  if (kind >= firstLongKind) match = tryLongStep(step, way, from, at, other)
  else if (classes[at] & edge)
    // Nothing lies beyond an edge, so the walk stays before it.
    match = at === from + way ? follow(step, way, from, other) : undefined
  else match = follow(step, way, at, other)
  if (
    match === undefined ||
    (best !== undefined && best.pattern <= match.pattern)
  )
    return best
  if (
    tree[step + exclusions] !== 0 &&
    tryFork(tree[step + exclusions], way, from, other)
  )
    return best
  if (kind >= firstLongKind || classes[at] & edge) return match
  return kind === STEP.plain ||
    fitsInRole(kind, positions[at], tree[step + operand])
    ? withWord(match, step, at, kind !== STEP.role)
    : best
}

/** Tries the next token, and those past any adverbs that follow a verb. */
function tryFork(
  fork: number,
  way: number,
  from: number,
  other: number,
): Found {
  const own = tree
  const wanted = own[fork + forkClasses]
  const words = own[fork + byWord]
  const farWords = own[fork + byFarWord]
  let match: Found
  for (let at = from + way, asides = 0; ; at += way) {
    let id = ids[at]
    let row = words && own[words + 1 + (id & own[words])]
    if (row !== 0)
      for (; own[row] !== 0; row += 3)
        if (
          own[row] === id &&
          (own[row + 1] === 0 || own[row + 1] === placeAt(at))
        )
          match = tryStep(own[row + 2], way, from, at, other, match)

    if (farWords !== 0)
      for (
        let far = at, left = own[fork + farReach], lastSlot = own[farWords];
        left > 0 && !(classes[far] & edge);
        far += way, left--
      ) {
        id = ids[far]
        row = own[farWords + 1 + (id & lastSlot)]
        if (row !== 0)
          for (; own[row] !== 0; row += 3)
            if (own[row] === id)
              match = tryStep(own[row + 2], way, from, at, other, match)
      }

    const shared = wanted && wanted & classes[at]
    if (shared === 0) return match
    for (
      let step = own[fork + firstListed];
      step !== 0;
      step = own[step + nextListed]
    )
      if (own[step + stepClasses] & shared)
        match = tryStep(step, way, from, at, other, match)
    if (!(shared & aside) || ++asides > MOST_ASIDES) return match
  }
}

function holds(condition: number, needed: number, left: number, right: number) {
  const position = positions[lead]
  switch (condition) {
    case CONDITION.classes:
      return (classes[lead] & needed) !== 0
    case CONDITION.spelling:
      return tableHas(tree, needed, ids[lead], placeAt(lead))
    case CONDITION.unlessAfter:
      return !tryFork(needed, 1, right, left)
    case CONDITION.unlessBefore:
      return !tryFork(needed, -1, left, right)
    case CONDITION.near:
      return hasNear(stream, position, tree, needed)
    case CONDITION.notNear:
      return !hasNear(stream, position, tree, needed)
    case CONDITION.passive:
      return isPassiveOf(stream, position, tree, needed)
    default:
      return isLemmaInRole(
        stream,
        position,
        needed,
        condition === CONDITION.vouchedLemma,
      )
  }
}

function visit(branch: number, left: number, right: number): Found {
  const own = tree
  const after = own[branch + forkAfter]
  const before = own[branch + forkBefore]
  let match = after === 0 ? undefined : tryFork(after, 1, right, left)
  if (before !== 0) {
    const behind = tryFork(before, -1, left, right)
    if (behind !== undefined) match = fuller(match, behind)
  }
  for (
    let ending = own[branch + firstEnding];
    ending !== 0;
    ending = own[ending + nextEnding]
  ) {
    const pattern = own[ending + order]
    if (match !== undefined && match.pattern < pattern) break
    let at = ending + conditions
    while (own[at] !== 0 && holds(own[at], own[at + 1], left, right)) at += 2
    if (own[at] !== 0) continue
    const first = positions[lead]
    const expression = own[ending + expressionIndex]
    return { expression, pattern, members: [first], first, last: first }
  }
  return match
}

/** Adds the expressions whose lead stands between two positions, at most LONGEST_STRETCH apart. */
export function searchStretch(
  words: WordStream,
  from: number,
  to: number,
  matches: Match[],
) {
  stream = words
  phraseStart = 0
  const { start, end } = readTokens(words, from, to)
  const { trees, openTree } = words.dictionary.expressions
  const rankCount = trees.length
  for (let at = start; at < end; at++) {
    const id = ids[at]
    if (id <= 0 || id >= rankCount) continue
    const own = trees[id]
    if (own === null) continue
    tree = own ?? openTree(id)
    lead = at
    const match = visit(0, at, at)
    if (match !== undefined) addMatch(matches, match)
  }
  // A book's stream is large, and must not outlive its analysis.
  stream = undefined as never
}
