export const wordsCopy = {
  all: 'すべて',
  allBooks: 'すべての本',
  stateFilter: '状態で絞り込む',
  bookFilter: '本で絞り込む',
  empty: 'まだ単語がありません',
  emptyHint: '本棚で本を選んで学習すると、ここに並びます。',
  noMatch: '条件に合う単語はありません',
  noMatchHint: '検索語や絞り込みを変えてみてください。',
  nextDue: (time: string) => `次の復習 ${time}`,
  reset: '未学習に戻す',
  markKnown: '習得済みにする',
  remove: '単語を削除',
  removeWarning: (lemma: string) => ({
    title: 'この単語を削除しますか？',
    body: `${lemma} の学習状況を削除します。知っているかどうかは、語彙レベルで判定されるようになります。`,
    confirm: '削除する',
  }),
}
