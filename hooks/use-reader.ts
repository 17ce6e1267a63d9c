import { useMemo } from 'react'

import { profileStore } from '@/controllers/stores/profile.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { toReader } from '@/controllers/study'
import type { Book } from '@/services/storage/records'

import { useFocusedStore } from './use-focused-store'

/** What the reader knows in a book, and aims for. `reader` is new after each change. */
export function useReader({ names }: Book) {
  const profile = useFocusedStore(profileStore)
  const vocabulary = useFocusedStore(vocabularyStore)
  const reader = useMemo(
    () => toReader(profile.levelRank, vocabulary.words, names),
    [profile.levelRank, vocabulary, names],
  )
  return { reader, profile, target: profile.targetCoverage }
}
