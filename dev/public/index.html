<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a transport error, Firestore would load a test image from Google. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>Istikan</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        background: #0a1a30;
      }
      #root {
        display: flex;
      }
      /* On a phone a multi-line field grows with its text, and scroll bars take no room. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      :where(:focus-visible) {
        outline: 2px solid #1e9cf0;
        outline-offset: 2px;
      }
      button:focus-visible {
        border-radius: 14px;
      }
      /* A covered screen keeps its layout, as on a phone, or its list would lose its place. */
      #root [style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* The body becomes the phone: its transform keeps sheets and dialogs inside it too. */
      @media (min-width: 820px) {
        body {
          position: absolute;
          top: 50%;
          left: calc(50% - 377px);
          width: 390px;
          height: min(844px, 100vh - 24px);
          transform: translateY(-50%);
          box-shadow: 0 0 60px rgb(30 156 240 / 35%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
