<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Atrium</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #17191d);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#2650cf, #92adff);
        outline-offset: -2px;
      }
      /* A heading has no padding for the ring. */
      h1:focus-visible {
        width: fit-content;
        border-radius: 4px;
        outline-offset: 2px;
      }
      /* Separates the ring from a button of the same colour. */
      :where(button:focus-visible) {
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #17191d);
      }
    </style>
  </head>
  <body>
    <noscript>Atrium needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
