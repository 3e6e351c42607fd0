<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8f5ec, #1a1916);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#2f7a4b, #8db69c);
        outline-offset: 1px;
      }
      /* On the notebook's cover, green would not show. */
      [data-cover] button:focus-visible {
        outline-color: white;
      }
      /* Rows and tiles clip what they overlap, so the ring is drawn inside. */
      [role='checkbox']:focus-visible,
      [data-row] button:focus-visible {
        outline-offset: -3px;
      }
      /* The list places its own rows, and the browser must not scroll to follow one. */
      [data-row] {
        overflow-anchor: none;
      }
    </style>
  </head>
  <body>
    <noscript>Room Based Chore needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
