<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        padding: 24px;
        font: 15px sans-serif;
        color: #64748b;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="loading">Loading. The first build takes a minute.</p></div>
  </body>
</html>
