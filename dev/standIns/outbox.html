<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Showcart outbox</title>
    <style>
      body {
        max-width: 560px;
        margin: 0 auto;
        padding: 16px;
        background: #f6f6f8;
        color: #12101c;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      article {
        margin-top: 12px;
        padding: 16px;
        border-radius: 20px;
        background: #fff;
        overflow-wrap: anywhere;
      }
      h2 {
        margin: 0;
        font-size: 16px;
      }
      p {
        margin: 0;
        color: #5f5f6b;
      }
      code {
        color: #5403f5;
        font-size: 32px;
        font-weight: 700;
        letter-spacing: 4px;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <h1>Outbox</h1>
    <p>Mail and text messages from the local server appear here as they are sent, newest first.</p>
    <main aria-live="polite"></main>
    <template>
      <article>
        <h2></h2>
        <p class="details"></p>
        <code></code>
        <p class="text"></p>
      </article>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      let latestReceivedAt;

      function buildMessageCard({ channel, to, text, code, receivedAt }) {
        const card = document.querySelector('template').content.cloneNode(true);
        const time = new Date(receivedAt).toLocaleTimeString();
        card.querySelector('h2').textContent = to;
        card.querySelector('.details').textContent = `${channel} · ${time}`;
        card.querySelector('code').textContent = code;
        card.querySelector('.text').textContent = text;
        return card;
      }

      async function refreshMessages() {
        const response = await fetch('/outbox/messages');
        const messages = await response.json();
        // Rendering an unchanged list would clear the text selection.
        if (messages[0]?.receivedAt === latestReceivedAt) return;
        latestReceivedAt = messages[0]?.receivedAt;
        document.querySelector('main').replaceChildren(...messages.map(buildMessageCard));
      }

      setInterval(refreshMessages, POLL_INTERVAL_MS);
      refreshMessages();
    </script>
  </body>
</html>
