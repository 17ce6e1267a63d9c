import type { ImportFailure } from '@/controllers/stores/import.store'
import type { LeftOutPiece } from '@/services/formats/book-text'
import { MAX_FILE_BYTES, MAX_WORDS } from '@/services/formats/limits'
import { formatCount } from '@/utils/format.helpers'

const UNREADABLE = 'テキストを読み取れませんでした'

export const importCopy = {
  title: '本の取り込み',
  working: '本を読み込んでいます',
  stayOpen: '終わるまで、この画面を開いたままお待ちください。',
  pickAnother: '別のファイルを選ぶ',
  refusals: {
    unsupported: {
      title: UNREADABLE,
      body: '対応していない形式です。TXT・EPUB・PDFのファイルを選んでください。',
    },
    corrupt: {
      title: UNREADABLE,
      body: 'ファイルが壊れているか、一部が欠けています。ダウンロードし直してからお試しください。',
    },
    drm: {
      title: UNREADABLE,
      body: 'DRM（コピー防止）で保護されています。DRMのないファイルを選んでください。',
    },
    password: {
      title: UNREADABLE,
      body: 'パスワードで保護されています。パスワードなしで開けるファイルを選んでください。',
    },
    empty: {
      title: UNREADABLE,
      body: 'ファイルの中身が空です。本文が保存されているか確かめてから、選び直してください。',
    },
    'no-text': {
      title: UNREADABLE,
      body: '文字のデータがありません。スキャンした画像ではなく、文字を選択できるファイルを選んでください。',
    },
    'no-english': {
      title: UNREADABLE,
      body: '英語の本文が見つかりません。英語で書かれた本を選んでください。',
    },
    'cannot-open': {
      title: UNREADABLE,
      body: 'ファイルを開けませんでした。端末に保存してから、選び直してください。',
    },
    'too-many-words': {
      title: 'この本は長すぎます',
      body: `取り込めるのは${MAX_WORDS / 10_000}万語までです。巻ごとのファイルに分けてお試しください。`,
    },
    'file-too-large': {
      title: 'ファイルが大きすぎます',
      body: `ファイルの大きさ（${Math.round(MAX_FILE_BYTES / 2 ** 20)}MBまで）、本文の量、構造の複雑さのいずれかが上限を超えています。別の版や、巻ごとのファイルでお試しください。`,
    },
    'write-failed': {
      title: '本を保存できませんでした',
      body: '端末の空き容量が足りないようです。空きを作ってから、もう一度取り込んでください。',
    },
    unexpected: {
      title: '本を取り込めませんでした',
      body: 'アプリの中で予期しないエラーが発生しました。アプリを開き直して、もう一度お試しください。',
    },
  } satisfies Record<ImportFailure, { title: string; body: string }>,
  duplicate: 'この本は取り込み済みです',
  duplicateBody: (title: string) => `「${title}」として本棚にあります。`,
  openBook: '本を開く',
  done: '取り込みました',
  size: (chapters: number, unit: string, tokens: number) =>
    `全${formatCount(chapters)}${unit}・${formatCount(tokens)}語`,
  titleField: 'タイトル',
  titleMissing: 'タイトルを入力してください',
  authorField: '著者（任意）',
  lookUp: '書籍情報を調べる',
  lookingUp: '調べています…',
  lookUpFailures: {
    offline: 'オフラインです',
    'not-available': '書籍情報は取得できませんでした',
  },
  leftOut: '本文から除いた部分',
  leftOutReason:
    '目次や解説などは、ネタバレを避けるため単語にも例文にも使いません。物語の一部が入っていたら、この画面で本文に戻せます。',
  pieceLength: ({ words, japaneseCharacters }: LeftOutPiece) =>
    words > 0
      ? `${formatCount(words)}語`
      : `${formatCount(japaneseCharacters)}字`,
  putBack: '本文に戻す',
  takeOut: '除く',
  isPutBack: '本文に戻しました',
  moving: '処理中…',
  moveFailed: '変更できませんでした',
  moveFailures: {
    'write-failed': '端末の空き容量を確かめてください。',
    'too-many-words': '取り込める語数の上限を超えます。',
    'no-english': '英語でない部分が多くなりすぎます。',
  } as Partial<Record<ImportFailure, string>>,
  pagesWithoutText: '読み取れないページがあります',
  pagesWithoutTextBody: (count: number, of: number) =>
    `全${formatCount(of)}ページのうち${formatCount(count)}ページには、文字のデータがありません。画像になっている文章は、単語にも例文にも入りません。`,
  namesake: '同じタイトルの本が本棚にあります',
  namesakeBody: (fileName: string) =>
    `先に「${fileName}」から取り込まれています。今回の本は別の1冊として加えました。要らないほうは、本の画面から削除できます。`,
  save: '保存して開く',
}
