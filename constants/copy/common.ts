import type { PartOfSpeech } from '@/services/dictionary/entry'
import type { WordState } from '@/services/storage/records'
import { formatCount } from '@/utils/format.helpers'

const PART_OF_SPEECH_NAMES: Record<string, string> = {
  n: '名詞',
  v: '動詞',
  adj: '形容詞',
  adv: '副詞',
  prep: '前置詞',
  conj: '接続詞',
  pron: '代名詞',
  det: '限定詞',
  aux: '助動詞',
  num: '数詞',
  int: '間投詞',
} satisfies Record<PartOfSpeech, string>

export const commonCopy = {
  appName: 'よむまえ英単語',
  tabs: {
    library: '本棚',
    review: '復習',
    words: '単語',
    stats: '記録',
    settings: '設定',
  },
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  delete: '削除',
  loading: '読み込み中',
  toLibrary: '本棚に戻る',
  clearSearch: '検索語を消す',
  increase: (what: string) => `${what}を増やす`,
  decrease: (what: string) => `${what}を減らす`,
  words: (count: number) => `${formatCount(count)}語`,
  times: (count: number) => `${formatCount(count)}回`,
  days: (count: number) => `${formatCount(count)}日`,
  partsOfSpeech: (pos: string) =>
    pos
      .split(',')
      .map((tag) => PART_OF_SPEECH_NAMES[tag])
      .join('・'),
  states: {
    new: '未学習',
    learning: '学習中',
    review: '復習中',
    known: '習得済み',
  } satisfies Record<WordState, string>,
  saveFailed: {
    title: '保存できませんでした',
    body: '端末の空き容量を確認して、もう一度お試しください。',
  },
}

export const troubleCopy = {
  crash: {
    title: '問題が発生しました',
    body: '保存済みのデータは残っています。本棚に戻って、もう一度お試しください。',
  },
  notFound: {
    title: 'ページが見つかりません',
    body: '本棚から選び直してください。',
  },
  'newer-format': {
    title: 'アプリの更新が必要です',
    body: 'このデータは新しいバージョンのアプリで保存されています。データはそのまま残していますので、アプリを更新してください。',
  },
  'cannot-open': {
    title: 'データを開けませんでした',
    body: '端末の空き容量を確認して、もう一度お試しください。',
  },
  unexpected: {
    title: 'データを開けませんでした',
    body: '予期しないエラーが発生しました。保存済みのデータは残っています。アプリを開き直すか、更新してください。',
  },
  retry: 'もう一度試す',
  damaged: {
    title: '壊れたデータが見つかりました',
    body: (count: number) =>
      `読み取れない記録${formatCount(count)}件を別の場所に移しました。ほかのデータはそのまま使えます。`,
  },
}
