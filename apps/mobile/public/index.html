<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- With "resizes-content", a phone's keyboard lifts the main button instead of covering it. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0958d9" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: gray;
      }
      body {
        /* A phone's width on a desktop. The containment keeps sheets inside it too. */
        max-width: 480px;
        margin: 0 auto;
        contain: layout;
        background: Canvas;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        font-family: system-ui, sans-serif;
        /* Only a first visit on a weak signal lasts long enough to show it. */
        animation: appear 0.3s 1.5s backwards;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fleet Tyres needs JavaScript.</noscript>
    <div id="root"><p id="loading" role="status">Loading Fleet Tyres…</p></div>
  </body>
</html>
