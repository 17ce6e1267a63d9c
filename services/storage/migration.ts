import * as v from 'valibot'

import { localDate } from '@/services/study/days'

import type { Database } from './database'
import {
  type Arrival,
  ReviewLogSchema,
  STORAGE_FORMAT,
  type Word,
  WordSchema,
} from './records'

export const readFormat = (database: Database) =>
  database.get('profile', 'format', v.number())

async function lastGrades(database: Database) {
  const times = new Map<string, string>()
  const logs = await database.getAll('review-logs', ReviewLogSchema)
  logs.forEach(({ lemma, at }) => {
    if (at > (times.get(lemma) ?? '')) times.set(lemma, at)
  })
  return times
}

/**
 * A tick leaves a word 'new' or 'known' and never graded. A card's answer is
 * never 'new', and makes its day one of activity.
 */
const isFromTick = (word: Word, activityDays: Set<string> | undefined) =>
  word.gradedAt === undefined &&
  (word.state === 'new' ||
    (word.state === 'known' &&
      activityDays?.has(localDate(new Date(word.addedAt))) === false))

/** Fills in `gradedAt`, and takes back the chapter that a mere tick had allowed. */
async function migrateWords(database: Database) {
  const grades = await lastGrades(database)
  const profile = await database.peek(
    'profile',
    'profile',
    v.object({ activityDays: v.array(v.string()) }),
  )
  const activityDays = profile && new Set(profile.activityDays)
  for (const [key, stored] of await database.getAll('words', WordSchema)) {
    const word = { ...stored }
    const graded = grades.get(key)
    // Earlier logs are those of a word that was deleted and added again.
    if (graded && graded >= word.addedAt) word.gradedAt = graded
    if (isFromTick(word, activityDays)) delete word.sourceChapterIndex
    if (
      word.gradedAt !== stored.gradedAt ||
      word.sourceChapterIndex !== stored.sourceChapterIndex
    )
      await database.put({ store: 'words', key, value: word })
  }
}

/** A book imported in format 1 took in no words whose own book was gone. */
async function planArrivals(database: Database) {
  for (const [key] of await database.disk.readAll('books')) {
    const book = await database.peek(
      'books',
      key,
      v.object({ status: v.literal('ready'), importedAt: v.string() }),
    )
    if (!book) continue
    const value: Arrival = { addedBefore: book.importedAt }
    await database.put({ store: 'arrivals', key, value })
  }
}

/**
 * Each step may run twice and the format is written last, so after a cut the
 * next launch starts over. A book's index has no step: with no stamp it is stale.
 */
export async function migrate(database: Database) {
  if ((await readFormat(database)) === STORAGE_FORMAT) return
  await migrateWords(database)
  await planArrivals(database)
  await database.put({ store: 'profile', key: 'format', value: STORAGE_FORMAT })
}
