{% extends "pages/base.html" %}
{% block title %}Parents' kiosk{% endblock %}
{% block content %}
  <h1>Parents' kiosk</h1>
  {% if result %}
    <p role="status">
      Result: <strong>{{ result.status }}</strong>.
      {% for error in result.field_errors %}{{ error.message }}{% endfor %}
    </p>
  {% endif %}
  <form method="post">
    {% csrf_token %}
    {{ form.as_p }}
    <button type="submit">Send</button>
  </form>
  <p><a href="/dev/centre-system/">See what the centre system has received</a></p>
{% endblock %}
