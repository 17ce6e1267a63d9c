import dayjs from 'dayjs'

import { addDays } from './days'

const WEEKS = 12
/** Reviews in a day from which its shade is 2, and 3. */
const BUSY_FROM = [10, 30]

export type ActivityDay = {
  date: string
  /** The Sunday of its week. */
  weekStart: string
  reviews: number
  /** 0 for a day without study or review, up to 3. */
  intensity: number
}

/** Every day of the last twelve calendar weeks, up to today. */
export function recentActivity(
  activityDays: readonly string[],
  reviewCounts: ReadonlyMap<string, number>,
  today: string,
): ActivityDay[] {
  const active = new Set(activityDays)
  const length = (WEEKS - 1) * 7 + dayjs(today).day() + 1
  const dates = Array.from({ length }, (_, i) => addDays(today, i + 1 - length))
  return dates.map((date, index) => {
    const reviews = reviewCounts.get(date) ?? 0
    return {
      date,
      weekStart: dates[index - (index % 7)],
      reviews,
      intensity: active.has(date)
        ? 1 + BUSY_FROM.filter((least) => reviews >= least).length
        : 0,
    }
  })
}

export function sumReviews(
  reviewCounts: ReadonlyMap<string, number>,
  today: string,
) {
  const weekAgo = addDays(today, -7)
  const sums = { today: reviewCounts.get(today) ?? 0, week: 0, total: 0 }
  reviewCounts.forEach((reviews, date) => {
    sums.total += reviews
    if (date > weekAgo && date <= today) sums.week += reviews
  })
  return sums
}
