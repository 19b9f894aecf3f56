<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'SCRIPT_HASH'; style-src 'unsafe-inline'; img-src data:; font-src file:; form-action 'none'; base-uri 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Story text</title>
    <!-- STYLE -->
  </head>
  <body>
    <div class="screen">
      <main class="sheet">
        <div class="text-area"><div class="flow"></div></div>
      </main>
    </div>
    <!-- SCRIPT -->
  </body>
</html>
