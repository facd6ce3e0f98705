<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }} · Someday Isles</title>
    <link rel="icon" href="/static/guide-hello.svg" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <main>
      <header>
        <p class="brand">Someday Isles</p>
        <img src="/static/guide-{{ pose }}.svg" alt="" width="128" height="128" />
        <h1>{{ title }}</h1>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
