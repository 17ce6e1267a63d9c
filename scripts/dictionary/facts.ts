import { isSuspect } from '@/services/analysis/forms'
import { type Reading, roleBits } from '@/services/dictionary/entry'
import {
  CONTESTED,
  packFacts,
  SHARED,
  SUSPECT,
} from '@/services/dictionary/spelling-facts'
import { contractionIn } from '@/services/grammar/usage'

/** A reading about 400 times rarer than the likeliest is never worth choosing. */
const HOPELESS_GAP = 6

/** Whether the neighbours can matter: they tell roles apart, and nothing else. */
const isContested = ([first, ...rivals]: Reading[]) =>
  rivals.some(
    ({ rank, role, weight, handicap }) =>
      rank !== first.rank &&
      role !== first.role &&
      weight - handicap > first.weight - first.handicap - HOPELESS_GAP,
  )

const holdsTwoWords = (spelling: string) =>
  contractionIn({ spelling, clitic: '', closingKind: 0 }) !== ''

export const factsOf = (spelling: string, kind: number, readings: Reading[]) =>
  packFacts(
    kind,
    roleBits(...readings.map(({ role }) => role)),
    (readings.some(({ rank }) => rank !== readings[0].rank) ? SHARED : 0) |
      (isContested(readings) ? CONTESTED : 0) |
      (isSuspect(spelling) || holdsTwoWords(spelling) ? SUSPECT : 0),
    readings[0].rank,
  )
