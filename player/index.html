<!doctype html>
<html lang="en" data-settings="{{settings}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Windrose live</title>
    <link rel="icon" href="{{icon}}" />
    <link rel="stylesheet" href="assets/{{styles}}" />
    <script defer src="assets/{{script}}"></script>
  </head>
  <body>
    <div id="page"></div>
    <noscript>Turn on JavaScript to follow this event.</noscript>
  </body>
</html>
