<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} | {{ texts.product }}</title>
  <style>{% include "styles.css" %}</style>
</head>
<body>
  <header>
    {{ texts.product }}
    {% if language_switch_url %}
    <a href="{{ language_switch_url }}" lang="{{ texts.other_language.code }}">{{ texts.other_language.name }}</a>
    {% endif %}
  </header>
  <main>{% block content %}{% endblock %}</main>
  <nav>
    <a href="../legal/terms?lang={{ language }}">{{ texts.terms.title }}</a>
    <a href="../legal/privacy?lang={{ language }}">{{ texts.privacy.title }}</a>
    <a href="../legal/delete-account?lang={{ language }}">{{ texts.delete_account.title }}</a>
  </nav>
</body>
</html>
