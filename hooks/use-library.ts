import { useMemo } from 'react'

import { profileStore } from '@/controllers/stores/profile.store'
import { shelfStore } from '@/controllers/stores/shelf.store'
import { currentStreak } from '@/services/study/days'

import { useToday } from './use-clock'
import { useDueWords } from './use-due-words'
import { useFocusedStore } from './use-focused-store'

export function useLibrary() {
  const { books } = useFocusedStore(shelfStore)
  const { activityDays } = useFocusedStore(profileStore)
  const today = useToday()
  const streak = useMemo(
    () => currentStreak(activityDays, today),
    [activityDays, today],
  )
  return { books, streak, dueToday: useDueWords().count }
}
