{% extends "accounts/base.html" %}

{% block title %}Admin sign-in{% endblock %}

{% block content %}
  <h1>Admin sign-in</h1>
  <p class="muted">Sign in with your administrator account.</p>
  {% for message in messages %}<p class="{{ message.level_tag }}" role="alert">{{ message }}</p>{% endfor %}
  {% include "accounts/form.html" with submit_label="Continue" %}
  <p class="footer-link"><a href="{% url 'password_reset' %}">Forgot your password?</a></p>
{% endblock %}
