<p>These terms are the agreement between you and the operator of the Minoribi app, named at the end of this page.</p>

<h2>1. The service</h2>
<p>Minoribi lets you look up station weather data and simulate accumulated temperature. The trial station is free and needs no account.</p>

<h2>2. Results are estimates</h2>
<p>Results rest on observations and climatological normals. They are not a weather forecast. Crops and pests develop differently with the field and the year’s weather, so check your field before you decide to harvest or spray. Observations can have gaps and may be corrected later.</p>

<h2>3. Your account</h2>
<p>Sign up with an e-mail address that you can receive mail at, and keep your password to yourself. You can <a href="../legal/delete-account?lang=en">delete your account</a> at any time.</p>

<h2>4. Paid plans</h2>
<ol>
  <li>The prefecture plan unlocks the stations of one prefecture, which you can change once in each subscription period. The all-prefecture plan unlocks every station.</li>
  <li>Plans are App Store or Google Play subscriptions. The price and period are shown before you buy, and a plan renews automatically until you cancel it.</li>
  <li>Cancel in the store’s settings at least 24 hours before renewal. Deleting the app or your account does not cancel a plan. Refunds follow the store’s rules.</li>
  <li>After a plan ends, you can still view the last result of each saved simulation.</li>
</ol>

<h2>5. What is not allowed</h2>
<p>Do not use another person’s account, bypass access limits, overload our servers, download in bulk or resell the data, or break the law. We may suspend an account that does.</p>

<h2>6. Your content</h2>
<p>What you save remains yours. We handle it only to provide the service, as the <a href="../legal/privacy?lang=en">Privacy Policy</a> describes.</p>

<h2>7. Interruptions and changes</h2>
<p>Maintenance or faults may interrupt the service. We give advance notice, with the effective date, before we end the service or change these terms.</p>

<h2>8. Liability</h2>
<p>For ordinary negligence, our liability is limited to ordinary and direct damage. This limit does not apply to intent or gross negligence.</p>

<h2>9. Governing law</h2>
<p>These terms are governed by the law of Japan. If the Japanese and English versions differ, the Japanese version prevails.</p>
