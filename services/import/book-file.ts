/** A file that the reader picked, with its SHA-256 in hex. */
export type BookFile = { name: string; bytes: Uint8Array; fingerprint: string }
