import type { DictionaryEntry } from '@/services/dictionary/entry'
import { describeSenses } from '@/services/dictionary/senses'

import type { Lead, PackedExpressions, Pattern } from './pattern'

export type OpenLead = Omit<Lead, 'partners'> & {
  partners: Map<number, number[]>
}

/** The expressions, each opened when it is first asked for. */
export function openPhrasebook(packed: PackedExpressions) {
  const { lemmas, ranks, details, leadByRank } = packed
  const patterns = new Array<Pattern | undefined>(packed.patterns.length)
  const leads = new Array<OpenLead | undefined>(packed.leads.length)
  let indexes: Map<string, number> | undefined

  function openLead(index: number): OpenLead {
    const lead: Lead = JSON.parse(packed.leads[index])
    const { lone, reachBefore, reachAfter } = lead
    return { lone, reachBefore, reachAfter, partners: new Map(lead.partners) }
  }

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
    patternAt: (index: number): Pattern =>
      (patterns[index] ??= JSON.parse(packed.patterns[index]) as Pattern),
    leadOf(rank: number) {
      const index = leadByRank[rank]
      return index ? (leads[index] ??= openLead(index)) : undefined
    },
  }
}

export type Phrasebook = ReturnType<typeof openPhrasebook>
