<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Hopword</title>
    <link
      rel="search"
      type="application/opensearchdescription+xml"
      title="Hopword"
      href="/opensearch.xml"
      vite-ignore
    />
    <script type="module" src="./index.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use Hopword.</noscript>
  </body>
</html>
