{% extends "layout.html" %}
{% block title %}{{ texts[document].title }}{% endblock %}
{% block content %}
<h1>{{ texts[document].title }}</h1>
<p class="lead">{{ texts[document].revision }}</p>
<article class="card">{% include language ~ "/" ~ document ~ ".html" %}</article>
{% include "operator.html" %}
{% endblock %}
