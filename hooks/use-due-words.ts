import dayjs from 'dayjs'
import { useMemo } from 'react'

import { clockStore } from '@/controllers/stores/clock.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { findDue } from '@/services/study/schedule'

import { useFocusedStore } from './use-focused-store'

export function useDueWords() {
  const vocabulary = useFocusedStore(vocabularyStore)
  const { now } = useFocusedStore(clockStore)
  return useMemo(
    () => findDue(vocabulary.words, now, dayjs(now).endOf('day').toDate()),
    [vocabulary, now],
  )
}
