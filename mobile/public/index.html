<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#181818" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #181818;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。 This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
