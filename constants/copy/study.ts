import type { KeyWordOrder } from '@/services/storage/records'
import type { ListKind } from '@/services/study/lists'
import type { Miss } from '@/services/study/search'
import { formatCount, formatPercent } from '@/utils/format.helpers'

import { commonCopy } from './common'
import { expressionsCopy } from './expressions'

export const cardCopy = {
  speak: (lemma: string) => `${lemma} の発音を聞く`,
  countIn: (unit: string, count: number) =>
    `この${unit}に${formatCount(count)}回`,
  wholeBookUnit: '本',
  dictionaryExample: '辞書の例文',
  notReached: '本の例文は、出てくるところまで読み進めると表示されます。',
  unfold: '全文を表示',
  fold: '短く表示',
  phrase: '熟語',
  plainMeaning: (lemma: string, isUsual: boolean) =>
    `${lemma} の${isUsual ? 'ふつう' : 'ほか'}の意味`,
  meaningHere: (gloss: string) => `この文での意味：${gloss}`,
  sentences: '例文',
  earliest: '最初の例文',
  inChapter: (unit: string) => `この${unit}の例文`,
}

/** One word for one action, in a list and on a card. */
const KNOW = '知っている'
const PICK = '選ぶ'

export const lookUpCopy = {
  open: 'この文の単語を調べる',
  close: '単語の意味を閉じる',
  previous: '前の単語',
  next: '次の単語',
  otherSenses: (glosses: string) => `ほかに：${glosses}`,
  picked: '学習する単語に選びました。',
  notes: {
    name: '人名・地名などの名前です。',
    unrecognised: '辞書にない語です。',
    withheld: '答えに関わる語です。「意味を見る」のあとに表示します。',
  },
}

export const previewCopy = {
  wholeBook: '本全体の単語',
  order: '並び順',
  orders: (unit: string): Record<KeyWordOrder, string> => ({
    count: `この${unit}で多い順`,
    appearance: '出てくる順',
    'book-count': '本全体で多い順',
  }),
  times: (count: number, inBook?: number) =>
    commonCopy.times(count) +
    (inBook === undefined ? '' : `・全体${commonCopy.times(inBook)}`),
  targetLine: (target: number) => `ここまで身につくと目標の${target}%`,
  piles: { know: KNOW, study: PICK },
  lists: {
    words: {
      title: '単語',
      count: commonCopy.words,
      hint: `「${PICK}」を押すと、その単語だけを学習します。ここでの「${KNOW}」は、今日の新出語に数えません。`,
      fromTop: '上から順に単語を学習',
      noneLeft: '新しく学習する単語はありません',
      empty: '知らない単語はありません',
    },
    expressions: {
      title: expressionsCopy.title,
      count: expressionsCopy.items,
      hint: '単語を知っていても、つまずきやすい表現です。カバー率には数えません。',
      fromTop: '上から順に表現を学習',
      noneLeft: '新しく学習する表現はありません',
      empty: `知らない${expressionsCopy.title}は見つかりませんでした`,
    },
  } satisfies Record<ListKind, unknown>,
  startPicked: (counted: string) => `選んだ${counted}を学習`,
  nothingToPrepare: 'このまま読み始められます。',
  markAsName: 'この本では名前として扱う',
  markedAsName: (lemma: string) => ({
    title: `${lemma} を名前にしました`,
    body: '「辞書にない語・名前」から元に戻せます。',
  }),
}

export const searchCopy = {
  field: '英語または日本語で検索',
  invitation: {
    title: '本に出てくる単語や熟語を探せます',
    body: `レベルより易しい単語も、「${PICK}」を押すと学習できます。`,
  },
  misses: {
    'marked-name': {
      title: 'この本では名前にした語です',
      body: '「辞書にない語・名前」から単語に戻せます。',
    },
    unrecognised: {
      title: '本には出てきますが、辞書にない語です',
      body: '意味を表示できないため、学習はできません。',
    },
    uncounted: {
      title: '本には出てきますが、名前などです',
      body: '人名・地名、数字、英語以外の語は単語に数えず、学習もしません。',
    },
    absent: {
      title: 'この本には出てきません',
      body: '別の言葉でお試しください。',
    },
    'no-such-word': {
      title: '見つかりませんでした',
      body: 'つづりを確かめるか、別の言葉でお試しください。',
    },
  } satisfies Record<Miss, unknown>,
}

export const studyCopy = {
  progress: (position: number, total: number) => `${position} / ${total}`,
  progressLabel: '進み具合',
  leftToday: (count: number) => `今日の新出語 残り${count}語`,
  know: KNOW,
  learn: '覚える',
  undo: 'ひとつ前のカードに戻る',
  limit: '今日の新出語は上限です',
  limitHint: '続きは明日。上限は設定で変えられます。',
  skip: '次のカードを見る',
  stop: 'ここまでにする',
}

const NOUNS = { words: '単語', expressions: '表現' }

export const summaryCopy = {
  title: 'おつかれさまでした',
  added: (kind: ListKind) => `復習に追加した${NOUNS[kind]}`,
  knew: (kind: ListKind) => `知っていた${NOUNS[kind]}`,
  coverageOf: (unit: string) => `この${unit}のカバー率`,
  change: (before: number, after: number) =>
    `${formatPercent(before)} → ${formatPercent(after)}`,
  projectedHint:
    '追加した単語は、復習で2回続けて思い出せるとカバー率に入ります。',
  studyOn: '続けて学習',
  left: (unit: string, counted: string) => `この${unit}の未学習は${counted}`,
  review: (kind: ListKind) => `追加した${NOUNS[kind]}を復習する`,
  done: '完了',
}

export const readingCopy = {
  invitation: (title: string) =>
    `いつもの読書アプリで「${title}」を読みましょう。`,
  start: (unit: string) => `この${unit}を読み始める`,
  started: (unit: string, title: string) => ({
    title: `今の${unit}は「${title}」です`,
    body: 'いつもの読書アプリで開きましょう。',
  }),
}
