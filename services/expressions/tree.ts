/**
 * A pattern is matched outwards from its lead, which is one of its words. The
 * patterns that a lemma leads form one tree, so what they share is read once.
 *
 * A tree is a flat list of numbers, which Hermes can use as soon as it is
 * parsed. It holds the records below, which point to each other by index, with
 * 0 for none. It opens with its root, which is a branch.
 */
export type Tree = Int32Array

/** These four give each record's fields in order. */
export const BRANCH = { forkAfter: 0, forkBefore: 1, firstEnding: 2 } as const

/** The steps that a branch can take on one side. */
export const FORK = {
  /** Those of the listed steps together. */
  forkClasses: 0,
  firstListed: 1,
  /** Tables of the other steps: by the next word, and by any within reach. */
  byWord: 2,
  byFarWord: 3,
  farReach: 4,
} as const

export const STEP_FIELDS = {
  nextListed: 0,
  stepClasses: 1,
  kindAndFlags: 2,
  /** What its kind needs to know. */
  operand: 3,
  /** The step of an exclusion has none. */
  nextBranch: 4,
  /** A fork of what must not stand in its place. */
  exclusions: 5,
} as const

/** A pattern that needs no more words. */
export const ENDING = {
  nextEnding: 0,
  /** Its place in the order of fullness. */
  order: 1,
  expressionIndex: 2,
  /** Pairs of a condition and its operand, up to a 0. */
  conditions: 3,
} as const

/** The kinds of step, with each one's operand. */
export const STEP = {
  /** A word or an edge that fits as it stands. */
  plain: 0,
  /** Roles, of which a listed lemma must be used in one. */
  lemma: 1,
  /** The same, but another word vouches for it, so a fair chance is enough. */
  vouchedLemma: 2,
  /** Roles. The word is highlighted, but is not the expression's own. */
  role: 3,
  clause: 4,
  owner: 5,
  /** For these three, heads: noun classes, then a table of lemmas. With neither, any will do. */
  object: 6,
  /** In “brought her back”, her may be a whole phrase. */
  innerObject: 7,
  subject: 8,
  modifiers: 9,
  /** A table of the words that can end it, if they are listed. */
  gap: 10,
} as const
export const STEP_KINDS = 15
/** It must hold, but is no part of the expression. */
export const IS_CONTEXT = 16
/** Adverbs may part it from the piece nearer the lead, since the first of the two is a verb. */
export const MAY_FOLLOW_ASIDE = 32

/** The conditions of an ending, with each one's operand. */
export const CONDITION = {
  /** Word classes, of which the lead has one. */
  classes: 1,
  /** A table that holds the lead's spelling. */
  spelling: 2,
  /** Forks. */
  unlessAfter: 3,
  unlessBefore: 4,
  /** Tables. */
  near: 5,
  notNear: 6,
  /** The heads of the object that it has had already: he was taken in. */
  passive: 7,
  /** Roles, as for a step. */
  lemma: 8,
  vouchedLemma: 9,
} as const

export const MOST_ASIDES = 2
export const MOST_MODIFIERS = 3
export const LONGEST_GAP = 12
export const NEAR_REACH = 8

/**
 * A table is its last slot's index, and then the slots, by a lemma's last bits.
 * A slot points to rows, up to a 0: a lemma, one spelling's place or 0 for any,
 * and a step.
 */
export function tableHas(tree: Tree, table: number, id: number, place = 0) {
  let row = tree[table + 1 + (id & tree[table])]
  if (row !== 0)
    for (; tree[row] !== 0; row += 3)
      if (tree[row] === id && (tree[row + 1] === 0 || tree[row + 1] === place))
        return true
  return false
}
