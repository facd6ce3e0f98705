{% extends "pages/templates/base.html" %} {% block content %}
<form method="post">
  <section>
    {% if error %}
    <p class="error" role="alert">{{ error }}</p>
    {% endif %} {% block fields %}{% endblock %}
    <label for="password">New password</label>
    <p id="hint" class="muted">
      Use at least {{ min_length }} characters. Three random words work well.
    </p>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="new-password"
      aria-describedby="hint"
      minlength="{{ min_length }}"
      required
    />
    <label for="confirmation">Type it again</label>
    <input
      id="confirmation"
      name="confirmation"
      type="password"
      autocomplete="new-password"
      required
    />
    </section>
  <button>{% block action %}Save password{% endblock %}</button>
</form>
{% endblock %}
