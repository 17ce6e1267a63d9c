import dayjs from 'dayjs'

import type { Profile } from '@/services/storage/records'

export const localDate = (time: Date | dayjs.Dayjs) =>
  dayjs(time).format('YYYY-MM-DD')

/** Counted from noon, which no daylight-saving change skips or repeats. */
export const addDays = (date: string, days: number) =>
  localDate(dayjs(`${date}T12:00`).add(days, 'day'))

/** A date alone is parsed as UTC, where every day is as long as the next. */
const dayNumber = (date: string) => Date.parse(date) / 86_400_000

export function currentStreak(activityDays: readonly string[], today: string) {
  const active = new Set(activityDays.map(dayNumber))
  const last = dayNumber(today) - (activityDays.includes(today) ? 0 : 1)
  let streak = 0
  while (active.has(last - streak)) streak++
  return streak
}

export function longestStreak(activityDays: readonly string[]) {
  const days = [...activityDays].sort().map(dayNumber)
  let longest = 0
  let run = 0
  days.forEach((day, index) => {
    run = days[index - 1] === day - 1 ? run + 1 : 1
    longest = Math.max(longest, run)
  })
  return longest
}

const addedOn = (profile: Profile, today: string) =>
  profile.newAddedDate === today ? profile.newAddedToday : 0

export const newWordsLeft = (profile: Profile, today: string) =>
  Math.max(0, profile.dailyNewLimit - addedOn(profile, today))

export const withActivity = (profile: Profile, today: string): Profile =>
  profile.activityDays.includes(today)
    ? profile
    : { ...profile, activityDays: [...profile.activityDays, today] }

export const withNewWord = (profile: Profile, today: string): Profile => ({
  ...withActivity(profile, today),
  newAddedToday: addedOn(profile, today) + 1,
  newAddedDate: today,
})
