import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { mirrorOnLockScreen } from './lock-screen';

// Stands in for the Swift half as its source reads: an id that is gone, or activities off, throws.
const mockActivities = { enabled: true, started: 0, shown: new Map() };
jest.mock('expo-live-activity/build/ExpoLiveActivityModule', () => {
  const find = (id) => {
    if (!mockActivities.shown.has(id)) throw new Error('ActivityNotFoundException');
    return mockActivities.shown.get(id);
  };
  return {
    startActivity(state, config) {
      if (!mockActivities.enabled) throw new Error('LiveActivitiesNotEnabledException');
      const id = `activity-${++mockActivities.started}`;
      mockActivities.shown.set(id, { state, config });
      return id;
    },
    updateActivity: (id, state) => void (find(id).state = state),
    stopActivity: (id) => void (find(id) && mockActivities.shown.delete(id)),
  };
});

const mockNotifications = new Map();
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async (request) => mockNotifications.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockNotifications.delete(id),
  dismissNotificationAsync: async (id) => mockNotifications.delete(id),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

function snapshot({ done = 0, restEndsAt = null } = {}) {
  const sets = [1, 2].map((number) => ({
    id: `set-${number}`,
    exerciseName: 'Squat',
    number,
    outOf: 2,
    weightKg: 100,
    reps: 5,
    completedAt: number <= done ? number : null,
  }));
  return { name: 'Heavy', unit: 'kg', sets, rest: restEndsAt && { endsAt: restEndsAt } };
}

/** One launch of the app. Gives the way to report a snapshot. */
function launch() {
  let listener;
  mirrorOnLockScreen({ watchSnapshot: (follow) => ((listener = follow), () => {}) });
  return (next) => (listener(next), settle());
}

function cards() {
  if (Platform.OS === 'ios') {
    return [...mockActivities.shown.values()].map(({ state }) => [state.title, state.subtitle]);
  }
  return [...mockNotifications.values()]
    .filter(({ content }) => content.sticky)
    .map(({ content }) => [content.title, content.body]);
}

beforeEach(async () => {
  mockActivities.enabled = true;
  mockActivities.shown.clear();
  mockNotifications.clear();
  await AsyncStorage.clear();
});

test('the card follows the workout through a restart, and ends with it', async () => {
  await launch()(snapshot());
  expect(cards()).toEqual([['Squat', 'Set 1 of 2 · 100 kg × 5']]);

  const report = launch();
  await report(snapshot({ done: 1 }));
  expect(cards()).toEqual([['Squat', 'Set 2 of 2 · 100 kg × 5']]);
  await report(snapshot({ done: 2 }));
  expect(cards()).toEqual([['Heavy', 'All 2 sets done']]);

  await launch()(null);
  expect(cards()).toEqual([]);
});

test('the end of rest is announced at its deadline, which moves and can be skipped', async () => {
  const report = launch();
  const restEndsAt = Date.now() + 120_000;
  await report(snapshot({ done: 1, restEndsAt: restEndsAt - 15_000 }));
  await report(snapshot({ done: 1, restEndsAt }));
  expect(mockNotifications.get('rest-over').trigger.date).toEqual(new Date(restEndsAt));

  await report(snapshot({ done: 1 }));
  expect(mockNotifications.has('rest-over')).toBe(false);
});

if (Platform.OS === 'ios') {
  test('the activity counts the rest down, and comes back after being turned off or dismissed', async () => {
    const report = launch();
    mockActivities.enabled = false;
    await report(snapshot());
    expect(cards()).toEqual([]);

    mockActivities.enabled = true;
    await report(snapshot({ done: 1 }));
    mockActivities.shown.clear();
    const restEndsAt = Date.now() + 60_000;
    await report(snapshot({ done: 1, restEndsAt }));

    expect([...mockActivities.shown.values()]).toMatchObject([
      { state: { progressBar: { date: restEndsAt } }, config: { deepLinkUrl: 'workout/active' } },
    ]);
  });
} else {
  test('the notification names the end of rest, and is listed while the app is in front', async () => {
    await launch()(snapshot({ done: 1, restEndsAt: Date.now() + 60_000 }));
    expect(cards()[0][1]).toMatch(/Rest until \d\d:\d\d:\d\d$/);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
    const listed = async (id) =>
      (await handleNotification({ request: mockNotifications.get(id) })).shouldShowList;
    expect([await listed('open-workout'), await listed('rest-over')]).toEqual([true, false]);
  });
}
