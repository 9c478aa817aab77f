<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{% block title %}Turnout{% endblock %}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#FFF8F3;color:#1F1F1F;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Inter,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;margin:0 auto">
      <tr>
        <td style="background:#FFFFFF;border:1px solid #EDEDED;border-radius:24px;overflow:hidden">
          {% block header %}
            <div style="padding:20px 28px;background:#FF8A3C;font-size:20px;font-weight:700">Turnout</div>
          {% endblock %}
          <div style="padding:28px;overflow-wrap:anywhere">{% block content %}{% endblock %}</div>
        </td>
      </tr>
      <tr>
        <td style="padding:16px 28px;color:#666666;font-size:12px;text-align:center">{% block footer %}Sent with Turnout{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>
