import { existsSync } from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { describeOnPlatform } from '../../test/native/describeOnPlatform';
import { createPhoneNotifications } from './createPhoneNotifications';

const { NotifeeApiModule } = NativeModules;
const notifications = createPhoneNotifications();
const renewal = { id: 'renewal-1', title: 'Renewal due', body: 'Your boat expires in 30 days.' };
const tomorrow = new Date(Date.now() + 86_400_000);

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorizationStatus %i resolves to %s', async (authorizationStatus, expected) => {
  NotifeeApiModule.requestPermission.mockResolvedValueOnce({ authorizationStatus });
  expect(await notifications.requestPermission()).toBe(expected);
});

test('a notification is displayed under its id', async () => {
  await notifications.show(renewal);
  expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining(renewal),
  );
});

test('a scheduled notification has a timestamp and no exact alarm', async () => {
  await notifications.schedule(renewal, tomorrow);
  const [, trigger] = NotifeeApiModule.createTriggerNotification.mock.calls[0];
  expect(trigger.timestamp).toBe(tomorrow.getTime());
  expect(trigger.alarmManager).toBeUndefined();
});

test('the scheduled ids are listed', async () => {
  NotifeeApiModule.getTriggerNotificationIds.mockResolvedValueOnce([renewal.id]);
  expect(await notifications.getScheduledIds()).toEqual([renewal.id]);
});

test('a notification is cancelled by its id', async () => {
  await notifications.cancel(renewal.id);
  const nativeMethod = Platform.select({
    ios: NotifeeApiModule.cancelNotification,
    android: NotifeeApiModule.cancelAllNotificationsWithIds,
  });
  expect(nativeMethod.mock.calls[0].flat()).toContain(renewal.id);
});

describeOnPlatform('android', () => {
  async function getAndroidOptions() {
    await notifications.show(renewal);
    return NotifeeApiModule.displayNotification.mock.calls[0][0].android;
  }

  test('the channel of a notification is created', async () => {
    const { channelId } = await getAndroidOptions();
    expect(NotifeeApiModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: channelId, name: 'Reminders and updates' }),
    );
  });

  test('a tap opens the app', async () => {
    expect((await getAndroidOptions()).pressAction).toMatchObject({ launchActivity: 'default' });
  });

  test('the small icon is a packaged drawable', async () => {
    const { smallIcon } = await getAndroidOptions();
    expect(existsSync(`android/app/src/main/res/drawable-xhdpi/${smallIcon}.png`)).toBe(true);
  });
});
