import type { ReadFailure } from '@/services/formats/book-text'

/** Thrown anywhere inside a reader; `readBook` returns it as a coded failure. */
export class Refusal extends Error {
  constructor(readonly failure: ReadFailure) {
    super(failure)
  }
}
