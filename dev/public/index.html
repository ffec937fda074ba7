<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stowline</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }

      /* On the web only, expo-checkbox adds a focusable input, a white fill and its own corners. */
      input[type='checkbox'] + div {
        border-radius: inherit;
        background-size: 75%;
        background-position: center;
      }
      [aria-hidden='true'] input[type='checkbox'] {
        display: none;
      }
      input[type='checkbox']:not(:checked) + div {
        background-color: transparent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
