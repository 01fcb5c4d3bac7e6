{% extends "layout.html" %}
{% from "macros.html" import render_field %}
{% block title %}{{ texts.delete_account.title }}{% endblock %}
{% block content %}
<h1>{{ texts.delete_account.title }}</h1>
<p class="lead">{{ texts.delete_account.body }}</p>
<section class="card">{% include language ~ "/deletion_notice.html" %}</section>
{# The fragment scrolls a refused submission back to its error. #}
<form class="card" id="form" method="post" action="#form">
  {{ render_field("email", texts.fields.email, "email", "username", email, errors.get("email")) }}
  {{ render_field("password", texts.fields.password, "password", "current-password", error=errors.get("password")) }}
  <label class="checkbox"><input type="checkbox" required>{{ texts.delete_account.acknowledgement }}</label>
  <button class="button danger">{{ texts.delete_account.action }}</button>
  <nav><a href="../auth/forgot-password?lang={{ language }}">{{ texts.delete_account.forgot_password }}</a></nav>
</form>
{% include "operator.html" %}
{% endblock %}
