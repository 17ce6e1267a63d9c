export const storageCopy = {
  unexpected: {
    title: '予期しないエラーで保存できませんでした',
    body: 'アプリを開き直して、もう一度お試しください。',
  },
  rebuilding: '単語を数え直しています',
  rebuildingHint: '学習の記録と読んでいる場所は、そのまま残ります。',
}
