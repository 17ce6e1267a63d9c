import { router } from 'expo-router'
import { useState } from 'react'

import pool from '@/assets/level-check.json'
import { ROUTES } from '@/constants/routes'
import {
  profileActions,
  profileStore,
} from '@/controllers/stores/profile.store'
import {
  type Band,
  drawLevelCheck,
  scoreLevelCheck,
} from '@/services/study/level'
import { goBack } from '@/utils/navigation.helpers'
import { reported } from '@/utils/toast.helpers'

async function saveLevel(levelRank: Band) {
  const isFirst = profileStore.getState().levelRank === undefined
  const saved = await reported(profileActions.update({ levelRank }))
  if (!saved.ok) return
  if (isFirst) router.replace(ROUTES.library)
  else goBack()
}

export function useLevelCheck() {
  const [items] = useState(() => drawLevelCheck(pool, Math.random))
  const [known, setKnown] = useState<boolean[]>([])
  const [chosen, setChosen] = useState<Band>()

  const finished = known.length === items.length
  const score = scoreLevelCheck(items, known)
  const band = chosen ?? score.band
  return {
    /** Undefined once every item is answered. */
    word: finished ? undefined : items[known.length].word,
    progress: { done: known.length, total: items.length },
    answer: (knows: boolean) => setKnown([...known, knows]),
    undo() {
      setKnown(known.slice(0, -1))
      setChosen(undefined)
    },
    result: {
      band,
      lowered: score.lowered && band === score.band,
      onChoose: setChosen,
    },
    confirm: () => saveLevel(band),
  }
}
