import { findDue, gradeWord } from '@/services/study/schedule'

import { NOW, word, wordsOf } from '../../support/words'

const DAY = 24 * 60
const after = (minutes) => new Date(NOW.getTime() + minutes * 60_000)

it.each([
  [0, 'good', 1, 'learning', DAY],
  [1, 'good', 2, 'review', 3 * DAY],
  [2, 'good', 3, 'review', 7 * DAY],
  [3, 'good', 4, 'review', 14 * DAY],
  [4, 'good', 5, 'review', 30 * DAY],
  [5, 'good', 6, 'review', 60 * DAY],
  [0, 'hard', 0, 'learning', 10],
  [1, 'hard', 1, 'learning', DAY / 2],
  [6, 'hard', 6, 'review', 30 * DAY],
  [4, 'again', 0, 'learning', 10],
])(
  'takes stage %i graded %s to stage %i, %s',
  (stageBefore, grade, stage, state, minutes) => {
    const graded = gradeWord(
      word('lantern', { stage: stageBefore }),
      grade,
      NOW,
    )
    expect(graded.word).toMatchObject({
      stage,
      state,
      dueAt: after(minutes).toISOString(),
      lapses: grade === 'again' ? 1 : 0,
    })
    expect(graded.log).toEqual({
      lemma: 'lantern',
      at: NOW.toISOString(),
      grade,
      stageBefore,
      stageAfter: stage,
    })
  },
)

it('retires a word after a Good at the last stage', () => {
  const last = word('lantern', {
    stage: 6,
    state: 'review',
    dueAt: NOW.toISOString(),
  })
  expect(gradeWord(last, 'good', NOW).word).toMatchObject({
    state: 'known',
    dueAt: undefined,
  })
})

it('counts what is due now and today, and starts with the longest wait', () => {
  const dueIn = (lemma, minutes) =>
    word(lemma, { dueAt: after(minutes).toISOString() })
  const words = wordsOf(
    dueIn('wick', 0),
    dueIn('gorse', -5),
    dueIn('ember', 30),
    dueIn('shawl', DAY),
    word('gaunt'),
  )
  expect(findDue(words, NOW, after(60))).toMatchObject({
    dueNow: 2,
    dueToday: 3,
    first: { lemma: 'gorse' },
  })
})
