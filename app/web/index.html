<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="only light" />
    <link rel="icon" href="../icon.svg" />
    <title>Formula 1 Calendar</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #e9e9ec;
      }
      #root {
        display: flex;
        margin: 0 auto;
        background: #fff;
      }
      /* Any window but a turned phone shows the app at a phone's width. */
      @media (min-height: 501px) {
        #root {
          max-width: 430px;
        }
      }
      /* The navigators hide a covered screen, which would collapse its list and lose the fan's place in it. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
