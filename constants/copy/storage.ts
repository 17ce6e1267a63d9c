export const storageCopy = {
  unexpected: {
    title: '予期しないエラーで保存できませんでした',
    body: 'アプリを開き直して、もう一度お試しください。',
  },
  lostChanges: {
    title: '最近の記録の一部が失われました',
    body: '端末に保存したデータが壊れていたため、読み取れるところまで戻しました。直前に学習した単語や変更した設定を確認してください。',
  },
  rebuilding: '単語を数え直しています',
  rebuildingHint: '学習の記録と読んでいる場所は、そのまま残ります。',
}
