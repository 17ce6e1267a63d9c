import type { DictionaryEntry } from '@/services/dictionary/entry'
import { describeSenses } from '@/services/dictionary/senses'

import type {
  Lead,
  PackedExpressions,
  PackedPattern,
  Pattern,
  Piece,
} from './pattern'

export type OpenLead = Omit<Lead, 'partners'> & {
  partners: Map<number, number[]>
}

/** Hermes reads a field ten times faster if all objects have the same ones. */
type Uniform<Shape> = Record<keyof Shape, unknown>

function openPiece(json: string): Piece {
  const piece: Piece = JSON.parse(json)
  const { phrase } = piece
  return {
    spellings: piece.spellings,
    ranks: piece.ranks,
    lemmaRoles: piece.lemmaRoles,
    roles: piece.roles,
    traits: piece.traits,
    edge: piece.edge,
    clause: piece.clause,
    phrase: phrase && { classes: phrase.classes, ranks: phrase.ranks },
    stretch: piece.stretch,
    isOptional: piece.isOptional,
    isContext: piece.isContext,
    isExcluded: piece.isExcluded,
    mayFollowAside: piece.mayFollowAside,
  } satisfies Uniform<Piece>
}

/** The expressions, each opened when it is first asked for. */
export function openPhrasebook(packed: PackedExpressions) {
  const { lemmas, ranks, details, leadByRank } = packed
  const pieces = new Array<Piece | undefined>(packed.pieces.length)
  const patterns = new Array<Pattern | undefined>(packed.patterns.length)
  const leads = new Array<OpenLead | undefined>(packed.leads.length)
  let indexes: Map<string, number> | undefined

  const pieceAt = (index: number) =>
    (pieces[index] ??= openPiece(packed.pieces[index]))

  function openPattern(index: number): Pattern {
    const pattern: PackedPattern = JSON.parse(packed.patterns[index])
    return {
      expression: pattern.expression,
      before: pattern.before.map(pieceAt),
      lead: pieceAt(pattern.lead),
      after: pattern.after.map(pieceAt),
      near: pattern.near,
      notNear: pattern.notNear,
    } satisfies Uniform<Pattern>
  }

  function openLead(index: number): OpenLead {
    const lead: Lead = JSON.parse(packed.leads[index])
    return Object.assign(lead, { partners: new Map(lead.partners) })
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
    gates: packed.gates,
    gatesBefore: packed.gatesBefore,
    leadGates: packed.leadGates,
    gatesAfter: packed.gatesAfter,
    patternAt: (index: number) => (patterns[index] ??= openPattern(index)),
    leadOf(rank: number) {
      const index = leadByRank[rank]
      return index ? (leads[index] ??= openLead(index)) : undefined
    },
  }
}

export type Phrasebook = ReturnType<typeof openPhrasebook>
