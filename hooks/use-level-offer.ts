import { useMemo } from 'react'

import {
  profileActions,
  profileStore,
} from '@/controllers/stores/profile.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { bandToOffer } from '@/services/study/level'
import { reported } from '@/utils/toast.helpers'

import { useFocusedStore } from './use-focused-store'

export function useLevelOffer() {
  const { levelRank = 0, declinedRank } = useFocusedStore(profileStore)
  const vocabulary = useFocusedStore(vocabularyStore)
  const band = useMemo(
    () => bandToOffer(levelRank, vocabulary.words),
    [levelRank, vocabulary],
  )
  if (band === undefined || band === declinedRank) return undefined
  return {
    band,
    onAccept: () => reported(profileActions.update({ levelRank: band })),
    onDecline: () => reported(profileActions.update({ declinedRank: band })),
  }
}
