<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 3px solid #00a556;
        outline-offset: -1px;
      }
      html input:not([type='date']):focus-visible,
      html textarea:focus-visible {
        outline: none;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8a8a8a transparent;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Windrose needs JavaScript. Switch it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>
