import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifications } from '../deviceNotifications';
import { devicePushGateway } from '../devicePushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = jest.mocked(Notifications);
const center = createDeviceNotifications();
const target = { vehicleId: 'van', tab: 'deadlines' } as const;

beforeEach(() => void jest.useFakeTimers().resetAllMocks());

test('Android has its channel before the user is asked', async () => {
  system.requestPermissionsAsync.mockImplementation(async () => {
    expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    return { granted: false, canAskAgain: false } as never;
  });
  expect(await center.requestPermission()).toBe('denied');
});

test('a notification is scheduled with a dated trigger, and reads back the same', async () => {
  const notification = {
    id: 'deadline/1',
    at: 1_900_000_000_000,
    title: 'Van',
    body: 'Due',
    target,
  };
  await center.schedule(notification);
  const [[request]] = system.scheduleNotificationAsync.mock.calls;
  expect(request.trigger).toMatchObject({ type: 'date', date: notification.at });

  system.getAllScheduledNotificationsAsync.mockResolvedValue([request as never]);
  expect(await center.scheduled()).toEqual([notification]);
});

test('the tap that started the app is reported, and then cleared', () => {
  system.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { target } } } },
  } as never);
  const listener = jest.fn();
  center.onTap(listener);
  expect(listener.mock.calls).toEqual([[target]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['a token', true, async () => ({ data: 'abc' }), 'abc'],
  ['no permission', false, async () => ({ data: 'abc' }), null],
  ['a call that rejects', true, () => Promise.reject(new Error('No Firebase')), null],
  ['a call that hangs', true, () => new Promise(() => undefined), null],
])('register with %s', async (_, granted, getToken, token) => {
  system.getPermissionsAsync.mockResolvedValue({ granted } as never);
  system.getDevicePushTokenAsync.mockImplementation(getToken as never);
  const [registered] = await Promise.all([
    devicePushGateway.register(),
    jest.advanceTimersByTimeAsync(5000),
  ]);
  expect(registered).toBe(token);
});

test('send shows the notification on this phone, without a token too', async () => {
  await devicePushGateway.send(null, 'Van', 'Deep discharge', target);
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Van', body: 'Deep discharge', data: { target } } }],
  ]);
});
