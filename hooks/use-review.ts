import { useState } from 'react'

import { formatDueTime, reviewCopy } from '@/constants/copy/review'
import { reviewActions } from '@/controllers/review'
import type { Grade, Word } from '@/services/storage/records'
import { reported } from '@/utils/toast.helpers'

import { useToday } from './use-clock'
import { useDueWords } from './use-due-words'

export function useReview() {
  const { count, first, second, nextDueAt } = useDueWords()
  const today = useToday()
  // Grading makes a new record, which turns the next card face down.
  const [revealedWord, reveal] = useState<Word>()
  return {
    count,
    word: first,
    nextWord: second,
    revealedWord,
    reveal,
    grade: (grade: Grade) =>
      first && reported(reviewActions.grade(first, grade)),
    whatComesNext: nextDueAt
      ? reviewCopy.nextDue(formatDueTime(nextDueAt, today))
      : reviewCopy.nothingPlanned,
  }
}
