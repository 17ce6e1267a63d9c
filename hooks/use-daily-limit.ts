import { useStore } from 'zustand'

import { profileStore } from '@/controllers/stores/profile.store'
import { newWordsLeft } from '@/services/study/days'

import { useToday } from './use-clock'

export function useWordsLeftToday() {
  const today = useToday()
  return useStore(profileStore, (profile) => newWordsLeft(profile, today))
}

/** Unlike the count, this does not redraw its screen at each answer. */
export function useAtLimit() {
  const today = useToday()
  return useStore(profileStore, (profile) => newWordsLeft(profile, today) === 0)
}
