import type { NotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';
import type { CalendarDate } from '@/domain/calendar';
import { reminderTime, type ReminderPermission } from '@/domain/recall';

export { openSettings as openSystemSettings } from 'expo-linking';

const CHANNEL_ID = 'recalls';

// Loaded on first use, so that it adds nothing to the launch.
const loadNotifications = () => import('expo-notifications');
type Notifications = Awaited<ReturnType<typeof loadNotifications>>;

/** Android shows its question only once a channel exists, and lets the user turn that channel off by itself. */
async function prepare(notifications: Notifications, channelName: string): Promise<{ muted: boolean }> {
  notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return { muted: false };
  const channel = await notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: notifications.AndroidImportance.DEFAULT,
  });
  return { muted: channel?.importance === notifications.AndroidImportance.NONE };
}

export async function reminderPermission(channelName: string): Promise<ReminderPermission> {
  const notifications = await loadNotifications();
  const { muted } = await prepare(notifications, channelName);
  const { status } = await notifications.getPermissionsAsync();
  if (status === 'undetermined') return 'unasked';
  return status === 'granted' && !muted ? 'granted' : 'denied';
}

/** The system puts its question only while it has no settled answer. */
export async function askReminderPermission(channelName: string): Promise<void> {
  const notifications = await loadNotifications();
  await prepare(notifications, channelName);
  await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** iOS turns a date trigger into a countdown, which loses the local hour. Android has no calendar trigger. */
function triggerFor(
  { SchedulableTriggerInputTypes: types }: Notifications,
  date: Date,
): NotificationTriggerInput {
  if (Platform.OS === 'android') return { type: types.DATE, date, channelId: CHANNEL_ID };
  return {
    type: types.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    repeats: false,
  };
}

/** Makes these days the only pending reminders. A day is its own identifier, so scheduling it again replaces it. */
export async function replaceReminders(days: CalendarDate[], body: string): Promise<void> {
  const notifications = await loadNotifications();
  for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
    if (!days.includes(identifier)) await notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const day of days) {
    await notifications.scheduleNotificationAsync({
      identifier: day,
      content: { body, sound: true },
      trigger: triggerFor(notifications, reminderTime(day)),
    });
  }
}
