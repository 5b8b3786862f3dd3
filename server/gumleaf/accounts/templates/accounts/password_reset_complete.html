{% extends "accounts/base.html" %}

{% block title %}Password saved{% endblock %}

{% block content %}
  <h1>Password saved</h1>
  <p class="muted">
    Open the Gumleaf app and sign in with your new password. Any device that was signed in has
    been signed out.
  </p>
{% endblock %}
