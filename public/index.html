<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="Turn your photos into a beat-synced video with one subject held in place." />
    <title>Beatlock</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background-color: light-dark(#fff, #000);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible, [data-focus-ring]:has(:focus-visible)) {
        outline: 2px solid light-dark(#5145e0, #9aa4ff);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Beatlock needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
