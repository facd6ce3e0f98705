import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { addDays } from 'date-fns/addDays';
import type { PushMessage, PushService, Reminder } from '../types';

const CHANNEL = { id: 'reminders', name: 'Reminders' };

/** Notifee rejects a past timestamp. Returns null if no delivery remains. */
function getNextDeliveryTime({ timestamp, repeatsDaily }: Reminder) {
  let deliveryTime = timestamp;
  while (repeatsDaily && deliveryTime <= Date.now()) {
    deliveryTime = addDays(deliveryTime, 1).getTime();
  }
  return deliveryTime > Date.now() ? deliveryTime : null;
}

async function scheduleReminder(reminder: Reminder) {
  const { id, title, body, repeatsDaily } = reminder;
  const channelId = await notifee.createChannel(CHANNEL);
  const timestamp = getNextDeliveryTime(reminder);
  if (timestamp === null) {
    await notifee.cancelTriggerNotification(id);
    return;
  }
  // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : undefined,
    },
  );
}

export function createPushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  function publishNotification({ detail }: Event) {
    const { id = '', title = '', body = '' } = detail.notification ?? {};
    listeners.forEach(listener => listener({ id, title, body }));
  }

  notifee.onForegroundEvent(event => {
    if (event.type === EventType.DELIVERED || event.type === EventType.PRESS) {
      publishNotification(event);
    }
  });
  notifee.onBackgroundEvent(async event => {
    if (event.type === EventType.PRESS) {
      publishNotification(event);
    }
  });

  return {
    // Reminders are local and no push vendor is used, so a token has no recipient.
    async register() {},
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    schedule: scheduleReminder,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
