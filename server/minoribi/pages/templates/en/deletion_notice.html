<h2>What is deleted</h2>
<p>Your e-mail address, password, settings, saved simulations, plan records and usage events are deleted at once and cannot be restored.</p>
<h2>What remains</h2>
<p>The transaction number of a refunded purchase is kept, with no link to your account, so that it cannot be used again. Backups and crash reports are erased when their retention period ends.</p>
<h2>Your subscription does not stop by itself</h2>
<p>Cancel it first in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
