<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kinworth</title>
    <link rel="icon" href="/preview/logo.svg" />
    <link rel="stylesheet" href="/preview/fonts.css" />
    <link rel="stylesheet" href="/preview/page.css" />
    <link rel="stylesheet" href="/preview/panel.css" />
    <script type="module" src="/preview/loadPage.js"></script>
  </head>
  <body>
    <template id="frame-layout">
      <main class="frame-layout">
        <iframe class="phone" title="Kinworth"></iframe>
        <aside id="panel" class="panel" aria-label="Preview controls"></aside>
      </main>
    </template>
    <template id="app-layout">
      <div id="root">
        <div class="page-notice" role="status">
          <img src="/preview/logo.svg" alt="" />
          <p id="load-status">Loading the preview…</p>
        </div>
      </div>
    </template>
  </body>
</html>
