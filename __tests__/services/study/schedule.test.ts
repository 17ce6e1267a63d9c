import { localDate } from '@/services/study/days'
import { countDue, gradeWord, planReviews } from '@/services/study/schedule'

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

describe('what is due', () => {
  const at = (time) => new Date(`2027-03-${time}`)
  const card = (lemma, graded, due, fields = {}) =>
    word(lemma, {
      gradedAt: at(graded).toISOString(),
      dueAt: at(due).toISOString(),
      ...fields,
    })
  function dueAt(now, words, books = []) {
    const { queue } = planReviews(words, localDate(now), books)
    return queue.slice(0, countDue(queue, now)).map((due) => due.word.lemma)
  }
  const words = wordsOf(
    card('wick', '09T21:00', '10T21:00'),
    card('gorse', '06T09:00', '09T09:00'),
    card('ember', '10T07:55', '10T08:05'),
    card('shawl', '10T07:00', '11T07:00'),
    word('gaunt'),
  )

  it("takes in the rest of today's cards, except those graded today", () => {
    expect(dueAt(at('10T08:00'), words)).toEqual(['gorse', 'wick'])
    expect(planReviews(words, '2027-03-10', []).firstAfterToday).toBe(
      at('11T07:00').toISOString(),
    )
  })

  it('puts a card that falls due behind the one on screen', () => {
    expect(dueAt(at('10T08:05'), words)).toEqual(['gorse', 'wick', 'ember'])
  })

  it('leaves out a word marked as a name in its own book only', () => {
    const names = ['wick']
    const now = at('10T08:00')
    expect(dueAt(now, words, [{ id: 'book', names }])).toEqual(['gorse'])
    expect(dueAt(now, words, [{ id: 'other', names }])).toContain('wick')
  })

  it('has a card for a reader who comes a little earlier each morning', () => {
    let own = word('wick', { stage: 0 })
    for (let day = 0; day < 6; day++) {
      const graded = at(`${10 + day}T08:${50 - day}`)
      own = gradeWord({ ...own, stage: 0 }, 'good', graded).word
      const next = at(`${11 + day}T08:${49 - day}`)
      expect(dueAt(graded, wordsOf(own))).toEqual([])
      expect(dueAt(next, wordsOf(own))).toEqual(['wick'])
    }
  })
})
