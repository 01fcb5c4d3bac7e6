<h2>削除されるもの</h2>
<p>メールアドレス、パスワード、設定、保存したシミュレーション、プランの記録、利用状況の記録を、ただちに削除します。元に戻すことはできません。</p>
<h2>残るもの</h2>
<p>バックアップ、通信記録、クラッシュレポートは、保管期間が過ぎると消去されます。購入履歴は Apple または Google に残ります。</p>
<h2>定期購入は自動では止まりません</h2>
<p>削除の前に、<a href="https://apps.apple.com/account/subscriptions">App Store</a> または <a href="https://play.google.com/store/account/subscriptions">Google Play</a> で解約してください。</p>
