<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/dev/page/page.css" />
    <title>Hivelog development</title>
  </head>
  <body>
    <main>
      <h1>Hivelog development</h1>
      <p>
        <a href="/" target="_blank" rel="noopener">Open the app</a> and sign in with any email, or with
        <strong>demo@example.org</strong> for sample seasons. The code appears below.
      </p>
      <h2>Mailbox</h2>
      <ul id="mails" data-empty="No mail yet."></ul>
      <h2>Push inbox</h2>
      <ul id="pushes" data-empty="No push yet. Reminders, invitations and scale alerts arrive here."></ul>
      <h2>Simulated scale</h2>
      <p>Serial number <strong id="scale-serial"></strong>, pairing code <strong id="scale-code"></strong></p>
      <p id="scale-status"></p>
      <p>
        <button type="button" id="scale-swarm" disabled>Swarm now</button>
        <button type="button" id="scale-replace">New scale</button>
      </p>
      <p>It sends readings while this page is open. A hive gets one swarm alert in 6 hours: for another, use another hive.</p>
    </main>
    <script type="module" src="/dev/page/simulated-scale.js"></script>
    <script type="module" src="/dev/page/mailbox.js"></script>
    <script type="module" src="/dev/page/push-inbox.js"></script>
  </body>
</html>
