import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notificationService } from '../../platforms/phone/notifications';
import { HOUR_MS } from '../../src/domain/time';
import { ApiUser } from '../support/api-user';
import { createSignedInPhone, launchApp, pressButton, SERVER_URL } from './support/test-phone';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createResponse = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the status "denied" before the first dialog still allows a prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  expect(await notificationService.getPermission()).toBe('prompt');
});

test('only Android gets channels, and the quiet one has no sound', async () => {
  await notificationService.setChannelNames({ urgent: 'Urgent', quiet: 'Quiet' });
  const androidChannels = [
    ['urgent', { name: 'Urgent', importance: 6, enableVibrate: true }],
    ['quiet', { name: 'Quiet', importance: 4, sound: null }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: androidChannels, ios: [] }),
  );
});

describe('in the app', () => {
  let device;
  let taskId;
  let remindAt;

  beforeEach(async () => {
    const user = await ApiUser.signIn(SERVER_URL);
    remindAt = Date.now() + 48 * HOUR_MS;
    taskId = await user.saveRecord('tasks', { title: 'Feed', dueAt: remindAt, remindAt });
    device = { ...(await createSignedInPhone(user)), notifications: notificationService };
  });

  test('a pulled reminder is scheduled with the system', async () => {
    launchApp(device);
    await waitFor(() =>
      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: `reminder-${taskId}-${remindAt}`,
        content: { title: 'Feed', body: 'Reminder', data: { path: `/tasks/${taskId}` }, sound: true },
        trigger: { type: 'date', date: remindAt, channelId: 'urgent' },
      }),
    );
  });

  test('the tap that launched the app opens its task', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(`/tasks/${taskId}`));
    launchApp(device);
    expect(await screen.findByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  test('a tap while another screen is open returns to Home', async () => {
    launchApp(device, `tasks/${taskId}`);
    await screen.findByRole('heading', { name: 'Feed' });
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse(createResponse('/'));
    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('the banner of Tasks opens the settings of the system', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    launchApp(device, 'tasks');
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
