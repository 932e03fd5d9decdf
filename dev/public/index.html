<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayrung</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A native multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* On a desktop the body is the phone. The transform confines dialogs to it. */
      @media (min-width: 1000px) {
        html {
          display: flex;
          align-items: center;
          background: #5a6468;
        }
        html > body {
          flex: none;
          width: 390px;
          max-height: 844px;
          margin-left: calc(50% - 402px);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
