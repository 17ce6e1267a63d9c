import dayjs from 'dayjs'

import type { Grade } from '@/services/storage/records'
import { addDays, localDate } from '@/services/study/days'
import { formatCount } from '@/utils/format.helpers'

function interval(minutes: number) {
  if (minutes < 60) return `${minutes}分後`
  return minutes < 24 * 60
    ? `${minutes / 60}時間後`
    : `${minutes / (24 * 60)}日後`
}

export function formatDueTime(dueAt: string, today: string) {
  const due = dayjs(dueAt)
  const date = localDate(due)
  const day =
    date === today
      ? '今日'
      : date === addDays(today, 1)
        ? '明日'
        : due.format('M月D日')
  return `${day} ${due.format('H:mm')}`
}

export const reviewCopy = {
  left: (count: number) => `残り${formatCount(count)}語`,
  reveal: '意味を見る',
  prompt: '意味を思い出してみましょう',
  grades: {
    again: 'もう一度',
    hard: '難しい',
    good: '思い出せた',
  } satisfies Record<Grade, string>,
  after: (minutes: number | undefined) =>
    minutes === undefined ? '習得' : interval(minutes),
  done: '今日の復習は完了',
  nextDue: (time: string) => `次の復習は ${time} です。`,
  nothingPlanned:
    '本棚で本を選び、カードで「覚える」を押すと、ここに出題されます。',
}
