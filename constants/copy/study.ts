import { formatCount, formatPercent } from '@/utils/format.helpers'

export const cardCopy = {
  speak: (lemma: string) => `${lemma} の発音を聞く`,
  countIn: (unit: string, count: number) =>
    `この${unit}に${formatCount(count)}回`,
  wholeBookUnit: '本',
  dictionaryExample: '辞書の例文',
  notReached:
    '本の例文は、この単語が出てくるところまで読み進めると表示されます。',
  unfold: '全文を表示',
  fold: '短く表示',
}

export const previewCopy = {
  wholeBook: '本全体の単語',
  summary: (percent: number, count: number) =>
    `カバー率 ${formatPercent(percent)}・知らない単語 ${formatCount(count)}語`,
  hint: '出てくる回数の多い順です。知っている単語を外しても、今日の新出語には数えません。',
  targetMet: (target: number) => `目標の${target}%に届いています。`,
  targetLine: (target: number) => `ここまで覚えると目標の${target}%`,
  know: '知ってる',
  study: '学ぶ',
  startMarked: (count: number) => `選んだ${formatCount(count)}語を学習`,
  startTop: (count: number) => `上から${formatCount(count)}語を学習`,
  nothingToStudy: '新しく学ぶ単語はありません',
  empty: '知らない単語はありません',
  emptyHint: 'このまま読み始められます。',
  markAsName: 'この本では名前として扱う',
  markedAsName: (lemma: string) => `${lemma} を名前にしました`,
  markedAsNameHint: '「辞書にない語・名前」から元に戻せます。',
}

export const searchCopy = {
  field: '英語または日本語で検索',
  hint: 'レベルより易しい単語も、「学ぶ」を選ぶと学習に加えられます。',
  noMatch: '見つかりませんでした',
  noMatchHint: 'つづりを確かめるか、別の言葉でお試しください。',
}

export const studyCopy = {
  progress: (position: number, total: number) => `${position} / ${total}`,
  progressLabel: '学習の進み具合',
  leftToday: (count: number) => `今日はあと${count}語`,
  know: '知っている',
  learn: '覚える',
  undo: 'ひとつ前の回答を取り消す',
  limit: '今日の新出語は上限です',
  limitHint: '続きは明日の0時から。上限は設定で変えられます。',
  finishEarly: 'ここまでにする',
}

export const summaryCopy = {
  title: 'おつかれさまでした',
  added: '覚える単語に追加',
  knew: '知っていた単語',
  coverageOf: (unit: string) => `この${unit}のカバー率`,
  change: (before: number, after: number) =>
    `${formatPercent(before)} → ${formatPercent(after)}`,
  projectedHint:
    '追加した単語は、復習で2回続けて思い出せるとカバー率に入ります。',
  studyOn: '続けて学習',
  markReached: (unit: string) => `この${unit}を読み始める`,
  reached: (unit: string) => `今の${unit}に設定しました`,
  review: '復習する',
  done: '完了',
}
