import { createStore } from 'zustand'

import type { Saved } from '@/controllers/storage'
import {
  type Answered,
  studyActions,
  type StudyAnswer,
} from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { succeed } from '@/services/outcome'
import type { CountedWord } from '@/services/study/coverage'
import type { WordSource } from '@/services/study/word-states'

import { shelfActions } from './shelf.store'

export type SessionPlan = {
  source: WordSource
  /** The list that was on screen, from which a further session is picked. */
  list: CountedWord[]
  cards: CountedWord[]
  percentBefore: number
}

export type Session = SessionPlan & {
  /** One for each card that is behind the reader; undefined for a card only read. */
  steps: (Answered | undefined)[]
  stopped: boolean
}

export const sessionStore = createStore<{ session?: Session }>(() => ({}))

/** Undefined once the session is over. */
export const cardOf = ({ cards, steps, stopped }: Session) =>
  stopped ? undefined : cards.at(steps.length)

const UNCHANGED = succeed(undefined)

let lastTurn: Promise<unknown> = Promise.resolve()

/** Each tap waits for the last one's save, so that it acts on what the reader has done. */
function inTurn(act: (session: Session) => Saved): Saved {
  const turn = lastTurn.then(() => {
    const { session } = sessionStore.getState()
    return session ? act(session) : UNCHANGED
  })
  lastTurn = turn
  return turn
}

async function moveOn(from: Session, change: Partial<Session>): Saved {
  // The reader may have left during the save, and started another session.
  if (sessionStore.getState().session !== from) return UNCHANGED
  const session = { ...from, ...change }
  sessionStore.setState({ session })
  const { bookId, chapterIndex } = session.source
  return cardOf(session) || chapterIndex === undefined
    ? UNCHANGED
    : shelfActions.markPrepared(bookId, chapterIndex)
}

const pass = (session: Session, answered?: Answered) =>
  moveOn(session, { steps: [...session.steps, answered] })

export const sessionActions = {
  start: (plan: SessionPlan) =>
    sessionStore.setState({ session: { ...plan, steps: [], stopped: false } }),

  /** `lemma` is the card that was tapped, which a tap made during a save has outlived. */
  answer: (lemma: string | undefined, answer: StudyAnswer) =>
    inTurn(async (session) => {
      const entry = lemma && dictionary.find(lemma)
      if (!entry || cardOf(session)?.lemma !== lemma) return UNCHANGED
      const saved = await studyActions.answer(entry, answer, session.source)
      return saved.ok ? pass(session, saved.value) : saved
    }),

  skip: (lemma: string | undefined) =>
    inTurn(async (session) =>
      lemma && cardOf(session)?.lemma === lemma ? pass(session) : UNCHANGED,
    ),

  /** Returns to the last card, and takes back its answer. */
  undo: () =>
    inTurn(async (session) => {
      const answered = session.steps.at(-1)
      const saved = answered ? await studyActions.undo(answered) : UNCHANGED
      return saved.ok
        ? moveOn(session, { steps: session.steps.slice(0, -1), stopped: false })
        : saved
    }),

  stop: () => inTurn((session) => moveOn(session, { stopped: true })),
}
