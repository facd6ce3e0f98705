{% extends "pages/templates/base.html" %} {% block content %}
<section class="centered">
  {% for paragraph in paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endblock %}
