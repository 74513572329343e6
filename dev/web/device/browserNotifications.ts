import type { NotificationAdapter } from '../../../src/device/Device';
import { appendToLog, deviceLog } from './deviceLog';
import { showSystemBanner } from './PhoneOverlay';

export const browserNotifications: NotificationAdapter = {
  requestPermission: async () => true,

  async show(notification) {
    appendToLog('shownNotifications', notification);
    showSystemBanner(notification);
  },

  async schedule(notification, fireAt) {
    await browserNotifications.cancel(notification.id);
    appendToLog('scheduledNotifications', { ...notification, fireAt: fireAt.toISOString() });
  },

  getScheduledIds: async () => deviceLog.getState().scheduledNotifications.map(({ id }) => id),

  async cancel(id) {
    deviceLog.setState(({ scheduledNotifications }) => ({
      scheduledNotifications: scheduledNotifications.filter(notification => notification.id !== id),
    }));
  },
};
