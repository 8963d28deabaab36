<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Patient and reviewer · Loupe</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/counterpart/styles.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/counterpart/main.js"></script>
  </body>
</html>
