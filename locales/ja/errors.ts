export const errors = {
  offlineTitle: 'オフラインのため読み込めません',
  offlineMessage: '電波の届く場所でお試しください。\n入力した内容は残っています。',
  loadFailedTitle: 'データを読み込めませんでした',
  lockedTitle: 'この地点はプランの対象外です',
  lockedMessage: 'プランに加入すると、\n畑に近い地点のデータを使えます。',
  cachedOffline: 'オフライン（%{time} 取得）',
  cachedAfterError: '更新できません（%{time} 取得）',
  exportFailed: 'ファイルを書き出せませんでした。\nもう一度お試しください。',
  /** Keyed by API error code. */
  codes: {
    offline: 'オフラインです。\n通信状態を確かめてください。',
    timeout: '時間内に応答がありませんでした。\n通信状態を確かめてください。',
    server_error: 'サーバーで問題が起きました。\n少し待ってからお試しください。',
    validation_failed: '入力した内容をご確認ください。',
    rate_limited: '試行回数が上限に達しました。\nしばらくしてからお試しください。',
    invalid_token: 'ログインの期限が切れました。\nもう一度ログインしてください。',
    station_locked: 'この地点はプランの対象外です。',
    station_not_found: 'この観測地点は使えなくなりました。\n別の地点を選んでください。',
    normals_missing: '平年値がないため計算できません。\n近くの別の地点を選んでください。',
  },
};
