/**
 * All that is known of a piece, which is the text between two spaces, as one
 * number: an index, the flags below, and the gap that its last marks make. For
 * a bare word, the index is its form's id.
 */
export type Entry = number

export const GAP_MASK = 31
/** Some rule looks at the word's uses one by one. */
export const DOUBTFUL = 32
/** Any other run. The index is in `runs`. */
export const RUN = 64
/** A mark that the scanner has put between two spaces. */
export const PADDED = 128
/** The piece has several runs or none, or opens with a mark. */
export const MIXED = 256
export const INDEX_SHIFT = 9
