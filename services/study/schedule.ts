import type { Grade, ReviewLog, Word } from '@/services/storage/records'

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
  if (minutes === undefined)
    return { word: { ...word, state: 'known', dueAt: undefined }, log }

  const state = stage >= FIRST_REVIEW_STAGE ? 'review' : 'learning'
  const dueAt = new Date(now.getTime() + minutes * 60_000).toISOString()
  return { word: { ...word, state, stage, lapses, dueAt }, log }
}

export type DueWords = {
  /** The word that has waited longest; it is due if `dueNow` is not 0. */
  first?: Word
  dueNow: number
  dueToday: number
}

/** Instants are all UTC ISO strings, which sort as they fall. */
export function findDue(
  words: ReadonlyMap<string, Word>,
  now: Date,
  endOfDay: Date,
): DueWords {
  const [nowIso, endIso] = [now.toISOString(), endOfDay.toISOString()]
  const due: DueWords = { dueNow: 0, dueToday: 0 }
  words.forEach((word) => {
    const { dueAt } = word
    if (dueAt === undefined) return
    if (dueAt <= nowIso) due.dueNow++
    if (dueAt <= endIso) due.dueToday++
    if (due.first?.dueAt === undefined || dueAt < due.first.dueAt)
      due.first = word
  })
  return due
}
