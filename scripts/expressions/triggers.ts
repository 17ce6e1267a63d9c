import type { Gate } from '@/services/expressions/gates'
import type { Candidates, Trigger } from '@/services/expressions/pattern'

import type { KeyWords } from './key-words'

/** A pattern's index, with its key words and the gates at, after and before its lead. */
export type Findable = KeyWords & { index: number; gates: Gate[] }

const SLOTS_PER_PARTNER = 3

const orNull = (list: Candidates) => (list.length > 0 ? list : null)

const candidate = ({ index, partner, gates }: Findable, rank: number) => [
  rank,
  Math.abs(partner?.reach ?? 0),
  partner?.isLead ? ~index : index,
  ...gates,
]

/** `direction` is 1 for the partners after the trigger, and -1 for those before. */
function packSide(patterns: Findable[], direction: number) {
  const reachOf = ({ partner }: Findable) => (partner?.reach ?? 0) * direction
  const own = patterns.filter((pattern) => reachOf(pattern) > 0)
  const ranks = new Set(own.flatMap(({ partner }) => partner?.ranks ?? []))
  const length =
    ranks.size && 2 ** Math.ceil(Math.log2(ranks.size * SLOTS_PER_PARTNER))
  const lists = Array.from({ length }, (): Candidates => [])
  for (const pattern of own)
    for (const rank of new Set(pattern.partner?.ranks))
      lists[rank % length].push(...candidate(pattern, rank))
  return {
    lists: lists.map(orNull),
    reach: Math.max(0, ...own.map(reachOf)),
    bits: [...ranks].reduce((bits, rank) => bits | (1 << rank), 0),
  }
}

function toTrigger(patterns: Findable[]): Trigger {
  const before = packSide(patterns, -1)
  const after = packSide(patterns, 1)
  const lone = patterns.flatMap((own) => (own.partner ? [] : candidate(own, 0)))
  return {
    reachBefore: before.reach,
    reachAfter: after.reach,
    bitsBefore: before.bits,
    bitsAfter: after.bits,
    lone: orNull(lone),
    before: before.lists,
    after: after.lists,
  }
}

export function packTriggers(patterns: Findable[]) {
  const byRank = new Map<number, Findable[]>()
  for (const pattern of patterns)
    for (const rank of new Set(pattern.trigger))
      byRank.set(rank, [...(byRank.get(rank) ?? []), pattern])
  const ranks = [...byRank.keys()].sort((a, b) => a - b)
  const triggerByRank = new Array<number>(Math.max(0, ...ranks) + 1).fill(0)
  ranks.forEach((rank, index) => (triggerByRank[rank] = index + 1))
  const triggers = ranks.map((rank) => toTrigger(byRank.get(rank) ?? []))
  return {
    triggerByRank,
    triggers: ['', ...triggers.map((own) => JSON.stringify(own))],
  }
}
