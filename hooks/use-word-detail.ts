import { useState } from 'react'
import { useStore } from 'zustand'

import { commonCopy } from '@/constants/copy/common'
import { nameOf } from '@/constants/copy/expressions'
import { formatDueTime } from '@/constants/copy/review'
import { wordsCopy } from '@/constants/copy/words'
import { clockStore } from '@/controllers/stores/clock.store'
import { shelfStore } from '@/controllers/stores/shelf.store'
import {
  vocabularyStore,
  wordActions,
} from '@/controllers/stores/vocabulary.store'
import { studyActions } from '@/controllers/study'
import type { Word } from '@/services/storage/records'
import { countDue, planReviews } from '@/services/study/schedule'
import { isNameInItsBook } from '@/services/study/word-states'
import { reported } from '@/utils/toast.helpers'

import { useToday } from './use-clock'
import { useConfirmation } from './use-confirmation'
import { useAtLimit } from './use-daily-limit'
import { useRecallCard } from './use-flash-card'

function useReviewTag(word: Word | undefined) {
  const today = useToday()
  const { books } = useStore(shelfStore)
  const words = new Map(word && [[word.lemma, word]])
  const { queue } = planReviews(words, today, books)
  // Not the time itself, which would redraw the word list at each tick.
  const isDue = useStore(clockStore, ({ now }) => countDue(queue, now) > 0)
  if (word && isNameInItsBook(word, books)) return wordsCopy.isName
  if (word?.dueAt === undefined) return undefined
  return isDue
    ? wordsCopy.dueNow
    : wordsCopy.nextDue(formatDueTime(word.dueAt, today))
}

export function useWordDetail() {
  const [opened, open] = useState<string>()
  const shown = useRecallCard(
    useStore(vocabularyStore, ({ words }) => words.get(opened ?? '')),
  )
  const reviewTag = useReviewTag(shown?.word)
  const atLimit = useAtLimit()
  const { question, ask } = useConfirmation()
  if (!shown) return { open }

  const { lemma, state, sourceBookId, sourceChapterIndex } = shown.word
  const source = { bookId: sourceBookId, chapterIndex: sourceChapterIndex }
  const name = nameOf(lemma, shown.card.entry.gloss)
  function close() {
    question?.onCancel?.()
    open(undefined)
  }
  const actions = {
    state,
    atLimit,
    onLearn: () =>
      reported(studyActions.answer(shown.card.entry, 'learn', source)),
    onReset: () =>
      ask({
        ...wordsCopy.resetWarning(name),
        destructive: true,
        onConfirm: () => reported(wordActions.reset(lemma)),
      }),
    onMarkKnown: () => reported(wordActions.markKnown(lemma)),
    onRemove: () =>
      ask({
        ...wordsCopy.removeWarning(name),
        destructive: true,
        async onConfirm() {
          if ((await reported(wordActions.remove(lemma))).ok) close()
        },
      }),
  }
  const sheet = {
    ...shown,
    tags: [commonCopy.states[state], ...(reviewTag ? [reviewTag] : [])],
    question,
    onClose: close,
  }
  return { open, detail: { sheet, actions } }
}
