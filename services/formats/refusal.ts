import type { ReadFailure } from '@/services/formats/book-text'
import { Cancelled } from '@/services/pacing'

/** Thrown anywhere inside a reader; `readBook` returns it as a coded failure. */
export class Refusal extends Error {
  constructor(
    readonly failure: ReadFailure,
    readonly cause?: unknown,
  ) {
    super(failure)
  }
}

/** For an error from a library that was parsing the file's own bytes. */
export function refuseAsDamaged(error: unknown): never {
  throw error instanceof Refusal || error instanceof Cancelled
    ? error
    : new Refusal('corrupt', error)
}

/** Runs such a parser. An error anywhere else is a fault of ours, not the file's. */
export function parsing<Result>(parse: () => Result): Result {
  try {
    return parse()
  } catch (error) {
    refuseAsDamaged(error)
  }
}
