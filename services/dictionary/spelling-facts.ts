/** Several lemmas have the spelling. */
export const SHARED = 1
/** Its neighbours choose among them. */
export const CONTESTED = 2
/** It may be foreign, or part of a name. */
export const SUSPECT = 4

/**
 * What the build works out for each spelling, so that a book need not, as one
 * number: its kind as a neighbour, its readings' role bits, and the flags above.
 */
export const packFacts = (kind: number, roles: number, flags: number) =>
  flags | (kind << 3) | (roles << 12)

export const kindIn = (facts: number) => (facts >> 3) & 0x1ff
export const rolesIn = (facts: number) => facts >> 12
