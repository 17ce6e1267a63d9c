import {
  type Grade,
  ReviewCountSchema,
  type Word,
} from '@/services/storage/records'
import { localDate, withActivity } from '@/services/study/days'
import { gradeWord } from '@/services/study/schedule'

import { save, storage } from './storage'
import { profileStore } from './stores/profile.store'
import { commitWord, findWord } from './stores/vocabulary.store'

export const reviewActions = {
  grade: (shown: Word, grade: Grade) =>
    save(async (database, now) => {
      // A second tap on the same card finds the word already changed.
      if (findWord(shown.lemma) !== shown) return
      const { word, log } = gradeWord(shown, grade, now)
      const id = storage().newId()
      const today = localDate(now)
      const reviews =
        (await database.get('review-counts', today, ReviewCountSchema)) ?? 0
      await commitWord(database, word.lemma, word, {
        profile: withActivity(profileStore.getState(), today),
        changes: [
          { store: 'review-logs', key: id, value: { id, ...log } },
          { store: 'review-counts', key: today, value: reviews + 1 },
        ],
      })
    }),
}

/** Reviews by local date, kept beside the logs so that Stats never reads those. */
export const loadReviewCounts = () =>
  storage().database.getAll('review-counts', ReviewCountSchema)
