import type { DictionaryEntry } from '@/services/dictionary/entry'
import { describeSenses } from '@/services/dictionary/senses'

import type { Tree } from './tree'

/** How far away the lead may be of a pattern that has a lemma as a word of its own. */
export const MEMBERSHIP = { none: 0, asLead: 1, inClause: 2, acrossClauses: 3 }

export type PackedExpressions = {
  /** These three are by expression. */
  lemmas: string[]
  ranks: number[]
  /** `senses|example` as they are written. */
  details: string[]
  /** By rank: the tree that the lemma leads, as JSON that is parsed only if a book has it. */
  trees: (string | null)[]
  /** By rank: a digit of MEMBERSHIP. */
  membership: string
}

export function openPhrasebook(packed: PackedExpressions) {
  const { lemmas, ranks, details, membership } = packed
  /** By rank: null for a lemma that leads nothing, and undefined until opened. */
  const trees = packed.trees.map<Tree | null | undefined>((json) =>
    json === null ? null : undefined,
  )
  let indexes: Map<string, number> | undefined

  function entryAt(index: number): DictionaryEntry {
    const [senses, example] = details[index].split('|')
    return {
      lemma: lemmas[index],
      ...describeSenses(senses),
      frequencyRank: ranks[index],
      forms: [],
      example,
    }
  }

  return {
    lemmas,
    ranks,
    entryAt,
    indexOf: (lemma: string) =>
      (indexes ??= new Map(lemmas.map((own, at) => [own, at]))).get(lemma),
    membershipOf: (rank: number) => Number(membership[rank] ?? MEMBERSHIP.none),
    trees,
    openTree: (rank: number): Tree =>
      (trees[rank] = new Int32Array(JSON.parse(packed.trees[rank] ?? ''))),
  }
}

export type Phrasebook = ReturnType<typeof openPhrasebook>
