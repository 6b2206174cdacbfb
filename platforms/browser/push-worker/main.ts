// The generated service worker loads this file with `importScripts`, so it may import types only.
import type { NotificationMessage } from '../../../src/domain/notifications/message';

declare const self: ServiceWorkerGlobalScope;

const SHOWN_REMINDERS_NAME = 'hivelog-shown-reminders';
const NOTIFICATIONS_LOCK_NAME = 'hivelog-notifications';
const MAX_REMEMBERED_REMINDERS = 500;

/** Chromium deletes a notification's data, which a tap needs, when `getNotifications` runs while it is being shown. */
function runExclusively(work: () => Promise<unknown>): Promise<unknown> {
  return self.navigator.locks.request(NOTIFICATIONS_LOCK_NAME, work);
}

function showNotification({ title, body, path, collapseKey, isUrgent }: NotificationMessage): Promise<void> {
  // `renotify` lets an alert play a sound when it replaces its own quiet notification.
  const options = {
    body,
    tag: collapseKey,
    data: { path },
    icon: '/icon-192.png',
    silent: !isUrgent,
    renotify: isUrgent,
  };
  return self.registration.showNotification(title, options);
}

/** A reminder may come from both the page's timer and the server. Resolves to false when it was shown before. */
async function showReminderOnce(message: NotificationMessage): Promise<boolean> {
  const cache = await self.caches.open(SHOWN_REMINDERS_NAME);
  if (await cache.match(message.collapseKey)) return false;
  await showNotification(message);
  await cache.put(message.collapseKey, new Response());
  for (const request of (await cache.keys()).slice(0, -MAX_REMEMBERED_REMINDERS)) await cache.delete(request);
  return true;
}

/** Browsers revoke a subscription whose pushes show nothing, so a duplicate is shown without sound. */
async function acknowledgeDuplicatePush(message: NotificationMessage): Promise<void> {
  const listNotifications = () => self.registration.getNotifications({ tag: message.collapseKey });
  const wasDismissed = (await listNotifications()).length === 0;
  await showNotification({ ...message, isUrgent: false });
  if (wasDismissed) for (const notification of await listNotifications()) notification.close();
}

async function handlePush(message: NotificationMessage): Promise<void> {
  if (message.category !== 'reminder') return showNotification(message);
  if (!(await showReminderOnce(message))) await acknowledgeDuplicatePush(message);
}

async function openPath(path: string): Promise<void> {
  // A page that runs the app holds the database's lock. The origin's other pages ignore the message.
  const { held = [] } = await self.navigator.locks.query();
  const isAppOpen = held.some(({ name }) => name !== NOTIFICATIONS_LOCK_NAME);
  const windows = isAppOpen ? await self.clients.matchAll({ type: 'window', includeUncontrolled: true }) : [];
  for (const client of windows) client.postMessage({ type: 'notificationTap', path });
  const [lastFocusedWindow] = windows;
  await (lastFocusedWindow ? lastFocusedWindow.focus() : self.clients.openWindow(path));
}

self.addEventListener('push', (event) => {
  const message = event.data?.json();
  if (message) event.waitUntil(runExclusively(() => handlePush(message)));
});

self.addEventListener('message', (event) => {
  if (event.data?.type === 'showReminder') event.waitUntil(runExclusively(() => showReminderOnce(event.data.message)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPath(event.notification.data.path));
});
