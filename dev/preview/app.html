<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>NoiseDocket</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./base.css" />
  </head>
  <body>
    <div id="root"><p class="launch-screen">Starting NoiseDocket…</p></div>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
