import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { getScreen, goOffline, openApp, pressButton, triggerSync } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

const ALERT = { category: 'alert', title: 'Swarm', body: 'H1', isUrgent: true, collapseKey: 'alert-1', path: '/' };

async function createReminder(user, remindAt) {
  const { hiveId } = await user.createApiary();
  const id = await user.saveRecord('tasks', { title: 'Feed', hiveId, dueAt: remindAt + 7 * DAY_MS, remindAt });
  return {
    ...ALERT,
    category: 'reminder',
    title: 'Feed',
    collapseKey: `reminder-${id}-${remindAt}`,
    path: `/tasks/${id}`,
  };
}

async function getWorker(page) {
  await waitForServiceWorker(page);
  return page.context().serviceWorkers()[0] ?? page.context().waitForEvent('serviceworker');
}

/** Takes the worker's lock, because listing during `showNotification` makes Chromium delete that notification. */
const listNotifications = (worker) =>
  worker.evaluate(() =>
    navigator.locks.request('hivelog-notifications', async () =>
      (await self.registration.getNotifications()).map(({ title, body, silent }) => ({ title, body, silent })),
    ),
  );

/** Dispatches the event that a push service would cause, and waits for its handler. */
const deliverPush = (worker, message) =>
  worker.evaluate(
    (data) =>
      new Promise((waitUntil) => self.dispatchEvent(Object.assign(new PushEvent('push', { data }), { waitUntil }))),
    JSON.stringify(message),
  );

/** Resolves to the paths that the worker opened in a new window. Chromium allows that, and `focus`, on a real click only. */
const clickNotification = (worker) =>
  worker.evaluate(async () => {
    const openedPaths = [];
    self.clients.openWindow = async (path) => openedPaths.push(path);
    WindowClient.prototype.focus = async () => undefined;
    const [notification] = await self.registration.getNotifications();
    await new Promise((waitUntil) =>
      self.dispatchEvent(Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil })),
    );
    return openedPaths;
  });

/** Playwright can grant the permission, but can neither deny it nor answer its dialog. */
const stubPermission = (page, initialState, dialogAnswer?) =>
  page.addInitScript(
    ([state, answer]) => {
      Object.defineProperty(Notification, 'permission', { value: state, writable: true });
      Notification.requestPermission = async () => Object.assign(Notification, { permission: answer }).permission;
    },
    [initialState, dialogAnswer],
  );

test.describe('with the permission', () => {
  test.use({ permissions: ['notifications'] });

  test('a reminder is shown offline, and its later push does not bring it back', async ({ page, user }) => {
    const reminder = await createReminder(user, Date.now() + HOUR_MS);
    await page.clock.install();
    await openApp(page, user);
    // The schedule is refilled before each pull.
    await Promise.all([page.waitForResponse('**/sync/pull'), triggerSync(page)]);
    const worker = await getWorker(page);
    await goOffline(page);
    expect(await listNotifications(worker)).toEqual([]);

    await page.clock.fastForward(HOUR_MS);
    await expect
      .poll(() => listNotifications(worker))
      .toEqual([{ title: 'Feed', body: 'Reminder · H1 · Orchard', silent: false }]);

    await clickNotification(worker);
    await expect(getScreen(page).getByRole('heading', { name: 'Feed' })).toBeVisible();
    await expect.poll(() => listNotifications(worker)).toEqual([]);
    await deliverPush(worker, reminder);
    await expect.poll(() => listNotifications(worker)).toEqual([]);
  });

  test('an urgent push replaces the quiet one that has the same key', async ({ page, user }) => {
    await openApp(page, user);
    const worker = await getWorker(page);
    await deliverPush(worker, { ...ALERT, isUrgent: false });
    await expect.poll(() => listNotifications(worker)).toMatchObject([{ silent: true }]);
    await deliverPush(worker, ALERT);
    await expect.poll(() => listNotifications(worker)).toMatchObject([{ silent: false }]);
  });

  test('alerts that arrive with duplicates of a reminder all stay', async ({ page, user }) => {
    const reminder = await createReminder(user, Date.now() + HOUR_MS);
    await openApp(page, user);
    const worker = await getWorker(page);
    const alerts = Array.from({ length: 10 }, (_, index) => ({ ...ALERT, collapseKey: `alert-${index}` }));
    await Promise.all(alerts.flatMap((alert) => [deliverPush(worker, reminder), deliverPush(worker, alert)]));
    expect(await listNotifications(worker)).toHaveLength(alerts.length + 1);
  });

  test('a tap while the app is closed opens it at the task', async ({ page, user }) => {
    const reminder = await createReminder(user, Date.now() + HOUR_MS);
    await openApp(page, user);
    const worker = await getWorker(page);
    await page.goto('/dev');
    await deliverPush(worker, reminder);
    await expect.poll(() => listNotifications(worker)).toHaveLength(1);
    const [openedPath] = await clickNotification(worker);
    await page.goto(openedPath);
    await expect(getScreen(page).getByRole('heading', { name: 'Feed' })).toBeVisible();
  });

  test('signing out dismisses the notifications', async ({ page, user }) => {
    await openApp(page, user, '/settings');
    const worker = await getWorker(page);
    await deliverPush(worker, ALERT);
    await expect.poll(() => listNotifications(worker)).toHaveLength(1);
    await pressButton(page, 'Sign out');
    await expect.poll(() => listNotifications(worker)).toEqual([]);
  });
});

test('the first reminder asks for the permission, and Tasks explains a refusal', async ({ page, user }) => {
  await stubPermission(page, 'default', 'denied');
  await openApp(page, user, '/tasks');
  await expect(getScreen(page).getByText('Nothing planned')).toBeVisible();
  await expect(getScreen(page).getByText(/^Notifications are/)).toBeHidden();

  await pressButton(page, 'Add a task');
  await page.getByRole('checkbox', { name: /remind/i }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Feed');
  await pressButton(page, 'Save');
  await expect(getScreen(page).getByText(/^Notifications are blocked/)).toBeVisible();
});

test('Settings offers to turn notifications on until they are', async ({ page, user }) => {
  await stubPermission(page, 'default', 'granted');
  await openApp(page, user, '/settings');
  await pressButton(page, 'Turn on notifications');
  await expect(getScreen(page).getByText(/^Notifications are/)).toBeHidden();
});

test('without the permission, Home shows a due reminder until it is dismissed', async ({ page, user }) => {
  await createReminder(user, Date.now() + HOUR_MS);
  await stubPermission(page, 'denied');
  await page.clock.install();
  await openApp(page, user);
  const heading = getScreen(page).getByRole('heading', { name: 'Reminders' });
  await expect(getScreen(page).getByText('Orchard')).toBeVisible();
  await expect(heading).toBeHidden();

  await page.clock.fastForward(HOUR_MS + MINUTE_MS);
  await expect(heading).toBeVisible();
  await pressButton(page, 'Dismiss reminder: Feed');
  await expect(heading).toBeHidden();
});
