import dayjs from 'dayjs'

import type { Book, Grade, ReviewLog, Word } from '@/services/storage/records'

import { isNameInItsBook } from './word-states'

const DAY = 24 * 60
/** By stage. */
const INTERVAL_MINUTES = [
  10,
  DAY,
  3 * DAY,
  7 * DAY,
  14 * DAY,
  30 * DAY,
  60 * DAY,
]
const LAST_STAGE = INTERVAL_MINUTES.length - 1
const FIRST_REVIEW_STAGE = 2

/** Where a grade takes a word. No minutes means that it leaves the reviews. */
export function nextStep(
  stage: number,
  grade: Grade,
): { stage: number; minutes?: number } {
  if (grade === 'again') return { stage: 0, minutes: INTERVAL_MINUTES[0] }
  if (grade === 'hard')
    return {
      stage,
      minutes: Math.max(INTERVAL_MINUTES[stage] / 2, INTERVAL_MINUTES[0]),
    }
  return stage === LAST_STAGE
    ? { stage }
    : { stage: stage + 1, minutes: INTERVAL_MINUTES[stage + 1] }
}

export function gradeWord(
  word: Word,
  grade: Grade,
  now: Date,
): { word: Word; log: Omit<ReviewLog, 'id'> } {
  const { stage, minutes } = nextStep(word.stage, grade)
  const lapses = word.lapses + (grade === 'again' ? 1 : 0)
  const log = {
    lemma: word.lemma,
    at: now.toISOString(),
    grade,
    stageBefore: word.stage,
    stageAfter: stage,
  }
  const graded = { ...word, gradedAt: log.at }
  if (minutes === undefined)
    return { word: { ...graded, state: 'known', dueAt: undefined }, log }

  const state = stage >= FIRST_REVIEW_STAGE ? 'review' : 'learning'
  const dueAt = new Date(now.getTime() + minutes * 60_000).toISOString()
  return { word: { ...graded, state, stage, lapses, dueAt }, log }
}

/** A word that is due today, and the instant from which it is. */
export type DueWord = { word: Word; from: string }

/**
 * A word last graded on an earlier day is due from the start of its day, so that
 * one visit a day meets them all. Instants are UTC ISO strings, which sort as they fall.
 */
export function planReviews(
  words: ReadonlyMap<string, Word>,
  today: string,
  books: readonly Pick<Book, 'id' | 'names'>[],
) {
  const dayStart = dayjs(today).startOf('day').toISOString()
  const dayEnd = dayjs(today).endOf('day').toISOString()
  const withNames = books.filter(({ names }) => names.length > 0)
  const byTurn = new Map<string, DueWord>()
  let firstAfterToday: string | undefined
  words.forEach((word) => {
    const { lemma, dueAt, gradedAt = word.addedAt } = word
    if (dueAt === undefined || isNameInItsBook(word, withNames)) return
    if (dueAt <= dayEnd) {
      const from = gradedAt < dayStart && dueAt > dayStart ? dayStart : dueAt
      byTurn.set(from + dueAt + lemma, { word, from })
    } else if (firstAfterToday === undefined || dueAt < firstAfterToday)
      firstAfterToday = dueAt
  })
  // By `from` first, so that a word falling due never displaces the card on screen.
  const queue = [...byTurn.keys()]
    .sort()
    .flatMap((key) => byTurn.get(key) ?? [])
  return { queue, firstAfterToday }
}

/** How many of the queue's first words are due. */
export function countDue(queue: DueWord[], now: Date) {
  const instant = now.toISOString()
  let count = queue.length
  while (count > 0 && queue[count - 1].from > instant) count--
  return count
}
