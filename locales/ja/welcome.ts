export const welcome = {
  headline: '収穫の日が、\n気温でわかる。',
  message: '全国の観測地点の気温を積み上げて、\n収穫や防除の時期を予測します。',
  startTrial: '登録せずに試す',
  signIn: 'ログイン / 新規登録',
  language: '言語 / Language',
};
