<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Hopword</title>
    <script type="module" src="./redirect.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
