<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <style>
      /* Until the app has loaded, the page shows the theme's `page` color. */
      html {
        height: 100%;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background-color: #fafafa;
      }
      html.dark body {
        background-color: #0b0d12;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty {
        background: url('/app/icons/icon-192.png') center / 80px no-repeat;
      }
      /* As on a phone, a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      input {
        text-overflow: ellipsis;
      }
    </style>
    <script src="/app/initial-theme.js"></script>
  </head>
  <body>
    <noscript>Lintel needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
