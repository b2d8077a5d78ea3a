<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>NoiseDocket preview</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./base.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
