{# Tables and inline styles, because many mail clients drop the style element and CSS layout. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ message.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .background { background: #0b0d0a !important; }
      .card { background: #161913 !important; border-color: #292b26 !important; }
      .text { color: #f3f5ee !important; }
      .muted { color: #9aa392 !important; }
      .link { color: #c4ee6b !important; }
    }
  </style>
</head>
<body class="background" style="margin: 0; background: #f4f5ef;">
  <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #f4f5ef;">
    <tr>
      <td align="center" style="padding: 32px 16px; line-break: strict; font-family: -apple-system, 'Hiragino Sans', 'Noto Sans JP', 'Noto Sans CJK JP', 'Segoe UI', Roboto, sans-serif;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed;">
          <tr>
            <td class="text" style="padding: 0 8px 16px; color: #10140e; font-size: 21px; font-weight: 700;">{{ texts.product }}</td>
          </tr>
          <tr>
            <td class="card" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e9eae9; border-radius: 24px;">
              <h1 class="text" style="margin: 0 0 12px; color: #10140e; font-size: 21px; line-height: 1.4;">{{ message.heading }}</h1>
              <p class="text" style="margin: 0 0 24px; color: #10140e; font-size: 15px; line-height: 1.7;">{{ message.body }}</p>
              <a href="{{ link }}" style="display: block; padding: 16px; background: #c4ee6b; border-radius: 27px; color: #10140e; font-size: 16px; font-weight: 700; line-height: 22px; text-align: center; text-decoration: none;">{{ message.action }}</a>
              <p class="muted" style="margin: 24px 0 0; color: #5d6557; font-size: 13px; line-height: 1.7;">{{ message.expiry.format(hours=lifetime_hours) }}<br>{{ message.unrequested }}</p>
              <p class="muted" style="margin: 16px 0 0; color: #5d6557; font-size: 13px; line-height: 1.7;">
                {{ texts.link_fallback }}<br>
                <a class="link" href="{{ link }}" style="color: #3b6a0c; word-break: break-all;">{{ link }}</a>
              </p>
            </td>
          </tr>
          <tr>
            <td class="muted" style="padding: 16px 8px 0; color: #5d6557; font-size: 12px; line-height: 1.7;">{{ texts.footer }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
