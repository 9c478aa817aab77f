<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Turnout preview</title>
    <link rel="icon" href="../../server/turnout/portal/static/portal/icon.svg" />
  </head>
  <body>
    <iframe id="phone" title="Phone" src="./app.html" allow="camera; clipboard-write"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
