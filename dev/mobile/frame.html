<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hopword preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #777;
      }
      iframe {
        width: min(375px, 100vw);
        height: min(812px, 96vh);
        border: 0;
        border-radius: 20px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="The phone app"></iframe>
  </body>
</html>
