export const home = {
  title: 'ホーム',
  account: 'アカウント',
  latestDay: {
    // The word joiner keeps a long station name from stranding 日.
    yesterday: '%{station}の昨\u2060日',
    latest: '%{station}の最新の観測',
    againstNormal: '平年差 %{difference}℃',
    mean: '平均気温',
    precipitation: '降水量',
    sunshine: '日照時間',
    notObserved: '観測なし',
    noRecentData: '%{station}の観測値はまだ届いていません。',
    offline: '保存した結果は、そのまま見られます。',
  },
  search: { title: '気象データ検索', subtitle: '気温・雨・日照' },
  simulator: { title: '積算温度の計算', subtitle: '収穫日を予測する' },
  savedTitle: '保存したシミュレーション',
  exportAll: 'すべてCSVに書き出す',
  searchPlaceholder: '名前・地点で検索',
  noMatchTitle: '見つかりませんでした',
  noMatchMessage: '別の名前や地点名でお試しください。',
  finished: '終了済み（%{count}件）',
  empty: {
    title: 'まだ保存していません',
    message: '計算結果を保存しておくと、\n新しい観測値で毎日更新されます。',
    action: '計算を始める',
  },
  upload: {
    title: 'お試しの%{count}件を引き継ぎますか？',
    message: '引き継ぐと、ほかの端末でも使えます。\n引き継がなくても、この端末に残ります。',
    accept: '引き継ぐ',
    decline: '端末に残す',
    done: 'アカウントに引き継ぎました',
  },
  sync: {
    unsentTitle: '未送信の変更が%{count}件',
    offline: 'この端末に保存済みです。\n電波が戻ると自動で送信します。',
    refused:
      'サーバーが変更を受け付けませんでした。この端末には残っています。条件を変えて保存し直すか、削除してください。',
    limitReached: '保存できる件数の上限に達しています。不要なシミュレーションを削除してください。',
    listFailedTitle: '一覧を更新できませんでした',
    storageUnreadable:
      '端末のデータを読み込めず、変更も保存できません。アプリを終了して、開き直してください。',
    storageFull: 'この端末に変更を保存できません。\n空き容量を増やしてください。',
  },
};
