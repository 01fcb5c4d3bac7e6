<h2>{{ texts.operator.title }}</h2>
<dl>
  {% if operator.name %}<dt>{{ texts.operator.name }}</dt><dd>{{ operator.name }}</dd>{% endif %}
  {% if operator.address %}<dt>{{ texts.operator.address }}</dt><dd>{{ operator.address }}</dd>{% endif %}
  <dt>{{ texts.fields.email }}</dt>
  <dd><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></dd>
</dl>
