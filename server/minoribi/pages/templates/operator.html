{% if operator.operator_name or operator.operator_address or contact_email %}
<section class="card">
  <h2>{{ texts.operator.title }}</h2>
  <dl>
    {% if operator.operator_name %}<dt>{{ texts.operator.name }}</dt><dd>{{ operator.operator_name }}</dd>{% endif %}
    {% if operator.operator_address %}<dt>{{ texts.operator.address }}</dt><dd>{{ operator.operator_address }}</dd>{% endif %}
    {% if contact_email %}<dt>{{ texts.fields.email }}</dt><dd><a href="mailto:{{ contact_email }}">{{ contact_email }}</a></dd>{% endif %}
  </dl>
</section>
{% endif %}
