{% macro field(name, value, autocomplete, placeholder, maxlength) %}
<div class="field">
  <label for="{{ name }}">{{ text[name] }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ value }}" inputmode="numeric"
    autocomplete="{{ autocomplete }}" placeholder="{{ placeholder }}" maxlength="{{ maxlength }}"
    {% if name in invalid_fields %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  {% if name in invalid_fields %}
  <p class="error" id="{{ name }}-error" role="alert">{{ text[name ~ "_error"] }}</p>
  {% endif %}
</div>
{% endmacro -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ text.title }} · Cabriole</title>
  <style>{% include "card_page.css" %}</style>
</head>
<body>
<main>
  <header>
    <span class="brand">Cabriole</span>
    <span class="badge">{{ text.test_mode }}</span>
  </header>
  {% if is_open %}
  <div class="card" aria-hidden="true">
    <span class="chip"></span>
    <span id="preview">•••• •••• •••• ••••</span>
  </div>
  <h1>{{ text.title }}</h1>
  <p class="secondary">{{ text.introduction }}</p>
  <form method="post">
    {{ field("number", form.number, "off", "1234 1234 1234 1234", 30) }}
    <div class="row">
      {{ field("expiry", form.expiry, "off", text.expiry_hint, 9) }}
      {{ field("securityCode", form.security_code, "off", "123", 4) }}
    </div>
    <button class="primary">{{ text.submit }}</button>
    <a class="link" href="{{ setup.return_url }}">{{ text.cancel }}</a>
  </form>
  <p class="caption">{{ text.privacy }}</p>
  <section>
    <h2>{{ text.test_cards }}</h2>
    <p class="secondary">{{ text.test_cards_hint }}</p>
    {% for number, description, tone in test_cards %}
    <button type="button" class="test-card {{ tone }}" value="{{ number }}">
      <strong>{{ number | batch(4) | map("join") | join(" ") }}</strong>
      <span>{{ text[description] }}</span>
    </button>
    {% endfor %}
  </section>
  <script>
    const numberInput = document.getElementById('number');
    const groupDigits = (digits) => digits.replace(/(.{4})(?=.)/g, '$1 ');

    function formatNumber() {
      const digits = numberInput.value.replace(/\D/g, '').slice(0, 19);
      document.getElementById('preview').textContent = groupDigits(digits.padEnd(16, '•'));
      // Rewriting the value during an edit in the middle would move the caret.
      if (numberInput.selectionStart === numberInput.value.length) {
        numberInput.value = groupDigits(digits);
      }
    }

    numberInput.addEventListener('input', formatNumber);
    for (const button of document.querySelectorAll('.test-card')) {
      button.addEventListener('click', () => {
        numberInput.value = groupDigits(button.value);
        formatNumber();
        window.scrollTo({ top: 0 });
      });
    }
    formatNumber();
  </script>
  {% else %}
  <h1>{{ text.closed_title }}</h1>
  <p class="secondary">{{ text.closed_body }}</p>
  {% if setup %}<a class="primary" href="{{ setup.return_url }}">{{ text.back }}</a>{% endif %}
  {% endif %}
</main>
</body>
</html>
