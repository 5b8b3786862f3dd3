{% load static %}<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Gumleaf</title>
    <link rel="icon" href="{% static 'pages/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'pages/pages.css' %}">
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header><img src="{% static 'pages/logo.svg' %}" alt="" width="36" height="36">Gumleaf</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
