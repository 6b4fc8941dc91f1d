<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sitehand preview</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./stage/stage.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./stage/main.tsx"></script>
  </body>
</html>
