import { createStore } from 'zustand'

import type { SaveFailure } from '@/controllers/storage'
import type { BookText, ReadFailure } from '@/services/formats/book-text'

export type ImportFailure = ReadFailure | SaveFailure | 'cannot-open'

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'working'; fileName: string; share: number }
  | { phase: 'refused'; failure: ImportFailure }
  | { phase: 'duplicate'; bookId: string }
  | {
      phase: 'done'
      bookId: string
      /** Kept while the screen is open, so that a piece can be put back. */
      read: BookText
      /** The titles of the left-out pieces that the reader has put back. */
      putBack: string[]
      /** The piece that is being moved now. */
      moving?: string
    }

export const importStore = createStore<ImportState>(() => ({ phase: 'idle' }))
