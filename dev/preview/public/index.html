<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dekat</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        background: #dfe4e2;
        height: 100%;
      }
      /* The transform makes the body the containing block of dialogs, which are position: fixed. */
      body {
        height: 100%;
        margin: 0 auto;
        max-width: 430px;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The remaining rules give browser controls the behaviour of a phone's. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures each row as 0
         and loads every page. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
