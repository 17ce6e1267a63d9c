import { loadReviewCounts, reviewActions } from '@/controllers/review'
import { profileStore } from '@/controllers/stores/profile.store'
import { findWord, wordActions } from '@/controllers/stores/vocabulary.store'
import { studyActions } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'

import {
  answer,
  dump,
  importBook,
  install,
  recordsIn,
  setClock,
  shownState,
} from '../support/running-app'

const FIVE = ['lantern', 'hearth', 'gaunt', 'gorse', 'broth']
let disk, bookId

beforeEach(async () => {
  setClock('2027-03-09T23:59')
  disk = await install({ dailyNewLimit: 5 })
  bookId = await importBook()
})
afterEach(() => jest.useRealTimers())

it('starts a learned word at stage 0, due now, and counts the day', async () => {
  await answer('lantern', 'learn', bookId, 1)
  expect(findWord('lantern')).toMatchObject({
    state: 'learning',
    stage: 0,
    dueAt: new Date().toISOString(),
    sourceBookId: bookId,
  })
  expect(profileStore.getState()).toMatchObject({
    newAddedToday: 1,
    activityDays: ['2027-03-09'],
  })
})

it('counts both answers, and at the limit refuses only "Learn" until midnight', async () => {
  for (const [i, lemma] of FIVE.entries())
    await answer(lemma, i % 2 ? 'know' : 'learn', bookId)
  await answer('wick', 'learn', bookId)
  expect(findWord('wick')).toBeUndefined()
  await answer('shawl', 'know', bookId)
  expect(findWord('shawl').state).toBe('known')

  setClock('2027-03-10T00:00')
  await answer('wick', 'learn', bookId)
  expect(findWord('wick').state).toBe('learning')
})

it('counts expressions and words against one daily limit', async () => {
  for (const lemma of [...FIVE.slice(1), 'put up with', 'call off'])
    await answer(lemma, 'learn', bookId)
  expect(findWord('put up with').state).toBe('learning')
  expect(findWord('call off')).toBeUndefined()
})

it('does not count sorting a list as study', async () => {
  const before = profileStore.getState()
  await studyActions.sort(dictionary.find('lantern'), 'known', { bookId })
  expect(findWord('lantern').state).toBe('known')
  expect(profileStore.getState()).toEqual(before)
})

it('undoes the word, the daily count and the activity', async () => {
  await studyActions.sort(dictionary.find('lantern'), 'new', { bookId })
  const before = [
    shownState(),
    recordsIn(disk, 'words'),
    recordsIn(disk, 'profile'),
  ]
  await studyActions.undo((await answer('lantern', 'learn', bookId)).value)
  expect([
    shownState(),
    recordsIn(disk, 'words'),
    recordsIn(disk, 'profile'),
  ]).toEqual(before)
})

it('acts once when an answer or a grade arrives twice', async () => {
  await Promise.all([1, 2].map(() => answer('lantern', 'learn', bookId)))
  expect(profileStore.getState().newAddedToday).toBe(1)

  const shown = findWord('lantern')
  await Promise.all([1, 2].map(() => reviewActions.grade(shown, 'good')))
  expect(findWord('lantern').stage).toBe(1)
  expect(recordsIn(disk, 'review-logs')).toMatchObject([
    { lemma: 'lantern', grade: 'good', stageBefore: 0, stageAfter: 1 },
  ])
  expect([...(await loadReviewCounts())]).toEqual([['2027-03-09', 1]])
})

it('takes a reset or known word out of the reviews, and forgets a deleted one', async () => {
  for (const lemma of FIVE.slice(0, 3)) await answer(lemma, 'learn', bookId)
  await reviewActions.grade(findWord('lantern'), 'good')
  await wordActions.reset('lantern')
  await wordActions.markKnown('hearth')
  await wordActions.remove('gaunt')
  expect(findWord('lantern')).toMatchObject({
    state: 'new',
    stage: 0,
    dueAt: undefined,
  })
  expect(findWord('hearth')).toMatchObject({ state: 'known', dueAt: undefined })
  expect(Object.keys(dump(disk).words)).toEqual(['lantern', 'hearth'])
})
