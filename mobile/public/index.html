<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/icon-48.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      @font-face {
        font-family: 'App Noto Sans SC';
        font-weight: 400;
        font-display: swap;
        src: url('/app/fonts/latin-400.woff2') format('woff2');
        unicode-range: U+0-2FFF;
      }
      @font-face {
        font-family: 'App Noto Sans SC';
        font-weight: 700;
        font-display: swap;
        src: url('/app/fonts/latin-700.woff2') format('woff2');
        unicode-range: U+0-2FFF;
      }
      @font-face {
        font-family: 'App Noto Sans SC';
        font-weight: 400;
        font-display: swap;
        src: url('/app/fonts/chinese-400.woff2') format('woff2');
        unicode-range: U+3000-FFFF;
      }
      @font-face {
        font-family: 'App Noto Sans SC';
        font-weight: 700;
        font-display: swap;
        src: url('/app/fonts/chinese-700.woff2') format('woff2');
        unicode-range: U+3000-FFFF;
      }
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
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Room for a field's label and its error when the page scrolls to it. */
      input,
      textarea {
        scroll-margin-block: 32px;
      }
      /* The calendar hides its list of years with this class, opacity 0, which leaves them as tab stops. */
      #calendar [class*='orgf3d'] {
        visibility: hidden;
      }
      /* Inside the control, where no scrolling row or rounded card can clip it; two tones, for any ground. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. 本应用需要启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
