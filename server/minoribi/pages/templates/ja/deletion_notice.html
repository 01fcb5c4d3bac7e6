<h2>削除されるもの</h2>
<p>メールアドレス、パスワード、設定、保存したシミュレーション、プランの記録、利用状況の記録を、ただちに削除します。元に戻すことはできません。</p>
<h2>残るもの</h2>
<p>返金された購入の取引番号は、再利用を防ぐため、アカウントと結び付かない形で保管します。バックアップとクラッシュレポートは、保管期間が過ぎると消去されます。</p>
<h2>定期購入は自動では止まりません</h2>
<p>削除の前に、<a href="https://apps.apple.com/account/subscriptions">App Store</a> または <a href="https://play.google.com/store/account/subscriptions">Google Play</a> で解約してください。</p>
