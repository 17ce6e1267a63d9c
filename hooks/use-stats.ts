import { useCallback } from 'react'

import { loadReviewCounts } from '@/controllers/review'
import { profileStore } from '@/controllers/stores/profile.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { recentActivity, sumReviews } from '@/services/study/activity'
import { currentStreak, longestStreak } from '@/services/study/days'

import { useToday } from './use-clock'
import { useFocusedStore } from './use-focused-store'
import { useLoaded } from './use-loaded'

export function useStats() {
  const { activityDays } = useFocusedStore(profileStore)
  // Each grade changes the vocabulary, and with it the counts.
  const vocabulary = useFocusedStore(vocabularyStore)
  const today = useToday()
  return useLoaded(
    useCallback(async () => {
      const counts = await loadReviewCounts()
      return {
        streak: currentStreak(activityDays, today),
        longestStreak: longestStreak(activityDays),
        words: vocabulary.words.size,
        reviews: sumReviews(counts, today),
        days: recentActivity(activityDays, counts, today),
      }
    }, [activityDays, vocabulary, today]),
  )
}
