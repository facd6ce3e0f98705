<!doctype html>
<html lang="en-GB">
  <body style="margin: 0; padding: 24px 16px; background: #17143a; font-family: Arial, sans-serif">
    <div style="max-width: 520px; margin: 0 auto">
      <p style="font-size: 20px; font-weight: bold; color: #ffc83d">Someday Isles</p>
      <div style="padding: 24px; border-radius: 22px; background: #fff9f0; color: #1e1b4b">
        <h1 style="margin-top: 0; font-size: 23px">{{ subject }}</h1>
        {% for paragraph in paragraphs %}
        <p style="font-size: 16px; line-height: 1.5">{{ paragraph }}</p>
        {% endfor %} {% if link %}
        <a
          href="{{ link.url }}"
          style="display: inline-block; padding: 14px 24px; border-radius: 16px; background: #ffc83d; color: #1e1b4b; font-weight: bold; text-decoration: none"
          >{{ link.label }}</a
        >
        {% endif %}
      </div>
    </div>
  </body>
</html>
