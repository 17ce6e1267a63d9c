import { dictionary } from '@/services/dictionary/bundled'
import {
  contentOf,
  measuresOf,
  type PreparedBook,
} from '@/services/import/prepare-book'
import { uninterrupted } from '@/services/pacing'
import { writeBookContent } from '@/services/storage/book-content'
import { openDatabase } from '@/services/storage/database'
import type { Disk, StoreName } from '@/services/storage/disk'
import {
  type Book,
  type Profile,
  STORAGE_FORMAT,
} from '@/services/storage/records'
import { addDays, localDate } from '@/services/study/days'
import { gradeWord } from '@/services/study/schedule'
import { startWord } from '@/services/study/word-states'

export const LIBRARY_SIZES = {
  small: { books: 5, words: 1000, logs: 10_000 },
  large: { books: 50, words: 10_000, logs: 100_000 },
}

const LEVEL_RANK = 3000
const REVIEWS_A_DAY = 100
const HOUR_MS = 3_600_000

/** Stores a long-used library: copies of one book, named book-0 and up, with words and their history. */
export async function fillLibrary(
  disk: Disk,
  prepared: PreparedBook,
  size: (typeof LIBRARY_SIZES)['small'],
) {
  const database = openDatabase(disk, () => {})
  const put = <Value>(store: StoreName, key: string, value: Value) =>
    database.put({ store, key, value })
  const hoursAgo = (hours: number) => new Date(Date.now() - hours * HOUR_MS)

  for (let i = 0; i < size.books; i++) {
    const id = `book-${i}`
    const content = contentOf(prepared, () => `${Math.random()}`)
    await writeBookContent(database, id, content, uninterrupted)
    await put<Book>('books', id, {
      ...measuresOf(prepared),
      id,
      title: `${prepared.text.title} ${i + 1}`,
      importedAt: hoursAgo(i).toISOString(),
      status: 'ready',
      currentChapterIndex: 0,
      fileName: id,
      fingerprint: `${i}`,
      names: [],
    })
  }

  // Every second word above the band, so that each book still has key words.
  const reviewOf = (i: number) => {
    const entry = dictionary.entryAt(LEVEL_RANK + 1 + 2 * (i % size.words))
    const source = { bookId: `book-${i % size.books}` }
    const word = startWord(entry, 'learning', source, hoursAgo(i))
    return gradeWord({ ...word, stage: i % 7 }, 'good', hoursAgo(i % 100))
  }
  for (let i = 0; i < size.logs; i++) {
    const { word, log } = reviewOf(i)
    if (i < size.words) await put('words', word.lemma, word)
    await put('review-logs', `log-${i}`, { id: `log-${i}`, ...log })
  }

  const today = localDate(new Date())
  const length = size.logs / REVIEWS_A_DAY
  const activityDays = Array.from({ length }, (_, i) =>
    addDays(today, i - length),
  )
  for (const day of activityDays) await put('review-counts', day, REVIEWS_A_DAY)
  await put('profile', 'format', STORAGE_FORMAT)
  await put<Profile>('profile', 'profile', {
    levelRank: LEVEL_RANK,
    targetCoverage: 95,
    dailyNewLimit: 20,
    activityDays,
    newAddedToday: 0,
    newAddedDate: '',
  })
}
