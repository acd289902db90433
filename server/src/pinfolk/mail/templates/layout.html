<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pinfolk</title>
  </head>
  <body style="margin: 0; padding: 24px; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <h1 style="font-size: 24px">Pinfolk</h1>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
