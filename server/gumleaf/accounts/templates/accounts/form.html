<form method="post">
  {% csrf_token %}
  {% for error in form.non_field_errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
  {% for field in form %}
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {{ field.errors }}
  {% endfor %}
  <button type="submit">{{ submit_label }}</button>
</form>
