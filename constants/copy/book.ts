import { EASY_READING_COVERAGE } from '@/constants/ranges'
import type { Book } from '@/services/storage/records'
import type { Coverage, Distance } from '@/services/study/coverage'
import { formatCount, formatPercent } from '@/utils/format.helpers'

/** A book that we cut ourselves has parts, which must not pass for its chapters. */
export const unitOf = ({ division }: Pick<Book, 'division'>) =>
  division === 'parts' ? 'パート' : '章'

/** The whole heading, or its last step after a parent's: "IV", "12.", "Book Two / III". */
const BARE_NUMERAL =
  /(^| \/ )(\d{1,3}|(?=[IVXLC])C{0,3}(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3}))\.?$/i

/** A bare "I" does not read as a chapter's name. The numeral stays the book's own. */
export const chapterLabel = (title: string) =>
  title.replace(BARE_NUMERAL, '$1第$2章')

const oneIn = (percent: number) =>
  `${formatCount(Math.round(100 / (100 - percent)))}語に1語`

const unknownRate = (percent: number) =>
  percent < 100 ? `知らない単語は約${oneIn(percent)}` : '知らない単語はなし'

const wordsLeft = ({ wordsToTarget }: Distance) =>
  `あと${formatCount(wordsToTarget)}語`

export const bookCopy = {
  coverage: 'カバー率',
  coverageOf: (percent: number) => `カバー率 ${formatPercent(percent)}`,
  known: (percent: number) => `${formatPercent(percent)} をカバー`,
  unknownRate,
  coverageMeaning({ percent, toEasyReading }: Coverage, target: number) {
    const goal = toEasyReading
      ? `楽に読める${EASY_READING_COVERAGE}%なら${oneIn(EASY_READING_COVERAGE)}`
      : `目標の${target}%なら${oneIn(target)}`
    return `カバー率は、本文のうち知っている単語の割合です。いま${unknownRate(percent)}、${goal}です。`
  },
  targetMet: '目標達成',
  wordsLeft,
  noneLeft: '学習できる単語は、すべて知っています',
  toEasyReading: (distance: Distance) =>
    distance.ceilingPercent === undefined
      ? `${EASY_READING_COVERAGE}%まで${wordsLeft(distance)}`
      : `辞書にある語では${formatPercent(distance.ceilingPercent)}まで`,
  ofWhichLearning: ({ learningToTarget }: Coverage) =>
    learningToTarget > 0
      ? `（うち学習中${formatCount(learningToTarget)}語）`
      : '',
  reaches: ({ ceilingPercent }: Coverage, target: number) =>
    ceilingPercent === undefined
      ? `→ 目標 ${target}%`
      : `→ ${formatPercent(ceilingPercent)}`,
  outOfReach: (target: number) =>
    `辞書にない語が多いため、目標の${target}%には届きません。`,
  days: (days: number, limit: number) =>
    `1日${limit}語で約${formatCount(days)}日`,
  projected: (percent: number) =>
    `学習中の単語が身につくと ${formatPercent(percent)}`,
  readyToRead: (target: number) => `目標の${target}%に届いています。`,
  nowReading: (unit: string) => `いま読んでいる${unit}`,
  studyWhole: '本全体を学習',
  current: (unit: string) => `今の${unit}`,
  previewCurrent: (unit: string) => `今の${unit}を予習`,
  previewNext: (unit: string) => `次の${unit}を予習`,
  setCurrent: (unit: string) => `今の${unit}を設定`,
  setCurrentHint: (unit: string) =>
    `いま読んでいる${unit}を選んでください。例文は、その次の${unit}までから選びます。`,
  editDetails: 'タイトルと著者を編集',
  saveDetails: '保存する',
  search: 'この本の単語を検索',
  unrecognised: '辞書にない語・名前',
  chapters: (unit: string, count: number) =>
    `${unit}ごとのカバー率（全${formatCount(count)}${unit}）`,
  partsNote:
    'この本には章の区切りが見つからないため、約5,000語ずつに分けています。パートは本の章とは一致しません。',
  unknownWords: (count: number) => `知らない単語 ${formatCount(count)}語`,
  spoilerWarning: (title: string) => ({
    title: 'ネタバレにご注意ください',
    body: `「${title}」はまだ先です。単語や例文から、この先の展開がわかってしまうことがあります。`,
    confirm: 'それでも開く',
  }),
  deleteBook: '本を削除',
  deleteWarning: (title: string) => ({
    title: 'この本を削除しますか？',
    body: `「${title}」の本文をこの端末から削除します。登録した単語と復習の記録は残ります。`,
    confirm: '削除する',
  }),
  damaged: {
    title: 'この本のデータを読み込めません',
    body: 'この本を削除してから、もう一度取り込んでください。登録した単語は残ります。',
  },
}

/** 「目標達成」, 「あとN語（うち学習中M語）」, or that the target is out of reach. */
export function describeDistance(coverage: Coverage) {
  const { targetMet, ceilingPercent, wordsToTarget } = coverage
  if (targetMet) return bookCopy.targetMet
  if (ceilingPercent === undefined)
    return wordsLeft(coverage) + bookCopy.ofWhichLearning(coverage)
  const reason = '辞書にない語が多く、目標には届きません'
  return wordsToTarget === 0
    ? reason
    : `${reason}（${wordsLeft(coverage)}で${formatPercent(ceilingPercent)}）`
}

/** The same, with what the words are counted towards. */
export function describeGoal(coverage: Coverage, target: number) {
  const distance = describeDistance(coverage)
  if (coverage.toEasyReading)
    return `${distance}・${bookCopy.toEasyReading(coverage.toEasyReading)}`
  return coverage.targetMet || coverage.ceilingPercent !== undefined
    ? distance
    : `目標の${target}%まで${distance}`
}

export const unrecognisedCopy = {
  unrecognised: {
    title: '辞書にない語',
    note: '辞書にないため学習できず、知らない単語として数えています。人名や地名は「名前」にすると、計算から外れます。',
    empty: { title: '辞書にない語はありません' },
    action: '名前にする',
  },
  name: {
    title: '名前にした語',
    note: 'この本では名前として扱い、カバー率の計算と単語の候補から外しています。',
    empty: {
      title: '名前にした語はありません',
      body: '予習の一覧で単語をタップすると、名前として扱えます。',
    },
    action: '単語に戻す',
  },
}
