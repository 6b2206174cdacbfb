<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#FBF7EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16120B" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Hivelog</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
