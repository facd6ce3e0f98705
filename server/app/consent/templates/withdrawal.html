{% extends "pages/templates/base.html" %} {% block content %}
<section>
  <h2>What will happen</h2>
  <ul>
    <li>The account {{ account_name }} closes straight away, on every device.</li>
    <li>Their progress and everything that they wrote are deleted within 30 days.</li>
    <li>This can't be undone.</li>
  </ul>
</section>
<form method="post">
  <button class="danger">Withdraw consent and close the account</button>
  <p class="centered muted">To leave things as they are, just close this page.</p>
</form>
{% endblock %}
