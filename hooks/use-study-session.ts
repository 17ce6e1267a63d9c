import { router } from 'expo-router'
import { useState } from 'react'

import { studyCopy, summaryCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import { shelfActions } from '@/controllers/stores/shelf.store'
import {
  type Answered,
  studyActions,
  type StudyAnswer,
} from '@/controllers/study'
import { pickSession } from '@/services/study/session'
import { announce, reported } from '@/utils/toast.helpers'

import { useStudyCard } from './use-flash-card'
import { useScope } from './use-scope'

export function useStudySession() {
  const scope = useScope()
  const { book, source, reader, coverage, target, unit, wordsLeftToday } = scope
  const { chapterIndex } = source
  const plan = () => ({
    words: pickSession(coverage.keyWords, reader.words, wordsLeftToday),
    percentBefore: coverage.percent,
  })
  const [{ words, percentBefore }, setPlan] = useState(plan)
  const [answers, setAnswers] = useState<Answered[]>([])
  const [stopped, setStopped] = useState(false)

  const finished = stopped || answers.length === words.length
  const shown = useStudyCard(
    scope,
    finished ? undefined : words[answers.length],
  )
  const answered = (kind: StudyAnswer) =>
    answers.filter(({ answer }) => answer === kind).length

  async function answer(kind: StudyAnswer) {
    if (!shown) return
    const saved = await reported(
      studyActions.answer(shown.card.entry, kind, source),
    )
    const given = saved.ok && saved.value
    if (!given) return
    setAnswers((earlier) => [...earlier, given])
    // After the last card, the summary says so instead.
    if (wordsLeftToday === 1 && answers.length + 1 < words.length)
      announce({ title: studyCopy.limit })
  }

  async function undo() {
    const last = answers[answers.length - 1]
    if (!(await reported(studyActions.undo(last))).ok) return
    setAnswers((earlier) => earlier.filter((given) => given !== last))
    setStopped(false)
  }

  function studyOn() {
    setPlan(plan())
    setAnswers([])
    setStopped(false)
  }

  async function markReached(index: number) {
    const saved = await reported(shelfActions.setCurrentChapter(book.id, index))
    if (saved.ok) announce(summaryCopy.reached(unit))
  }

  return {
    title: scope.title,
    empty: words.length === 0,
    finished,
    shown,
    atLimit: wordsLeftToday === 0,
    progress: {
      done: answers.length,
      total: words.length,
      note: studyCopy.leftToday(wordsLeftToday),
    },
    answer,
    undo,
    stop: () => setStopped(true),
    finish: () => router.dismissTo(ROUTES.book(book.id)),
    summary: {
      added: answered('learn'),
      knew: answered('know'),
      unit,
      percentBefore,
      coverage,
      target,
    },
    studyOn:
      finished && wordsLeftToday > 0 && plan().words.length > 0
        ? studyOn
        : undefined,
    markReached:
      chapterIndex !== undefined && chapterIndex > book.currentChapterIndex
        ? () => markReached(chapterIndex)
        : undefined,
  }
}

export type StudySession = ReturnType<typeof useStudySession>
