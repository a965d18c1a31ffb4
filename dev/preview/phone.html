<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farestub</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #app {
        display: flex;
      }
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
