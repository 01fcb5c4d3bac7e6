{% extends "layout.html" %}
{% from "macros.html" import render_icon %}
{% set status = texts.statuses[status_name] %}
{% block title %}{{ status.title }}{% endblock %}
{% block content %}
<section class="card status">
  {{ render_icon(icon) }}
  <h1>{{ status.title }}</h1>
  <p class="lead">{{ status.body }}</p>
  {% if action_path | default(none) %}
  <a class="button" href="..{{ action_path }}?lang={{ language }}">{{ status.action }}</a>
  {% endif %}
</section>
{% endblock %}
