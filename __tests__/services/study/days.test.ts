/** @jest-environment ./__tests__/support/time-zone-environment.js */
import { recentActivity, sumReviews } from '@/services/study/activity'
import {
  addDays,
  currentStreak,
  localDate,
  longestStreak,
  newWordsLeft,
  withNewWord,
} from '@/services/study/days'

const { setTimeZone } = globalThis

beforeEach(() => void setTimeZone('Asia/Tokyo'))

it.each([
  [[], 0],
  [['2027-03-01'], 1],
  [['2027-02-27', '2027-02-28'], 2],
  [['2027-02-27', '2027-02-28', '2027-03-01'], 3],
  [['2027-02-26', '2027-02-27'], 0],
  [['2027-02-27', '2027-03-01'], 1],
])('gives %j a streak of %i on 1 March', (days, streak) => {
  expect(currentStreak(days, '2027-03-01')).toBe(streak)
})

it('finds the longest streak in any order, across a new year', () => {
  expect(longestStreak([])).toBe(0)
  expect(
    longestStreak([
      '2027-01-05',
      '2027-01-01',
      '2026-12-30',
      '2026-12-31',
      '2027-01-04',
    ]),
  ).toBe(3)
})

it('starts a new day at midnight in Tokyo, while UTC is still in the old one', () => {
  const [before, after] = ['14:59:59', '15:00:00'].map((time) =>
    localDate(new Date(`2027-03-09T${time}Z`)),
  )
  expect([before, after]).toEqual(['2027-03-09', '2027-03-10'])

  const profile = {
    dailyNewLimit: 5,
    newAddedToday: 5,
    newAddedDate: before,
    activityDays: [before],
  }
  expect(newWordsLeft(profile, before)).toBe(0)
  expect(newWordsLeft(profile, after)).toBe(5)
  expect(withNewWord(profile, after)).toMatchObject({
    newAddedToday: 1,
    activityDays: [before, after],
  })
})

it.each([
  ['America/New_York', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-08'],
  // Here the clocks skip midnight itself.
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
])(
  'keeps a streak over a daylight-saving change in %s after %s',
  (zone, ...days) => {
    setTimeZone(zone)
    const [first, last] = [days[0], days[2]].map((day) =>
      new Date(`${day}T12:00`).getTimezoneOffset(),
    )
    expect(first).not.toBe(last)
    expect([addDays(days[0], 1), addDays(days[2], -1)]).toEqual([
      days[1],
      days[1],
    ])
    expect(currentStreak(days, days[2])).toBe(3)
    expect(longestStreak(days)).toBe(3)
  },
)

describe('stats', () => {
  const counts = new Map([
    ['2027-03-03', 40],
    ['2027-03-04', 10],
    ['2027-03-10', 2],
  ])

  it('covers twelve calendar weeks, shaded by reviews', () => {
    const days = recentActivity(
      [...counts.keys(), '2027-03-09'],
      counts,
      '2027-03-10',
    )
    expect(days[0].date).toBe('2026-12-20')
    expect(new Set(days.map(({ weekStart }) => weekStart)).size).toBe(12)
    expect(days.slice(-8).map(({ intensity }) => intensity)).toEqual([
      3, 2, 0, 0, 0, 0, 1, 1,
    ])
  })

  it('sums today, the last seven days and all', () => {
    expect(sumReviews(counts, '2027-03-10')).toEqual({
      today: 2,
      week: 12,
      total: 52,
    })
  })
})
