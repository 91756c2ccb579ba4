import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from '.';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notice = { id: 'n', topic: 'lapses', title: 'Title', body: 'Body', href: '/weigh-in' };

beforeEach(() => jest.clearAllMocks());

test('registering asks once, with a channel for each topic on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expect(await notifier.register()).toBe(true);
  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['decisions', 'lapses', 'rest'] : [],
  );

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect(await notifier.register()).toBe(false);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a date that is all but here becomes an immediate notice', async () => {
  const later = new Date(Date.now() + 60_000);
  await notifier.schedule(notice, later);
  await notifier.schedule(notice, new Date(Date.now() + 500));
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([call]) => call.trigger)).toEqual([
    { type: 'date', date: later, channelId: 'lapses' },
    { channelId: 'lapses' },
  ]);
});

test('the tap that launched the app reaches the first listener and is then forgotten', async () => {
  await notifier.schedule(notice);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  const listener = jest.fn();
  notifier.onMessage(listener)();
  expect(listener.mock.calls).toEqual([[{ notice, opened: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
