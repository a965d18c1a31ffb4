<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farestub preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="desk"></main>
    <script type="module" src="./desk.tsx"></script>
  </body>
</html>
