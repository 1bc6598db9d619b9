<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#2563EB" />
    <title>Medical Equipment Maintenance</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f1f7ff;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
          color-scheme: dark;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Este aplicativo precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
