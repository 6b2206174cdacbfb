import { showLiveList } from './live-list.js';

showLiveList('pushes', '/dev/pushes', ({ title, body, urgent, path }) => [
  title,
  `${body} · ${urgent ? 'urgent' : 'quiet'} · opens ${path}`,
]);
