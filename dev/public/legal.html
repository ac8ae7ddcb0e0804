<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Showcart demo shop: terms and privacy</title>
  </head>
  <body style="max-width: 560px; margin: auto; padding: 16px; font: 16px/1.5 system-ui">
    <h1 id="terms">Terms of service</h1>
    <p>
      This is the demo shop. No card is charged and nothing is shipped. A release links to the page
      that <code>EXPO_PUBLIC_TERMS_URL</code> names.
    </p>
    <h1 id="privacy">Privacy policy</h1>
    <p>
      The demo shop's data stays on this computer and is discarded when the shop stops. A release
      links to the page that <code>EXPO_PUBLIC_PRIVACY_URL</code> names.
    </p>
  </body>
</html>
