{% extends "accounts/base.html" %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  {% if challenge.enrolment %}
    <h1>Set up your authenticator</h1>
    <p class="muted">
      Scan this with an authenticator app, or <a href="{{ challenge.enrolment.uri }}">open it on
      this device</a>. Then enter the code that the app shows.
    </p>
    <img class="qr-code" src="{{ qr_code_uri }}" alt="QR code for your authenticator app">
    <p class="muted">Setup key: <code>{{ challenge.enrolment.secret }}</code></p>
  {% else %}
    <h1>Enter your code</h1>
    <p class="muted">
      {% if challenge.mobile_suffix %}
        We sent 6 digits to •••• ••• {{ challenge.mobile_suffix }}.
      {% else %}
        Enter the 6 digits from your authenticator app.
      {% endif %}
    </p>
  {% endif %}
  {% include "accounts/form.html" with submit_label="Verify" %}
  <p class="footer-link"><a href="{% url 'admin:login' %}">Start again</a></p>
{% endblock %}
