import { useStore } from 'zustand'

import { studyCopy } from '@/constants/copy/study'
import { clockStore } from '@/controllers/stores/clock.store'
import { profileStore } from '@/controllers/stores/profile.store'
import {
  cardOf,
  sessionActions,
  sessionStore,
} from '@/controllers/stores/session.store'
import type { StudyAnswer } from '@/controllers/study'
import { newWordsLeft } from '@/services/study/days'
import { announce, reported } from '@/utils/toast.helpers'

import { usePlace } from './use-place'

function shownLemma() {
  const { session } = sessionStore.getState()
  return session && cardOf(session)?.lemma
}

const wordsLeftToday = () =>
  newWordsLeft(profileStore.getState(), clockStore.getState().today)

/** The same for every card, so that an answer does not redraw the buttons. */
export const cardActions = {
  async onAnswer(answer: StudyAnswer) {
    const hadRoom = wordsLeftToday() > 0
    await reported(sessionActions.answer(shownLemma(), answer))
    // After the last card, the summary says so instead.
    if (hadRoom && wordsLeftToday() === 0 && shownLemma() !== undefined)
      announce({ title: studyCopy.limit })
  },
  onSkip: () => reported(sessionActions.skip(shownLemma())),
  onUndo: () => reported(sessionActions.undo()),
  onStop: () => reported(sessionActions.stop()),
}

/** Follows neither the words nor the coverage, which a card does not show. */
export function useStudySession() {
  const place = usePlace()
  const { bookId, chapterIndex } = place.source
  const { session } = useStore(sessionStore)
  // No list started it, as after a browser's reload.
  if (
    session?.source.bookId !== bookId ||
    session.source.chapterIndex !== chapterIndex
  )
    return { place }

  const { cards, steps } = session
  return {
    place,
    session,
    /** Undefined once the session is over. */
    card: cardOf(session),
    nextCard: cards.at(steps.length + 1),
  }
}
