/** Labels for stretches of a book that have no heading of their own. */
export const formatsCopy = {
  frontMatter: '扉・前付け',
  backMatter: '巻末の案内',
  contents: '章の一覧',
  asides: {
    note: '注',
    japanese: '日本語の部分',
    gutenberg: 'Project Gutenberg の案内・ライセンス',
  },
  opening: '冒頭',
  untitledAt: (percent: number) => `見出しなし（${percent}%〜）`,
  partByPages: (part: number, first: number, last: number) =>
    `パート${part}（p.${first === last ? first : `${first}–${last}`}）`,
  partByPercent: (part: number, from: number, to: number) =>
    `パート${part}（${from}–${to}%）`,
}
