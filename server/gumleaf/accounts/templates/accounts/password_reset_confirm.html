{% extends "accounts/base.html" %}

{% block title %}Choose a password{% endblock %}

{% block content %}
  {% if validlink %}
    <h1>Choose a password</h1>
    <p class="muted">
      Your username is <strong>{{ form.user.username }}</strong>. Use at least 10 characters, and
      nothing common or close to your name.
    </p>
    {% include "accounts/form.html" with submit_label="Save password" %}
  {% else %}
    <h1>This link has expired</h1>
    <p class="muted">
      It is too old or has already been used. If it was an invitation, ask your centre manager to
      send another.
    </p>
    <p class="footer-link"><a href="{% url 'password_reset' %}">Get a new reset link</a></p>
  {% endif %}
{% endblock %}
