<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Spotup</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0a;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }

      /* A phone draws neither scroll bars that take up width nor focus rings on inputs. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      .phone {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 600px) {
        body {
          background: #2b2b2e;
        }
        .phone {
          width: 390px;
          height: min(844px, 100% - 24px);
          margin: auto;
          border-radius: 24px;
          box-shadow:
            0 0 0 6px #000,
            0 24px 64px #0009;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
