import { showLiveList } from './live-list.js';

showLiveList('mails', '/dev/mail', ({ to, subject, text }) => [text.split('\n')[0], `${to} · ${subject}`]);
