{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'admin/css/forms.css' %}">
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
    <a href="{% url 'admin:sync_fileimport_changelist' %}">Imports</a> &rsaquo;
    {{ upload.file_name }}
  </div>
{% endblock %}

{% block content %}
  {% if upload.applied_at %}
    <p class="import-summary">Imported: {{ upload.summary }}.</p>
  {% elif report.problems %}
    <p class="errornote">
      This file has {{ report.problems|length }} error{{ report.problems|pluralize }}, so none of it
      can be imported. Correct the file and upload it again.
    </p>
    <div class="import-table">
      <table>
        {% if report.problems|length > 500 %}<caption>First 500 errors</caption>{% endif %}
        <thead>
          <tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">Cause</th></tr>
        </thead>
        <tbody>
          {% for problem in report.problems|slice:":500" %}
            <tr>
              <td>{{ problem.row_number|default:"" }}</td>
              <td>{{ problem.column }}</td>
              <td>{{ problem.message }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    <p class="import-summary">Nothing is saved yet. Importing gives <strong>{{ report.summary }}</strong>.</p>
    {% if report.counts.removed %}
      <p class="errornote">
        This file replaces the {{ upload.get_resource_display|lower }} from its first date to its
        last. {{ report.counts.removed }} that it doesn't list will be removed.
      </p>
    {% endif %}
    {% if report.preview_rows %}
      <div class="import-table">
        <table>
          <caption>First changes</caption>
          <thead>
            <tr>
              <th scope="col">Row</th>
              <th scope="col">Result</th>
              {% for column in report.preview_columns %}<th scope="col">{{ column }}</th>{% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for row in report.preview_rows %}
              <tr>
                <td>{{ row.row_number }}</td>
                <td>{{ row.status|capfirst }}</td>
                {% for cell in row.cells %}<td>{{ cell|truncatechars:60 }}</td>{% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    {% endif %}
  {% endif %}

  {% if report.ignored_columns %}<p>Ignored columns: {{ report.ignored_columns|join:", " }}</p>{% endif %}

  <form method="post" class="submit-row import-actions">
    {% csrf_token %}
    {% if report and not report.problems %}<input type="submit" value="Import" class="default">{% endif %}
    <a href="{% url 'admin:sync_fileimport_add' %}?centre={{ upload.centre_id }}&amp;resource={{ upload.resource }}">
      Upload another file
    </a>
  </form>
{% endblock %}
