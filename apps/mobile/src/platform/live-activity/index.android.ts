import { format } from 'date-fns/format';
import * as Notifications from 'expo-notifications';
import type { LiveActivity } from './types';

/** Names both the channel and the notification, which a later one of the same name replaces. */
const ID = 'open-workout';

export const liveActivity: LiveActivity = {
  async show({ title, detail, restEndsAt, href }) {
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Workout in progress',
      importance: Notifications.AndroidImportance.LOW,
      showBadge: false,
    });
    // expo-notifications cannot ask for Android's ticking clock, so the rest shows as its end.
    const body =
      restEndsAt === null ? detail : `${detail} · Rest until ${format(restEndsAt, 'HH:mm:ss')}`;
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: {
        title,
        body,
        sticky: true,
        autoDismiss: false,
        sound: false,
        data: { ongoing: true, notice: { id: ID, topic: 'rest', title, body, href } },
      },
      trigger: { channelId: ID },
    });
  },

  end: () => Notifications.dismissNotificationAsync(ID),
};
