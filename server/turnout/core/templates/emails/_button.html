<a href="{{ url }}" style="display:block;margin:20px 0 0;padding:14px 20px;border-radius:14px;background:#FF8A3C;color:#1F1F1F;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a>
<p style="margin:12px 0 0;color:#666666;font-size:12px;text-align:center">Or open <a href="{{ url }}" style="color:#B84A00;word-break:break-all">{{ url }}</a></p>
