const READING_INTERVAL_MS = 3000;

const statusElement = document.getElementById('scale-status');

async function showScale(method) {
  const { serial, pairingCode } = await (await fetch('/dev/scale', { method })).json();
  document.getElementById('scale-serial').textContent = serial;
  document.getElementById('scale-code').textContent = pairingCode;
  await sendReadings(false);
}

async function sendReadings(hasSwarmed) {
  const response = await fetch(`/dev/scale/readings?hasSwarmed=${hasSwarmed}`, { method: 'POST' });
  const { weightKg } = await response.json();
  document.getElementById('scale-swarm').disabled = weightKg === null;
  statusElement.textContent =
    weightKg === null
      ? 'Not paired. In the app, open a hive, then Add, then Pair a scale.'
      : `${hasSwarmed ? 'A swarm has left. ' : ''}Sent ${weightKg.toFixed(2)} kg at ${new Date().toLocaleTimeString()}.`;
}

document.getElementById('scale-swarm').addEventListener('click', () => sendReadings(true));
document.getElementById('scale-replace').addEventListener('click', () => showScale('POST'));
window.addEventListener('focus', () => sendReadings(false));
setInterval(() => sendReadings(false), READING_INTERVAL_MS);
await showScale('GET');
