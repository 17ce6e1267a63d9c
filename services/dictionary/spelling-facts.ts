/** Several lemmas have the spelling. */
export const SHARED = 1
/** Its neighbours choose among them. */
export const CONTESTED = 2
/** It may be foreign, be part of a name, or hold two words. */
export const SUSPECT = 4

/** Bit operators do not reach the rank, so it is a multiple of this. */
const RANK_UNIT = 2 ** 28

/**
 * What the build works out for each spelling, so that a book need not, as one
 * number: its kind as a neighbour, its readings' role bits, the flags above and
 * the rank of its likeliest reading.
 */
export const packFacts = (
  kind: number,
  roles: number,
  flags: number,
  rank = 0,
) => (flags | (kind << 3) | (roles << 12)) + rank * RANK_UNIT

export const kindIn = (facts: number) => (facts >> 3) & 0x1ff
export const rolesIn = (facts: number) => (facts >> 12) & 0xffff
export const rankIn = (facts: number) => (facts / RANK_UNIT) | 0
