<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8E3E6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#33202D" media="(prefers-color-scheme: dark)" />
    <title>Moonthread</title>
    <link rel="icon" href="/icon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbf6f5;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #151318;
        }
      }
      #root {
        display: flex;
      }
      /* React Native views do not shrink by default; icons are plain SVG elements and need the same. */
      svg {
        flex-shrink: 0;
      }
      textarea::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :focus-visible {
        outline: 2px solid #6b88d6;
        outline-offset: -2px;
      }
      /* A text field shows its ring on every tap, so the ring is quieter. */
      :is(input, textarea):focus-visible {
        outline: 1.5px solid #c44b6e;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Moonthread needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
