<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1a1a2e" />
    <title>Barrier Access</title>
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>This console needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="assertive"></div>
  </body>
</html>
