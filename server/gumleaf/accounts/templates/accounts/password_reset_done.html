{% extends "accounts/base.html" %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <h1>Check your email</h1>
  <p class="muted">
    If that address has an account, a link is on its way. If nothing arrives, check your junk
    mail or ask your centre manager.
  </p>
{% endblock %}
