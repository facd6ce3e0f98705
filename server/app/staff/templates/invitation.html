{% extends "pages/templates/password_form.html" %} {% block fields %}
<p>You will sign in with <strong>{{ email }}</strong>.</p>
<label for="name">Your name</label>
<p id="name-hint" class="muted">As students know you, such as Ms Okafor.</p>
<input
  id="name"
  name="name"
  value="{{ name }}"
  maxlength="{{ max_name_length }}"
  aria-describedby="name-hint"
  required
/>
{% endblock %} {% block action %}Create account{% endblock %}
