<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file: 'unsafe-inline'"
    />
    <title>Map</title>
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <div id="map" aria-busy="true"></div>
    <script src="main.js"></script>
  </body>
</html>
