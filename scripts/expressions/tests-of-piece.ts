import { roleBits, ROLES } from '@/services/dictionary/entry'
import {
  ANY_CLASS,
  classesOfRoles,
  CONTRACTION_IDS,
  EDGE,
  OPENS_PHRASE,
} from '@/services/expressions/tokens'
import { STEP } from '@/services/expressions/tree'
import { MODIFIER_ROLES } from '@/services/grammar/phrases'
import {
  DEGREE,
  DETERMINER,
  NUMERAL,
  POSSESSIVE,
  SUBJECT,
} from '@/services/grammar/word-kinds'

import type { Lexicon } from './lexicon'
import type { Heads, Piece } from './parse-piece'
import { contractionsOf, spellingsOf } from './piece-words'

/** A lemma's id, and the place of the one spelling that is meant, or 0. */
export type Word = [id: number, place: number]

/** One of the ways to fit a piece. It is tried on the words and classes given. */
export type Test = {
  kind: number
  words?: Word[]
  classes?: number
  roles?: number
  heads?: Heads
}

const ALL_ROLES = roleBits(...ROLES)
const MODIFIERS = DETERMINER | NUMERAL | DEGREE | classesOfRoles(MODIFIER_ROLES)

export const inAnySpelling = (ids: number[]) => ids.map((id): Word => [id, 0])

export const spelledWords = (piece: Piece, lexicon: Lexicon) =>
  spellingsOf(piece).flatMap((spelling) =>
    lexicon
      .ranksOf(spelling)
      .map((rank): Word => [
        rank,
        lexicon.isUninflected(rank) ? 0 : lexicon.placeOf(spelling),
      ]),
  )

export const needsRole = ({ ranks, lemmaRoles }: Piece) =>
  ranks !== undefined && lemmaRoles !== ALL_ROLES

function phraseTest(piece: Piece, isForward: boolean): Test {
  const heads = piece.phrase
  if (!isForward) return { kind: STEP.subject, classes: ANY_CLASS, heads }
  const kind = piece.isBeforeOwnWord ? STEP.innerObject : STEP.object
  return { kind, classes: OPENS_PHRASE, heads }
}

export function testsOf(piece: Piece, isForward: boolean, lexicon: Lexicon) {
  if (piece.stretch === 'gap') return [{ kind: STEP.gap, classes: ANY_CLASS }]
  if (piece.stretch) return [{ kind: STEP.modifiers, classes: MODIFIERS }]

  const { ranks = [], traits = 0, roles } = piece
  const isOwner = traits === POSSESSIVE
  const contractions = contractionsOf(piece, lexicon).map(
    (own) => CONTRACTION_IDS.get(own) ?? 0,
  )
  const tests: Test[] = [
    {
      kind: STEP.plain,
      words: [
        ...spelledWords(piece, lexicon),
        ...inAnySpelling([...contractions, ...(needsRole(piece) ? [] : ranks)]),
      ],
      classes: (isOwner && isForward ? 0 : traits) | (piece.edge ? EDGE : 0),
    },
  ]
  if (needsRole(piece))
    tests.push({
      kind: piece.isVouchedFor ? STEP.vouchedLemma : STEP.lemma,
      words: inAnySpelling(ranks),
      roles: piece.lemmaRoles,
    })
  if (roles)
    tests.push({ kind: STEP.role, classes: classesOfRoles(roles), roles })
  if (piece.clause) {
    const words = inAnySpelling(lexicon.ranksOf('that'))
    tests.push({ kind: STEP.clause, classes: SUBJECT, words })
  }
  if (isOwner && isForward)
    tests.push({ kind: STEP.owner, classes: POSSESSIVE | MODIFIERS })
  else if (isOwner)
    tests.push({
      kind: STEP.owner,
      classes: piece.isContext ? 0 : POSSESSIVE,
      words: inAnySpelling(lexicon.ranksOf('own')),
    })
  if (piece.phrase) tests.push(phraseTest(piece, isForward))
  return tests.filter(({ words, classes }) => words?.length || classes)
}
