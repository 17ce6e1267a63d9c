import { rankAt } from '@/services/analysis/lemma-table'
import {
  formAt,
  QUOTE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'
import { classBit } from '@/services/dictionary/sense-cues'
import {
  isPassiveAt,
  nounClassesAt,
  NOWHERE,
  subjectOf,
} from '@/services/grammar/phrases'
import { hasRoleAt, weighReadings } from '@/services/grammar/roles'
import { readingsAt } from '@/services/grammar/usage'

import { NEAR_REACH, tableHas, type Tree } from './tree'

const takesAny = (tree: Tree, heads: number) =>
  tree[heads] === 0 && tree[heads + 1] === 0

export function fitsHead(
  stream: WordStream,
  head: number,
  tree: Tree,
  heads: number,
) {
  const classes = tree[heads]
  const lemmas = tree[heads + 1]
  return (
    (classes === 0 && lemmas === 0) ||
    (lemmas !== 0 && tableHas(tree, lemmas, stream.lemmaIds[head])) ||
    (classes !== 0 && (nounClassesAt(stream, head) & classes) !== 0)
  )
}

const PERSON = classBit('person')

/** An imperative's subject is a person too. */
export function hasSubject(
  stream: WordStream,
  verb: number,
  tree: Tree,
  heads: number,
) {
  const subject = subjectOf(stream, verb)
  return subject === NOWHERE
    ? stream.gaps[verb] >= QUOTE && (tree[heads] & PERSON) !== 0
    : fitsHead(stream, subject, tree, heads)
}

export const isPassiveOf = (
  stream: WordStream,
  verb: number,
  tree: Tree,
  heads: number,
) =>
  isPassiveAt(stream, verb) &&
  (takesAny(tree, heads) || hasSubject(stream, verb, tree, heads))

export function hasNear(
  { gaps, lemmaIds }: WordStream,
  lead: number,
  tree: Tree,
  table: number,
) {
  const stop = STOP
  const lastSlot = tree[table]
  let at = lead
  for (const first = lead - NEAR_REACH; at > first && gaps[at] < stop;) at--
  for (const last = lead + NEAR_REACH; at <= last; at++) {
    if (at === lead) continue
    if (at > lead && gaps[at] >= stop) break
    const id = lemmaIds[at]
    if (tree[table + 1 + (id & lastSlot)] !== 0 && tableHas(tree, table, id))
      return true
  }
  return false
}

/** The neighbours are asked only if the lemma has a role outside `roles`. */
function hasRoleIn(stream: WordStream, position: number, roles: number) {
  if ((formAt(stream, position).roles & ~roles) === 0) return true
  const rank = rankAt(stream, position)
  const readings = readingsAt(stream, position)
  for (let i = 0; i < readings.length; i++)
    if (readings[i].rank === rank && !((1 << readings[i].roleIndex) & roles))
      return hasRoleAt(stream, position, roles)
  return true
}

/** The grammar often takes the verb of “Hand over” for a noun, so a phrase needs only this chance. */
const LEAST_CHANCE_IN_PHRASE = 0.1

/** Whether a listed lemma is used in one of `roles`, or well may be if other words vouch for it. */
export const isLemmaInRole = (
  stream: WordStream,
  position: number,
  roles: number,
  isVouchedFor: boolean,
) =>
  hasRoleIn(stream, position, roles) ||
  (isVouchedFor &&
    weighReadings(stream, position).some(
      ({ reading, chance }) =>
        chance >= LEAST_CHANCE_IN_PHRASE && (1 << reading.roleIndex) & roles,
    ))
