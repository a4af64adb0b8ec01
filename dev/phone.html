<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yesterpace</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-ui"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
