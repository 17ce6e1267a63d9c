import dayjs from 'dayjs'

export const statsCopy = {
  streak: '連続学習',
  longestStreak: '最長記録',
  reviews: '復習した回数',
  periods: { today: '今日', week: '直近7日', total: '累計' },
  heatmap: '直近12週間',
  legend: '色が濃いほど、復習の多い日です。',
  weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  month: (date: string) => dayjs(date).format('YYYY年M月'),
  day: (date: string, reviews: number, active: boolean) =>
    `${dayjs(date).format('M月D日')} ${reviews > 0 ? `復習${reviews}回` : active ? '学習あり' : '学習なし'}`,
}
