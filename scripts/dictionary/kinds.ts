import type { Role } from '@/services/dictionary/entry'
import { kindOfListed, kindOfRoles } from '@/services/grammar/word-kinds'

import type { CountedReading } from './readings'

/** A rarer role says too little about a word to its neighbours. */
const LEAST_SHARE = 0.08

export function kindOf(spelling: string, readings: CountedReading[]) {
  const uses = new Map<Role, number>()
  for (const reading of readings)
    uses.set(reading.role, (uses.get(reading.role) ?? 0) + reading.uses)
  const total = [...uses.values()].reduce((sum, own) => sum + own, 0)
  const roles = [...uses]
    .filter(([, own]) => own >= total * LEAST_SHARE)
    .sort((a, b) => b[1] - a[1])
    .map(([role]) => role)
  // Nearly every past is also a participle, so a third role says more.
  const [first = 'noun', second] =
    roles.length > 2 && roles.includes('past')
      ? roles.filter((role) => role !== 'participle')
      : roles
  return kindOfListed(spelling) ?? kindOfRoles(first, second)
}
