export const account = {
  title: 'アカウント',
  email: 'メールアドレス',
  password: 'パスワード',
  signIn: {
    title: 'ログイン',
    headline: 'おかえりなさい。\nいつものほ場へ。',
    submit: 'ログインする',
    forgotPassword: 'パスワードをお忘れの方',
    done: 'ログインしました',
  },
  signUp: {
    title: '新規登録',
    headline: 'ほ場の記録を、\nどの端末でも。',
    submit: 'アカウントを作成する',
    passwordHint: '%{minimum}文字以上',
    agreement: '登録すると、以下に同意したことになります',
    done: '確認メールをお送りしました',
  },
  reset: {
    title: 'パスワード再設定',
    headline: '再設定用のリンクを\nお送りします。',
    message: 'ご登録のアドレスを入力してください。',
    submit: '再設定メールを送る',
    sentTitle: '送信を受け付けました',
    sentMessage:
      '%{email} が\n登録済みなら、リンクが届きます。\n届かないときは、迷惑メールフォルダーや受信設定をご確認ください。',
    tryAgain: 'アドレスを確かめて送り直す',
    backToSignIn: 'ログインに戻る',
  },
  errors: {
    emailRequired: 'メールアドレスを入力してください',
    emailInvalid: 'アドレスの形式が正しくありません',
    passwordRequired: 'パスワードを入力してください',
    passwordTooShort: '%{minimum}文字以上で入力してください',
    passwordTooLong: '%{maximum}文字以内で入力してください',
    emailTaken: 'このアドレスは登録済みです。\nログインしてください',
    invalidCredentials: 'アドレスかパスワードが違います',
    rateLimited: '試行回数が上限に達しました。\n%{count}分後にもう一度お試しください。',
    signInRestricted:
      'このアドレスでログインの失敗が続いています。パスワードを再設定するか、1時間後にもう一度お試しください。',
    linkFailed: 'ページを開けませんでした',
  },
  unconfirmed: {
    title: 'メールアドレスが未確認です',
    message:
      '%{email} に届いたリンクを開いてください。アドレスに誤りがあると、パスワードを再設定できません。',
    resend: 'メールを再送する',
    resent: '確認メールを再送しました',
  },
  trial: {
    visitorCaption: 'アカウントなしでご利用中',
    title: 'お試し',
    noPlanMessage: 'プラン未加入・お試し地点のみ',
    visitorMessage:
      'ログインすると、プランに加入できます。\n保存した内容はほかの端末でも使えます。',
  },
  managePlan: 'プランを管理',
  language: '言語',
  appearance: '外観',
  followSystem: '端末に合わせる',
  light: 'ライト',
  dark: 'ダーク',
  terms: '利用規約',
  privacyPolicy: 'プライバシーポリシー',
  version: 'みのりび バージョン %{version}',
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '保存したシミュレーションはアカウントに残り、次にログインしたときに戻ります。',
    unsentChanges:
      '%{count}件のシミュレーションに未送信の変更があり、ログアウトすると失われます。残したいときは、電波の届く場所で送信が済むまでお待ちください。',
    confirm: 'ログアウト',
  },
  delete: {
    action: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      '保存したシミュレーションも消え、元に戻せません。定期購入は自動では止まらないため、ストアで解約してください。',
    openSubscriptions: '定期購入を管理する',
    emailLabel: '確認のためメールアドレスを入力',
    emailMismatch: 'ご登録のアドレスと一致しません',
  },
  sessionEnded: {
    signedOut: 'ログアウトしました',
    accountDeleted: 'アカウントを削除しました',
    tokenRejected: 'もう一度ログインしてください',
  },
};
