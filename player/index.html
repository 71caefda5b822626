<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Field Control</title>
        <link rel="icon" href="../public/images/icon.svg" />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <main></main>
        <script type="module" src="./main.js"></script>
    </body>
</html>
