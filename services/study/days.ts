import dayjs from 'dayjs'

import type { Profile } from '@/services/storage/records'

export const localDate = (time: Date | dayjs.Dayjs) =>
  dayjs(time).format('YYYY-MM-DD')

/** Counted from noon, which no daylight-saving change skips or repeats. */
export const addDays = (date: string, days: number) =>
  localDate(dayjs(`${date}T12:00`).add(days, 'day'))

export function currentStreak(activityDays: readonly string[], today: string) {
  const active = new Set(activityDays)
  let day = active.has(today) ? today : addDays(today, -1)
  let streak = 0
  for (; active.has(day); day = addDays(day, -1)) streak++
  return streak
}

export function longestStreak(activityDays: readonly string[]) {
  const days = [...activityDays].sort()
  let longest = 0
  let run = 0
  days.forEach((day, index) => {
    run = index > 0 && addDays(days[index - 1], 1) === day ? run + 1 : 1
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
