<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Northstep</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen"><img src="./icon.svg" alt="" width="120" height="120" /></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
