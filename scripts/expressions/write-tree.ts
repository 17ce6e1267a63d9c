import { roleBits } from '@/services/dictionary/entry'
import { classesOfRoles } from '@/services/expressions/tokens'
import {
  CONDITION,
  IS_CONTEXT,
  MAY_FOLLOW_ASIDE,
  STEP,
} from '@/services/expressions/tree'
import { ASIDE } from '@/services/grammar/word-kinds'

import type { Branch, Ending } from './grow-trees'
import type { Lexicon } from './lexicon'
import type { Heads, Piece } from './parse-piece'
import type { PathStep } from './paths'
import {
  inAnySpelling,
  needsRole,
  spelledWords,
  type Test,
  testsOf,
  type Word,
} from './tests-of-piece'

const SLOTS_PER_WORD = 2
const PARTICIPLE = classesOfRoles(roleBits('participle'))
const FAR_KINDS: number[] = [
  STEP.owner,
  STEP.object,
  STEP.innerObject,
  STEP.modifiers,
]

type Row = [...Word, value: number]

/** Lays out the tree that a lemma leads; services/expressions/tree.ts gives the records. */
export function writeTree(root: Branch, rank: number, lexicon: Lexicon) {
  const tree = [0, 0, 0]
  const indexes = new Map<string, number>()

  /** Each record is kept once. */
  function add(record: number[]) {
    const key = record.join()
    if (!indexes.has(key))
      indexes.set(key, tree.push(...record) - record.length)
    return indexes.get(key) ?? 0
  }

  function addTable(rows: Row[]) {
    if (rows.length === 0) return 0
    const length = 2 ** Math.ceil(Math.log2(rows.length * SLOTS_PER_WORD))
    const slots = Array.from({ length }, (): number[] => [])
    for (const row of new Map(rows.map((own) => [own.join(), own])).values())
      slots[row[0] & (length - 1)].push(...row)
    return add([
      length - 1,
      ...slots.map((own) => own.length && add([...own, 0])),
    ])
  }

  const addWords = (words: Word[]) =>
    addTable(words.map((word) => [...word, 0]))

  const addLemmas = (ranks: number[]) => addWords(inAnySpelling(ranks))

  const addHeads = ({ classes = 0, ranks = [] }: Heads) =>
    add([classes, addLemmas(ranks)])

  function operandOf(
    { kind, heads, roles = 0 }: Test,
    farWords: number[] = [],
  ) {
    if (kind === STEP.gap) return addLemmas(farWords)
    return heads ? addHeads(heads) : roles
  }

  function addFork(steps: (PathStep & { next?: Branch })[]) {
    if (steps.length === 0) return 0
    const byWord: Row[] = []
    const byFarWord: Row[] = []
    let [classes, listed, reach] = [0, 0, 0]
    for (const { piece, isForward, unless, far, next } of steps) {
      const branch = next ? add(branchRecord(next)) : 0
      const excluded = addExclusions(unless, isForward)
      const flags =
        (piece.isContext ? IS_CONTEXT : 0) |
        (piece.mayFollowAside && !piece.stretch ? MAY_FOLLOW_ASIDE : 0)
      if (flags & MAY_FOLLOW_ASIDE) classes |= ASIDE
      for (const test of testsOf(piece, isForward, lexicon)) {
        const operand = operandOf(test, far?.words)
        const isFar = far && FAR_KINDS.includes(test.kind)
        const own = isFar ? 0 : (test.classes ?? 0)
        const step = add([
          own && listed,
          own,
          test.kind | flags,
          operand,
          branch,
          excluded,
        ])
        for (const word of test.words ?? []) byWord.push([...word, step])
        if (own) listed = step
        classes |= own
        if (!isFar) continue
        for (const id of far.words) byFarWord.push([id, 0, step])
        reach = Math.max(reach, far.reach)
      }
    }
    return add([classes, listed, addTable(byWord), addTable(byFarWord), reach])
  }

  const addExclusions = (pieces: Piece[], isForward: boolean): number =>
    addFork(pieces.map((piece) => ({ piece, isForward, unless: [] })))

  /** A lead may be listed both by spelling and as a lemma. Cheap conditions come first. */
  function conditionsOf({ pattern, path }: Ending) {
    const { lead, near = [], notNear = [] } = pattern
    const shared = [
      [CONDITION.unlessAfter, addExclusions(path.unlessAfter, true)],
      [CONDITION.unlessBefore, addExclusions(path.unlessBefore, false)],
      [CONDITION.near, addLemmas(near)],
      [CONDITION.notNear, addLemmas(notNear)],
      [CONDITION.passive, path.passiveOf ? addHeads(path.passiveOf) : 0],
    ]
    const participle = [CONDITION.classes, path.passiveOf ? PARTICIPLE : 0]
    const spelled = spelledWords(lead, lexicon).filter(([id]) => id === rank)
    const isPhrase = path.steps.some(
      ({ piece }) => !(piece.isContext ?? piece.stretch ?? piece.phrase),
    )
    const role = [
      isPhrase ? CONDITION.vouchedLemma : CONDITION.lemma,
      needsRole(lead) ? (lead.lemmaRoles ?? 0) : 0,
    ]
    const spelling = [
      CONDITION.spelling,
      addWords(spelled.filter(([, place]) => place)),
    ]
    return [
      ...(spelled.length > 0 ? [[participle, spelling, ...shared]] : []),
      ...(lead.ranks?.includes(rank) ? [[participle, ...shared, role]] : []),
    ].map((all) => all.filter(([, operand]) => operand !== 0).flat())
  }

  function branchRecord({ steps, endings }: Branch): number[] {
    const side = (isForward: boolean) =>
      addFork([...steps.values()].filter((own) => own.isForward === isForward))
    const first = endings
      .flatMap((ending) =>
        conditionsOf(ending).map((conditions) => [
          ending.order,
          ending.pattern.expression,
          ...conditions,
          0,
        ]),
      )
      .reduceRight((next, record) => add([next, ...record]), 0)
    return [side(true), side(false), first]
  }

  tree.splice(0, 3, ...branchRecord(root))
  return tree
}
