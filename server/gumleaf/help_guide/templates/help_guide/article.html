{% extends "pages/base.html" %}

{% block title %}{{ article.title }}{% endblock %}

{% block content %}
  <p class="eyebrow"><a href="{% url 'help_index' %}">Help guide</a> · {{ article.category }}</p>
  <h1>{{ article.title }}</h1>
  <article>{{ body_html }}</article>
{% endblock %}
