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

const NOTHING_TO_STUDY = '新しく学ぶ単語はありません'

export const previewCopy = {
  wholeBook: '本全体の単語',
  hint: (count: number) =>
    `全${formatCount(count)}語を、よく出る順に並べています。「知ってる」で外した単語は、今日の新出語に数えません。`,
  targetLine: (target: number) => `ここまで覚えると目標の${target}%`,
  piles: { know: '知ってる', study: '学ぶ' },
  start: (count: number, marked: boolean) =>
    count === 0
      ? NOTHING_TO_STUDY
      : `${marked ? '選んだ' : '上から'}${formatCount(count)}語を学習`,
  nothingToStudy: NOTHING_TO_STUDY,
  empty: '知らない単語はありません',
  emptyHint: 'このまま読み始められます。',
  markAsName: 'この本では名前として扱う',
  markedAsName: (lemma: string) => ({
    title: `${lemma} を名前にしました`,
    body: '「辞書にない語・名前」から元に戻せます。',
  }),
}

export const searchCopy = {
  field: '英語または日本語で検索',
  invitation: {
    title: '本に出てくる単語を探せます',
    body: 'レベルより易しい単語も、「学ぶ」を選ぶと学習に加えられます。',
  },
  noMatch: {
    title: '見つかりませんでした',
    body: 'つづりを確かめるか、別の言葉でお試しください。',
  },
}

export const studyCopy = {
  progress: (position: number, total: number) => `${position} / ${total}`,
  progressLabel: '進み具合',
  leftToday: (count: number) => `今日はあと${count}語`,
  know: '知っている',
  learn: '覚える',
  undo: 'ひとつ前の回答を取り消す',
  limit: '今日の新出語は上限です',
  limitHint: '続きは明日。上限は設定で変えられます。',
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
  markReached: (unit: string) => ({
    title: `この${unit}を読み始める`,
    detail: `「今の${unit}」をここまで進めます`,
  }),
  reached: (unit: string) => ({
    title: `今の${unit}に設定しました`,
    body: 'いつもの読書アプリで読んでみましょう。',
  }),
  review: '追加した単語を復習する',
  done: '完了',
}
