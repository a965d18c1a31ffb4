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
      /*
       * On a phone, a covered screen keeps its layout. The web navigators set
       * display: none, under which FlashList measures 0 px rows and renders them all.
       */
      #app [style*='display: none']:has(> [aria-hidden='true']) {
        display: flex !important;
        visibility: hidden;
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
