<h2>What is deleted</h2>
<p>Your e-mail address, password, settings, saved simulations, plan records and usage events are deleted at once and cannot be restored.</p>
<h2>What remains</h2>
<p>Backups, connection records and crash reports are erased when their retention period ends. Apple or Google keeps its own record of your purchases.</p>
<h2>Your subscription does not stop by itself</h2>
<p>Cancel it first in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
