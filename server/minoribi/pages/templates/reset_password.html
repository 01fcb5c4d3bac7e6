{% extends "layout.html" %}
{% from "macros.html" import render_field %}
{% block title %}{{ texts.reset_password.title }}{% endblock %}
{% block content %}
<h1>{{ texts.reset_password.title }}</h1>
<p class="lead">{{ texts.reset_password.body.format(email=email) }}</p>
<form class="card" method="post">
  {# Lets a password manager save the new password under the right account. #}
  <input type="email" autocomplete="username" value="{{ email }}" hidden>
  {{ render_field("password", texts.reset_password.password, "password", "new-password", error=errors.get("password")) }}
  {{ render_field("password_confirmation", texts.reset_password.password_confirmation, "password", "new-password", error=errors.get("password_confirmation")) }}
  <button class="button">{{ texts.reset_password.action }}</button>
</form>
{% endblock %}
