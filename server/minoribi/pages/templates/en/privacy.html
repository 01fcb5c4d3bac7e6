<p>This policy explains how the operator of the Minoribi app, named at the end of this page, handles your information. We do not track you for advertising and do not sell your information.</p>

<h2>1. What we collect, and why</h2>
<dl>
  <dt>Account</dt>
  <dd>Your e-mail address, password (stored as an irreversible hash), user ID, language and last chosen station: to sign you in, send confirmation and reset mail, and carry your settings to another phone.</dd>
  <dt>Saved simulations</dt>
  <dd>Their name, station, inputs and result, so that they appear on all your phones. Those saved without an account stay on your phone unless you choose to upload them.</dd>
  <dt>Purchases</dt>
  <dd>The store’s transaction number, your plan, chosen prefecture and expiry date: to provide the plan. We never receive card numbers or other payment details.</dd>
  <dt>Usage events</dt>
  <dd>Which features are used and when, with your user ID while you are signed in: to improve the app. They hold no text that you typed.</dd>
  <dt>Crash reports</dt>
  <dd>The error, device model, operating system, an installation identifier and your user ID: to fix faults.</dd>
  <dt>Connection records</dt>
  <dd>Your IP address and time of access: to investigate outages and prevent unauthorised sign-ins. The addresses you signed in from are kept as irreversible hashes for 180 days.</dd>
</dl>

<h2>2. Location and notifications</h2>
<p>Your location is read only when you ask for the nearest stations. It is used on your phone and never sent to us. Reminders are also scheduled on your phone.</p>

<h2>3. Who else receives information</h2>
<p>Crash reports go to Firebase Crashlytics, run by Google LLC in the United States. To verify a purchase, its transaction details and your user ID are exchanged with Apple or Google. We may use service providers to host our servers and deliver mail. We share nothing else without your consent, unless the law requires it.</p>

<h2>4. How long we keep it</h2>
<p>Information that belongs to your account is kept until you delete the account. Usage events are kept for at most {{ usage_retention_days }} days.</p>

<h2>5. Security</h2>
<p>Connections are encrypted, and your sign-in is kept in your phone’s protected storage.</p>

<h2>6. Access, correction and deletion</h2>
<p>You can delete your account at any time in the app or on the <a href="../legal/delete-account?lang=en">deletion page</a>, which also lists what remains afterwards. To see or correct your information, stop its use or make a complaint, write to the contact below.</p>

<h2>7. Changes</h2>
<p>Changes to this policy are announced on this page with their effective date.</p>
