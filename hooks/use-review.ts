import { useState } from 'react'

import { formatDueTime, reviewCopy } from '@/constants/copy/review'
import { reviewActions } from '@/controllers/review'
import type { Grade, Word } from '@/services/storage/records'
import { reported } from '@/utils/toast.helpers'

import { useToday } from './use-clock'
import { useDueWords } from './use-due-words'
import { useRecallCard } from './use-flash-card'

export function useReview() {
  const { first, dueNow } = useDueWords()
  const today = useToday()
  const shown = useRecallCard(dueNow > 0 ? first : undefined)
  // Grading makes a new record, which turns the next card face down.
  const [revealedWord, setRevealedWord] = useState<Word>()
  return {
    dueNow,
    shown,
    revealed: shown !== undefined && shown.word === revealedWord,
    reveal: () => setRevealedWord(shown?.word),
    grade: (grade: Grade) =>
      shown && reported(reviewActions.grade(shown.word, grade)),
    whatComesNext: first?.dueAt
      ? reviewCopy.nextDue(formatDueTime(first.dueAt, today))
      : reviewCopy.nothingPlanned,
  }
}
