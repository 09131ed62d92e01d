<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development inbox</title>
    <style>
      :root { color-scheme: light dark; background: Canvas; font: 16px/1.5 system-ui, sans-serif; }
      body { max-width: 760px; margin: 0 auto; padding: 24px 16px; }
      form { display: flex; gap: 8px; margin-bottom: 16px; }
      input, button { font: inherit; padding: 8px 12px; }
      input { flex: 1; min-width: 0; }
      details { border-top: 1px solid #8885; padding: 12px 0; }
      summary { cursor: pointer; overflow-wrap: anywhere; }
      small { display: block; opacity: 0.75; }
      code { padding: 2px 8px; border-radius: 6px; background: #8883; user-select: all; }
      iframe { width: 100%; height: 560px; margin-top: 12px; border: 0; background: white; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <form>
      <input name="recipient" aria-label="Recipient" placeholder="All recipients" value="{{ recipient or '' }}" />
      <button>Refresh</button>
    </form>
    {% for mail in messages %}
    <details {{ 'open' if loop.first }}>
      <summary>
        <strong>{{ mail.subject }}</strong>
        {% if mail.code %}<code>{{ mail.code }}</code>{% endif %}
        <small>{{ mail.recipient }} · {{ mail.received_at.astimezone(time_zone).strftime('%H:%M:%S') }}</small>
      </summary>
      {% for attachment in mail.attachments %}
      <p><a href="{{ attachment.data_url }}" download="{{ attachment.filename }}">{{ attachment.filename }}</a></p>
      {% endfor %}
      <iframe
        title="{{ mail.subject }}"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="<base target='_blank'>{{ mail.html }}"
      ></iframe>
    </details>
    {% else %}
    <p>No mail yet. Whatever the server sends appears here.</p>
    {% endfor %}
  </body>
</html>
