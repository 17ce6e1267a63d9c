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
  CHECK_LENGTH,
  drawLevelCheck,
  type LevelAnswer,
  nextLevelItem,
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
  const [drawn] = useState(() => drawLevelCheck(pool, Math.random))
  const [answers, setAnswers] = useState<LevelAnswer[]>([])
  const [chosen, setChosen] = useState<Band>()

  const item = nextLevelItem(drawn, answers)
  const score = scoreLevelCheck(answers)
  const band = chosen ?? score.band
  return {
    /** Undefined once every item is answered. */
    word: item?.word,
    progress: { done: answers.length, total: CHECK_LENGTH },
    answer: (known: boolean) =>
      item && setAnswers([...answers, { ...item, known }]),
    undo() {
      setAnswers(answers.slice(0, -1))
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
