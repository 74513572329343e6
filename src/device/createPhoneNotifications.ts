import notifee, {
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { i18n } from '../i18n';
import { colors } from '../theme';
import type { LocalNotification, NotificationAdapter } from './Device';

/** Also creates the Android channel, which is idempotent and does nothing on iOS. */
async function prepareNotification({ id, title, body }: LocalNotification): Promise<Notification> {
  const channel = { id: 'updates', name: i18n.t('common.notificationChannel') };
  await notifee.createChannel(channel);
  return {
    id,
    title,
    body,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.action,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export function createPhoneNotifications(): NotificationAdapter {
  // notifee requires a background handler from start-up. A tap only opens the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async show(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async schedule(notification, fireAt) {
      // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
      });
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    cancel: id => notifee.cancelNotification(id),
  };
}
