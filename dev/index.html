<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wagelight</title>
    <link rel="icon" href="/preview/icon.svg" />
    <link rel="stylesheet" href="/preview/page.css" />
    <script>
      // React Native has this global, and its libraries read it.
      globalThis.process = { env: {} };
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
