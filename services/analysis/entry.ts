/**
 * What is known of a run, as one number: an index, and then the flags below.
 * For one bare word, the index is its form's id.
 */
export type Entry = number

/** Some rule looks at the word's uses one by one. */
export const DOUBTFUL = 1
/** Anything but one bare word. The index is in `runs`. */
export const COMPLEX = 2
export const INDEX_SHIFT = 2

export const UNMET = -1
