import { createStore } from 'zustand'

import type { SaveFailure } from '@/controllers/storage'
import type { ReadFailure } from '@/services/formats/book-text'

export type ImportFailure = ReadFailure | SaveFailure | 'cannot-open'

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'working'; fileName: string; share: number }
  | { phase: 'refused'; failure: ImportFailure }
  | { phase: 'done' | 'duplicate'; bookId: string }

export const importStore = createStore<ImportState>(() => ({ phase: 'idle' }))
