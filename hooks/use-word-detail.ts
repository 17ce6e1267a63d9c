import { useState } from 'react'
import { useStore } from 'zustand'

import { commonCopy } from '@/constants/copy/common'
import { formatDueTime } from '@/constants/copy/review'
import { wordsCopy } from '@/constants/copy/words'
import { clockStore } from '@/controllers/stores/clock.store'
import {
  vocabularyStore,
  wordActions,
} from '@/controllers/stores/vocabulary.store'
import { reported } from '@/utils/toast.helpers'

import { useToday } from './use-clock'
import { useConfirmation } from './use-confirmation'
import { useRecallCard } from './use-flash-card'

export function useWordDetail() {
  const [opened, open] = useState<string>()
  const shown = useRecallCard(
    useStore(vocabularyStore, ({ words }) => words.get(opened ?? '')),
  )
  const today = useToday()
  const dueAt = shown?.word.dueAt
  // Not the time itself, which would redraw the word list at each tick.
  const isDue = useStore(
    clockStore,
    ({ now }) => dueAt !== undefined && new Date(dueAt) <= now,
  )
  const { question, ask } = useConfirmation()
  if (!shown) return { open }

  const { lemma, state } = shown.word
  const close = () => open(undefined)
  const tags = [commonCopy.states[state]]
  if (dueAt)
    tags.push(
      isDue ? wordsCopy.dueNow : wordsCopy.nextDue(formatDueTime(dueAt, today)),
    )
  const actions = {
    state,
    onReset: () => reported(wordActions.reset(lemma)),
    onMarkKnown: () => reported(wordActions.markKnown(lemma)),
    onRemove: () =>
      ask({
        ...wordsCopy.removeWarning(lemma),
        destructive: true,
        async onConfirm() {
          if ((await reported(wordActions.remove(lemma))).ok) close()
        },
      }),
  }
  const sheet = {
    card: shown.card,
    onSpeak: shown.onSpeak,
    tags,
    onClose: close,
  }
  return { open, detail: { sheet, actions, question } }
}
