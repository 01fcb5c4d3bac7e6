{% extends "layout.html" %}
{% from "macros.html" import render_icon %}
{% block title %}{{ texts.confirm_email.title }}{% endblock %}
{% block content %}
<form class="card status" method="post">
  {{ render_icon("mail") }}
  <h1>{{ texts.confirm_email.title }}</h1>
  <p class="lead">{{ texts.confirm_email.body }}</p>
  <p><strong>{{ email }}</strong></p>
  <button class="button">{{ texts.confirm_email.action }}</button>
</form>
{% endblock %}
