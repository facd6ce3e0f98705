{% extends "pages/templates/base.html" %} {% block content %}
<p class="centered">
  Someday Isles is a game in which students explore careers, courses and business ideas. The player
  {{ account_name }} is under 13, so we need a parent or carer to agree first.
</p>
<section>
  <h2>What we collect</h2>
  <ul>
    <li>Their email address or username, date of birth, region and type of device.</li>
    <li>If they join a school: their name, school and class.</li>
    <li>Their progress in the game, and any subjects and grades that they add.</li>
    <li>What they write, such as notes, a CV and messages to the game's computer guide.</li>
    <li>Your email address, as a record of your answer.</li>
  </ul>
</section>
<section>
  <h2>Who sees what</h2>
  <ul>
    <li>Other players see a made-up name, a cartoon avatar and a weekly score.</li>
    <li>
      Under-13s can chat only within their own school, where messages are screened. There are no
      private messages.
    </li>
    <li>If they join a school, their teacher sees their progress but not their private writing.</li>
    <li>A message that suggests that they are at risk of harm goes to a moderator.</li>
  </ul>
</section>
<section>
  <h2>You stay in control</h2>
  <ul>
    <li>There are no adverts and nothing to buy.</li>
    <li>If you agree, we email you a link that closes the account at any time.</li>
    {% if is_new_account %}
    <li>If you say no, or don't answer, we delete the account.</li>
    {% else %}
    <li>If you say no, or don't answer, the account stays paused.</li>
    {% endif %}
  </ul>
</section>
<form method="post">
  <p class="centered muted">By agreeing, you confirm that you are this child's parent or carer.</p>
  <button name="decision" value="grant">Yes, they can play</button>
  <button name="decision" value="refuse" class="secondary">No, I don't agree</button>
</form>
{% endblock %}
