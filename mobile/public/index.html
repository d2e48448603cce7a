<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0D3150" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>Junkyard Parts Search</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Without this, a drag on the slider also swipes back a page. */
      html,
      body {
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Junkyard Parts Search needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
