export const crash = {
  title: '問題が発生しました',
  message: '画面を表示できません。\n保存した内容は残っています。',
  reportNote: '改善のため、エラーの内容を自動で送信します。',
  restart: 'アプリを開き直す',
};
