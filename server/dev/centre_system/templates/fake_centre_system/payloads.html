{% load tz %}<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Centre system stand-in</title>
    <style>
      body { max-width: 760px; margin: 0 auto; padding: 16px; background: #f5f7f5; color: #222b45; font: 15px/1.4 Inter, system-ui, sans-serif; }
      a { color: #1c7a3e; }
      button { margin: 0 4px 8px 0; padding: 12px 16px; border: 1px solid #e4e8e5; border-radius: 24px; background: white; color: inherit; font: inherit; cursor: pointer; }
      button[aria-pressed="true"] { background: #1c7a3e; color: white; }
      details { margin-bottom: 8px; padding: 12px 16px; border: 1px solid #e4e8e5; border-radius: 16px; background: white; }
      summary { cursor: pointer; }
      pre { white-space: pre-wrap; overflow-wrap: anywhere; }
      img { max-width: 240px; }
    </style>
  </head>
  <body>
    <h1>Centre system stand-in</h1>
    <p>It receives what Gumleaf sends. To send Gumleaf a sign-in, use the <a href="/dev/kiosk">kiosk</a>.</p>
    <h2>How it answers</h2>
    <form method="post" action="mode">
      {% for mode, label in modes %}
      <button name="mode" value="{{ mode }}" aria-pressed="{% if mode == current_mode %}true{% else %}false{% endif %}">{{ label }}</button>
      {% endfor %}
    </form>
    <h2>Received</h2>
    {% for payload, formatted_body in rows %}
    <details>
      <summary>
        {{ payload.received_at|timezone:payload.body.centre.timezone|date:"H:i" }}
        <strong>{{ payload.resource }}</strong> ·
        {% firstof payload.body.recipient.name payload.body.child.name payload.body.subject payload.body.kind %}
        · {{ payload.body.centre.name }}
      </summary>
      <pre>{{ formatted_body }}</pre>
      {% if payload.body.screenshotJpeg %}
      <img src="data:image/jpeg;base64,{{ payload.body.screenshotJpeg }}" alt="Screenshot" />
      {% endif %}
    </details>
    {% empty %}
    <p>Nothing yet. Confirm a card in the app, then reload this page.</p>
    {% endfor %}
  </body>
</html>
