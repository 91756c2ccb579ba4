import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTICE_TOPICS, type Notice, type Notifier } from './types';

export type { Notice, NoticeMessage, Notifier } from './types';

/** iOS rounds a date down to the second and throws unless it is still ahead. */
const SOONEST_TRIGGER_MS = 1500;

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: false,
    // Android's ongoing workout notification stays in the shade while the app is in front.
    shouldShowList: request.content.data?.ongoing === true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels(): Promise<void> {
  for (const [topic, name] of Object.entries(NOTICE_TOPICS)) {
    await Notifications.setNotificationChannelAsync(topic, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function noticeIn({ request }: Notifications.Notification): Notice | undefined {
  return request.content.data?.notice as Notice | undefined;
}

export const notifier: Notifier = {
  async register() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') await createAndroidChannels();
    const current = await Notifications.getPermissionsAsync();
    if (current.granted || !current.canAskAgain) return current.granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  onMessage(listener) {
    const deliver = (notification: Notifications.Notification, opened: boolean) => {
      const notice = noticeIn(notification);
      if (notice) listener({ notice, opened });
    };
    const open = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      deliver(response.notification, true);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((arrived) => deliver(arrived, false)),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    const tapThatLaunchedTheApp = Notifications.getLastNotificationResponse();
    if (tapThatLaunchedTheApp) open(tapThatLaunchedTheApp);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async schedule(notice, at) {
    const channelId = notice.topic;
    const isAhead = at && at.getTime() - Date.now() >= SOONEST_TRIGGER_MS;
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: { title: notice.title, body: notice.body, sound: true, data: { notice } },
      trigger: isAhead
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
        : { channelId },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
