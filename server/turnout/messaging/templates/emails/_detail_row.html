<tr>
  <td valign="top" style="padding:6px 16px 6px 0;color:#666666;font-size:14px;white-space:nowrap">{{ label }}</td>
  <td width="100%" style="padding:6px 0;font-size:14px;font-weight:600">{{ value }}</td>
</tr>
