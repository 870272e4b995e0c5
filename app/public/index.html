<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #000;
        scrollbar-width: thin;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown while the app downloads. */
      .opening {
        margin: auto;
        color: #fcd3aa;
        font: 600 16px system-ui;
      }
      :focus-visible {
        outline: 2px solid #fcd3aa;
        outline-offset: -2px;
      }
      /* A field's box shows its focus. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Matchmaking Network needs JavaScript.</noscript>
    <div id="root"><p class="opening" role="status">Opening Matchmaking Network…</p></div>
  </body>
</html>
