<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" content="#eee8d5" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#002b36" media="(prefers-color-scheme: dark)" />
        <title>Field Control</title>
        <link rel="icon" href="../public/images/icon.svg" />
        <link rel="stylesheet" href="./styles/base.css" />
        <link rel="stylesheet" href="./styles/game.css" />
    </head>
    <body>
        <div id="app"></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
