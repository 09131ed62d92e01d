{# Mail clients need tables and inline styles. The classes only carry the dark colours. #}
{% set font = "font-family:Geologica,-apple-system,BlinkMacSystemFont,Roboto,Helvetica,Arial,sans-serif;" %}
{% set primary = "color:#16201B;font-size:16px;line-height:22px;" %}
{% set secondary = "color:#56615B;font-size:14px;line-height:20px;" %}
{% set table = 'role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0"' | safe %}
{% macro render_stop(label, address, mark_class, mark_style) %}
<tr>
  <td width="24" valign="top" style="padding-top:19px;">
    <div class="{{ mark_class }}" style="width:10px;height:10px;font-size:0;{{ mark_style }}"></div>
  </td>
  <td style="padding-top:14px;word-break:break-word;">
    <div class="secondary" style="{{ secondary }}">{{ label }}</div>
    <div class="primary" style="{{ primary }}">{{ address }}</div>
  </td>
</tr>
{% endmacro %}
<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="address=no, date=no">
<title>{{ subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0F1211 !important; }
  .sheet { background: #181B1A !important; }
  .card { background: #242827 !important; }
  .primary { color: #F1F4F2 !important; }
  .secondary { color: #A9B1AD !important; }
  .accent { color: #8BDDB0 !important; }
  .accent-surface { background: #1F3229 !important; }
  .accent-fill { background: #8BDDB0 !important; color: #0C1F16 !important; }
  .primary-fill { background: #F1F4F2 !important; }
  .warning { background: #3A2F1C !important; color: #F0C27B !important; }
  .divider { border-color: #333836 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F1F3F2;">
<div style="display:none;max-height:0;overflow:hidden;">{{ body }}</div>
<table {{ table }} class="page" style="background:#F1F3F2;">
<tr><td align="center" style="padding:24px 12px;">
<table {{ table }} style="max-width:520px;text-align:left;{{ font }}">
  <tr><td style="padding:0 24px 20px;">
    <img src="cid:{{ logo_content_id }}" alt="" width="40" height="40" style="border-radius:12px;vertical-align:middle;">
    <span class="primary" style="padding-left:8px;color:#16201B;font-size:22px;line-height:28px;font-weight:600;vertical-align:middle;">Cabriole</span>
  </td></tr>
  <tr><td class="sheet" style="padding:28px 24px;background:#FFFFFF;border-radius:28px;">
    <h1 class="primary" style="margin:0 0 12px;color:#16201B;font-size:22px;line-height:28px;font-weight:600;">{{ heading }}</h1>
    {% if content.is_warning %}
    <p class="warning" style="margin:0;padding:16px;background:#FCEFD8;border-radius:16px;color:#7A4B0C;font-size:16px;line-height:22px;">{{ body }}</p>
    {% else %}
    <p class="primary" style="margin:0;{{ primary }}">{{ body }}</p>
    {% endif %}
    {% if content.code %}
    <p class="accent accent-surface" style="margin:20px 0 0;padding:20px 0 20px 8px;background:#E0F2E8;border-radius:20px;color:#12684A;font-size:36px;line-height:44px;font-weight:600;letter-spacing:8px;text-align:center;">{{ content.code }}</p>
    {% endif %}
    {% if button %}
    <a class="accent-fill" href="{{ web_url }}{{ content.link_path }}" style="display:block;margin-top:20px;padding:17px 20px;background:#12684A;border-radius:20px;color:#FFFFFF;font-size:16px;line-height:22px;font-weight:600;text-align:center;text-decoration:none;">{{ button }}</a>
    {% endif %}
    {% if content.reference %}
    <div class="card" style="margin-top:20px;padding:{{ 16 if content.order else 4 }}px 16px 16px;background:#F1F3F2;border-radius:20px;">
      {% if content.order %}
      <table {{ table }}>
        <tr>
          <td class="primary" style="{{ primary }}font-weight:600;">{{ order_types[content.order.type] }}</td>
          <td class="accent" align="right" valign="top" style="padding-left:12px;color:#12684A;font-size:14px;line-height:22px;font-weight:600;white-space:nowrap;">{{ content.reference }}</td>
        </tr>
      </table>
      <table {{ table }}>
        {{ render_stop(labels.pickup, content.order.pickup_address, "accent-fill", "background:#12684A;border-radius:5px;") }}
        {% if content.order.dropoff_address %}
        {{ render_stop(labels.dropoff, content.order.dropoff_address, "primary-fill", "background:#16201B;border-radius:2px;") }}
        {% endif %}
      </table>
      {% if content.rows %}
      <div class="divider" style="margin-top:14px;border-top:1px solid #DADFDC;"></div>
      {% endif %}
      {% endif %}
      <table {{ table }}>
        {% for label, value in content.rows.items() %}
        <tr>
          <td class="secondary" valign="top" style="padding:12px 12px 0 0;{{ secondary }}white-space:nowrap;">{{ labels[label] }}</td>
          <td class="primary" align="right" style="padding-top:12px;color:#16201B;font-size:14px;line-height:20px;word-break:break-word;">{{ value }}</td>
        </tr>
        {% endfor %}
      </table>
      {% if content.amount %}
      <div class="divider" style="margin:14px 0 12px;border-top:1px solid #DADFDC;"></div>
      <table {{ table }}>
        <tr>
          <td class="primary" style="{{ primary }}font-weight:600;">{{ labels[content.amount[0]] }}</td>
          <td class="primary" align="right" style="padding-left:12px;color:#16201B;font-size:22px;line-height:28px;font-weight:600;white-space:nowrap;">{{ content.amount[1] }}</td>
        </tr>
      </table>
      {% endif %}
    </div>
    {% endif %}
    {% if note %}
    <p class="secondary" style="margin:20px 0 0;{{ secondary }}">{{ note }}</p>
    {% endif %}
  </td></tr>
  <tr><td style="padding:20px 24px 0;">
    <p class="secondary" style="margin:0 0 12px;{{ secondary }}">{{ common.support }} <a class="accent" href="{{ support_uri }}" style="color:#12684A;font-weight:600;white-space:nowrap;">{{ support_phone }}</a>.</p>
    <p class="secondary" style="margin:0;color:#56615B;font-size:12px;line-height:16px;">{{ common.tagline }}<br>{{ settings.operator_legal_name }} · {{ settings.operator_address }}</p>
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
