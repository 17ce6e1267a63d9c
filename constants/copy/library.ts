import { formatCount } from '@/utils/format.helpers'

export const libraryCopy = {
  import: '本を取り込む',
  empty: '本を取り込んでください',
  emptyHint:
    '英語の本のファイル（TXT・EPUB・PDF）を選ぶと、読むのに必要な単語がわかります。',
  streak: (days: number) => `連続${formatCount(days)}日`,
  dueToday: (count: number) => `今日の復習 ${formatCount(count)}語`,
  status: {
    parsing: '取り込み中…',
    ready: '取り込み済み',
    failed: '取り込みが中断されました',
    damaged: 'データを読み込めません',
  },
  retry: '再試行',
}
