<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Udaya preview</title>
    <link rel="icon" href="./preview/favicon.svg" />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
