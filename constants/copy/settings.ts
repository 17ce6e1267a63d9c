import { commonCopy } from './common'

export const settingsCopy = {
  sections: {
    study: '学習',
    reminder: '通知',
    data: 'データ',
    about: 'このアプリについて',
  },
  target: '目標カバー率',
  targetHint: '筋を追うなら95%、楽に読むなら98%が目安',
  dailyLimit: '1日の新出語',
  dailyLimitHint: '毎日0時にリセットされます',
  level: '語彙レベル',
  levelHint: '選んだ語数までの基本語は、知っているものとして扱います。',
  redoLevelCheck: 'レベルチェックをやり直す',
  reminder: '復習のリマインダー',
  reminderTime: '通知する時刻',
  notification: {
    title: '復習の時間です',
    body: '今日の単語を少しだけ見直しましょう。',
  },
  reminderFailures: {
    denied: {
      title: '通知が許可されていません',
      body: '端末の設定で、このアプリの通知を許可してください。',
    },
    'needs-phone': {
      title: 'リマインダーはスマートフォン版の機能です',
      body: 'ブラウザでは通知を送れません。',
    },
    failed: {
      title: 'リマインダーを設定できませんでした',
      body: 'もう一度お試しください。',
    },
  },
  deleteAll: 'すべてのデータを削除',
  deleteAllWarning: {
    title: 'すべてのデータを削除しますか？',
    body: '本、単語、学習の記録、設定をすべて削除します。この操作は取り消せません。',
    confirm: 'すべて削除する',
  },
}

export const exportCopy = {
  title: '単語の書き出し',
  scope: '範囲',
  allWords: 'すべての単語',
  format: '形式',
  formats: {
    csv: { title: 'CSV', detail: 'Excelやスプレッドシート向け' },
    tsv: { title: 'TSV', detail: 'Ankiなどの単語帳アプリ向け' },
  },
  count: (count: number) =>
    count === 0
      ? '書き出せる単語がありません'
      : `${commonCopy.words(count)}を書き出します`,
  run: '書き出す',
  running: '書き出しています…',
  failed: { ...commonCopy.saveFailed, title: '書き出せませんでした' },
}
