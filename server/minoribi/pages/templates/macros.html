{# The paths are Lucide's mail, check and circle-alert icons (ISC licence). #}
{% macro render_icon(name) %}
<svg class="{{ name }}" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "mail" %}
  <rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 7-8.991 5.727a2 2 0 0 1-2.009 0L2 7"/>
  {% elif name == "check" %}
  <path d="M20 6 9 17l-5-5"/>
  {% else %}
  <circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
  {% endif %}
</svg>
{% endmacro %}

{% macro render_field(name, label, type, autocomplete, value="", error=none) %}
<label class="field">
  {{ label }}
  <input name="{{ name }}" type="{{ type }}" autocomplete="{{ autocomplete }}" value="{{ value }}" required
    {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
</label>
{% if error %}<p class="error" id="{{ name }}-error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}
