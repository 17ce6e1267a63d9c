import type { Band } from '@/services/study/level'
import { formatCount } from '@/utils/format.helpers'

export const onboardingCopy = {
  panels: [
    {
      title: '読む前に、その本の単語を',
      body: '手持ちの洋書（TXT・EPUB・PDF）を取り込むと、あなたのレベルに合わせて、読むのに必要な単語を選びます。',
    },
    {
      title: '本の一文で、ネタバレなしに',
      body: '例文はその本から。次の章より先の文は出しません。予習がすんだら、いつもの読書アプリで読みましょう。',
    },
    {
      title: '忘れるころに、少しずつ復習',
      body: '学習した単語は、忘れかけたころにもう一度出題します。本の内容が端末の外に送られることはありません。',
    },
  ],
  sampleSentence: {
    text: 'She lit the lantern and waited by the door.',
    start: 12,
    end: 19,
  },
  sampleGloss: 'ランタン、手提げランプ',
  sampleIntervals: ['1日', '3日', '7日', '14日', '30日'],
  page: (number: number, total: number) => `${total}ページ中${number}ページ目`,
  next: '次へ',
  start: 'レベルチェックを始める',
}

export const levelCopy = {
  title: 'レベルチェック',
  question: 'この単語の意味を知っていますか？',
  hint: '実在しない単語も混ざっています。迷ったら「知らない」を選んでください。',
  yes: '知っている',
  no: '知らない',
  undo: 'ひとつ前に戻る',
  result: 'あなたの語彙レベル',
  meaning: (rank: number) =>
    `基本の${formatCount(rank)}語は知っているものとして、それより難しい単語を本から選びます。`,
  lowered: '実在しない単語にも「知っている」と答えたため、1段階下げています。',
  change: '実感と違うときは選び直せます。あとから設定でも変更できます。',
  confirm: 'このレベルにする',
  guides: {
    1000: '中学英語の基礎',
    2000: '中学卒業〜英検準2級が目安',
    3000: '高校英語・英検2級が目安',
    5000: '大学受験レベルが目安',
    8000: '英検準1級が目安',
    12000: '英検1級が目安',
    20000: '洋書を読み慣れている',
  } satisfies Record<Band, string>,
  offer: {
    title: 'レベルを上げますか？',
    body: (rank: number) =>
      `${formatCount(rank)}語レベルの単語も、ほとんど知っているようです。レベルを上げると、知っている単語が候補に出にくくなります。`,
    accept: (rank: number) => `${formatCount(rank)}語に上げる`,
    decline: 'このまま',
  },
}
