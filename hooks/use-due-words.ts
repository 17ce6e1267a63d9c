import { useMemo } from 'react'
import { useStore } from 'zustand'

import { clockStore } from '@/controllers/stores/clock.store'
import { shelfStore } from '@/controllers/stores/shelf.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { countDue, planReviews } from '@/services/study/schedule'

import { useToday } from './use-clock'
import { useFocusedStore } from './use-focused-store'

/** The Library and Review both count with this, so that they agree. */
export function useDueWords() {
  const vocabulary = useFocusedStore(vocabularyStore)
  const { books } = useFocusedStore(shelfStore)
  const today = useToday()
  const { queue, firstAfterToday } = useMemo(
    () => planReviews(vocabulary.words, today, books),
    [vocabulary, today, books],
  )
  const count = useStore(clockStore, ({ now }) => countDue(queue, now))
  const due = queue.slice(0, count)
  return {
    count,
    first: due.at(0)?.word,
    second: due.at(1)?.word,
    nextDueAt: queue.at(count)?.from ?? firstAfterToday,
  }
}
