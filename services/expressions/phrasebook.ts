import type { DictionaryEntry } from '@/services/dictionary/entry'
import { describeSenses } from '@/services/dictionary/senses'

import type {
  PackedExpressions,
  PackedPattern,
  Pattern,
  Piece,
  Trigger,
} from './pattern'

type PlaceOf = (spelling: string) => number

/** Hermes reads a field ten times faster if all objects have the same ones. */
type Uniform<Shape> = Record<keyof Shape, unknown>

function openPiece(json: string, placeOf: PlaceOf): Piece {
  const piece: Piece = JSON.parse(json)
  const { spellings, phrase } = piece
  return {
    spellings,
    // The matcher reads cannot as can, and then not.
    places: spellings
      ?.concat(spellings.includes('can') ? ['cannot'] : [])
      .map(placeOf),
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
    isVouchedFor: piece.isVouchedFor,
  } satisfies Uniform<Piece>
}

/** The expressions, each opened when it is first asked for. */
export function openPhrasebook(packed: PackedExpressions, placeOf: PlaceOf) {
  const { lemmas, ranks, details, triggerByRank } = packed
  const pieces = new Array<Piece | undefined>(packed.pieces.length)
  const patterns = new Array<Pattern | undefined>(packed.patterns.length)
  const triggers = new Array<Trigger | undefined>(packed.triggers.length)
  let indexes: Map<string, number> | undefined

  const pieceAt = (index: number) =>
    (pieces[index] ??= openPiece(packed.pieces[index], placeOf))

  function openPattern(index: number): Pattern {
    const pattern: PackedPattern = JSON.parse(packed.patterns[index])
    return {
      expression: pattern.expression,
      before: pattern.before.map(pieceAt),
      lead: pieceAt(pattern.lead),
      after: pattern.after.map(pieceAt),
      near: pattern.near,
      notNear: pattern.notNear,
      clues: pattern.clues,
    } satisfies Uniform<Pattern>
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
    patternCount: patterns.length,
    patternAt: (index: number) => (patterns[index] ??= openPattern(index)),
    membershipByRank: packed.membershipByRank,
    triggerByRank,
    triggerAt: (index: number) =>
      (triggers[index] ??= JSON.parse(packed.triggers[index]) as Trigger),
  }
}

export type Phrasebook = ReturnType<typeof openPhrasebook>
