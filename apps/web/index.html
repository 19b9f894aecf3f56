<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Your Tuckleaf library, in a browser." />
    <title>Tuckleaf</title>
    <link rel="icon" href="../../packages/theme/assets/icon-48.png" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <noscript>Tuckleaf needs JavaScript to show your library.</noscript>
    <div id="root"></div>
  </body>
</html>
