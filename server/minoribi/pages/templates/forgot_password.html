{% extends "layout.html" %}
{% from "macros.html" import render_field %}
{% block title %}{{ texts.forgot_password.title }}{% endblock %}
{% block content %}
<h1>{{ texts.forgot_password.title }}</h1>
<p class="lead">{{ texts.forgot_password.body }}</p>
<form class="card" method="post">
  {{ render_field("email", texts.fields.email, "email", "username", email, errors.get("email")) }}
  <button class="button">{{ texts.forgot_password.action }}</button>
</form>
{% endblock %}
