{% extends "accounts/base.html" %}

{% block title %}Reset your password{% endblock %}

{% block content %}
  <h1>Reset your password</h1>
  <p class="muted">Enter your account's email and we'll send you a link.</p>
  {% include "accounts/form.html" with submit_label="Send link" %}
{% endblock %}
