{% extends "pages/base.html" %}

{% block body_class %}narrow{% endblock %}
