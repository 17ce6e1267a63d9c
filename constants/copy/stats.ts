import dayjs from 'dayjs'

import type { ActivityDay } from '@/services/study/activity'

export const statsCopy = {
  streak: '連続学習',
  longestStreak: '最長記録',
  words: '登録した単語',
  reviews: '復習した回数',
  periods: { today: '今日', week: '直近7日', total: '累計' },
  heatmap: '直近12週間',
  legend: '色が濃いほど、復習の多い日です。',
  weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  dayNumber: ({ date, weekStart }: ActivityDay) =>
    dayjs(date).format(
      date === weekStart || date.endsWith('-01') ? 'M/D' : 'D',
    ),
  day: ({ date, reviews, intensity }: ActivityDay) =>
    `${dayjs(date).format('M月D日')} ${reviews > 0 ? `復習${reviews}回` : intensity > 0 ? '学習あり' : '学習なし'}`,
}
