/** What may stand in one place of a pattern. Any one of its tests is enough. */
export type Piece = {
  spellings?: string[]
  /** The spellings' numbers in the dictionary. Set when the piece is opened. */
  places?: number[]
  /** Lemmas in any inflection, if used in one of `lemmaRoles`. */
  ranks?: number[]
  /** These two are bits, in the order of ROLES. */
  lemmaRoles?: number
  roles?: number
  traits?: number
  /** Punctuation, or the edge of the sentence. */
  edge?: true
  clause?: true
  /** A noun phrase: the one that starts here, or the subject of the verb. */
  phrase?: Heads
  /** Any number of modifiers, or of any words, in place of the tests above. */
  stretch?: 'modifiers' | 'gap'

  isOptional?: true
  /** It must hold, but is no part of the expression. */
  isContext?: true
  /** Context that must not hold, and that takes no place. */
  isExcluded?: true
  /** Adverbs may part it from the piece nearer the lead, since the first of the two is a verb. */
  mayFollowAside?: true
  /** Another word of the expression vouches for it, so a fair chance of its role is enough. */
  isVouchedFor?: true
}

/** With neither, any head will do. */
export type Heads = { classes?: number; ranks?: number[] }

/** A pattern is matched outwards from its lead, which is one of its words. */
export type Pattern = {
  expression: number
  /** The nearest first. */
  before: Piece[]
  lead: Piece
  after: Piece[]
  /** Ranks of which one must be near, and of which none may be. */
  near?: number[]
  notNear?: number[]
  /** Ranks of which any match has one within CLUE_REACH of its lead. */
  clues?: number[]
}

/**
 * The patterns that are looked for where a lemma stands: those of which it is
 * the rarest word. The `lone` are tried there, and each of the rest only if a
 * partner, another of its words, stands within reach. One of the two is its lead.
 */
export type Trigger = {
  reachBefore: number
  reachAfter: number
  /** The partners' ranks modulo 32, as bits, which spare most look-ups. */
  bitsBefore: number
  bitsAfter: number
  lone: Candidates | null
  /** By the partner's rank, modulo their length, which is a power of two. */
  before: (Candidates | null)[]
  after: (Candidates | null)[]
}

/**
 * Six numbers for each pattern, flat since a book reads them 100,000 times: its
 * partner's rank and reach or 0, its index (~index if the partner leads), and
 * the gates at, after and before its lead.
 */
export type Candidates = number[]
export const CANDIDATE_LENGTH = 6

/** A pattern whose pieces are indexes of `pieces`. */
export type PackedPattern = Omit<Pattern, 'before' | 'lead' | 'after'> & {
  before: number[]
  lead: number
  after: number[]
}

/** Pieces, patterns and triggers are JSON, parsed only when a book has their words. */
export type PackedExpressions = {
  /** These three are by expression. */
  lemmas: string[]
  ranks: number[]
  /** `senses|example` as they are written. */
  details: string[]
  pieces: string[]
  /** Where two overlap, the earlier wins. */
  patterns: string[]
  gates: number[]
  /** By rank: an index of `triggers`, where 0 stands for none. */
  triggerByRank: number[]
  triggers: string[]
  /** By rank: one of the three below, or 0 for a lemma that is part of no expression. */
  membershipByRank: number[]
}

/** Where the triggers are of the patterns that hold a lemma. */
export const AS_TRIGGER = 1
export const IN_CLAUSE = 2
export const ACROSS_CLAUSES = 3

export const MOST_ASIDES = 2
export const MOST_MODIFIERS = 3
export const LONGEST_GAP = 12
export const NEAR_REACH = 8
export const CLUE_REACH = 16
