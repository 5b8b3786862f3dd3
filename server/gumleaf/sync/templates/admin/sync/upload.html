{% extends "admin/change_form.html" %}

{% block form_top %}
  <p>
    Add the centre's rooms first, then import children and staff before the other files.
    You'll see a preview before anything is saved.
  </p>
  <p>
    Templates:
    {% for name, label in resources %}
      <a href="{% url 'admin:import_template' name %}">{{ label }}</a>{% if not forloop.last %} ·{% endif %}
    {% endfor %}
  </p>
{% endblock %}

{% block submit_buttons_bottom %}
  <div class="submit-row"><input type="submit" value="Preview" class="default"></div>
{% endblock %}
