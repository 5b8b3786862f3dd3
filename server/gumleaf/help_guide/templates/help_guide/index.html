{% extends "pages/base.html" %}

{% block title %}Help guide{% endblock %}

{% block content %}
  <h1>Help guide</h1>
  {% regroup sources by category as categories %}
  {% for category in categories %}
    <h2>{{ category.grouper }}</h2>
    <ul class="link-list">
      {% for source in category.list %}
        <li><a href="{% url 'help_article' source.slug %}">{{ source.title }}</a></li>
      {% endfor %}
    </ul>
  {% empty %}
    <p>There are no articles yet. Ask your administrator to load the help guide.</p>
  {% endfor %}
{% endblock %}
