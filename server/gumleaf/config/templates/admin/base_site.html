{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="icon" href="{% static 'pages/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'branding/admin.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'pages/logo.svg' %}" alt="" width="32" height="32">{{ site_header }}
    </a>
  </div>
{% endblock %}
