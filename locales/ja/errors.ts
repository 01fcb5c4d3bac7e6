export const errors = {
  offlineTitle: 'オフラインです。接続して読み込んでください',
  offlineMessage: '入力した内容はそのまま残っています。',
  loadFailedTitle: 'データを読み込めませんでした',
  lockedTitle: 'この地点はプランの対象外です',
  lockedMessage: 'プランに加入すると、畑に近い観測地点のデータを使えます。',
  cachedOffline: 'オフライン・%{time} に取得したデータ',
  cachedAfterError: '更新できません・%{time} に取得したデータ',
  exportFailed: 'ファイルを書き出せませんでした。もう一度お試しください。',
  /** Keyed by API error code. */
  codes: {
    offline: 'オフラインです。電波の届く場所でもう一度お試しください。',
    timeout: '時間内に応答がありませんでした。通信状態を確かめて、もう一度お試しください。',
    server_error: 'サーバーで問題が起きました。少し待ってから、もう一度お試しください。',
    validation_failed: '入力した内容をご確認ください。',
    rate_limited: '操作が続いたため、一時的に制限しています。しばらくしてからお試しください。',
    invalid_token: 'ログインの期限が切れました。もう一度ログインしてください。',
    station_locked: 'この地点はプランの対象外です。',
    station_not_found: 'この観測地点は使えなくなりました。別の地点を選んでください。',
    normals_missing: 'この地点には平年値がないため計算できません。近くの別の地点を選んでください。',
  },
};
