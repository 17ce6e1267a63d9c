import { useEffect } from 'react'
import { useStore } from 'zustand'

import { importActions } from '@/controllers/import'
import {
  type ImportState,
  importStore,
} from '@/controllers/stores/import.store'

import { useShelvedBook } from './use-open-book'
import { useStayingAwake } from './use-staying-awake'

export type FinishedImport = Extract<ImportState, { phase: 'done' }>

export function useImport() {
  const state = useStore(importStore)
  const book = useShelvedBook('bookId' in state ? state.bookId : undefined)
  useStayingAwake(state.phase === 'working')
  // Leaving the screen by any way cancels the import.
  useEffect(() => importActions.close, [])
  return { state, book }
}
