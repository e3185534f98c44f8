import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { nextReminderDays } from '@/data/plans';
import { currentStore, queryClient } from '@/data/workspace';
import { askReminderPermission, reminderPermission, replaceReminders } from '@/device/reminders';
import { createQueue } from '@/domain/queue';

/** Starts the key of every query whose answer depends on the day or on the system's settings. */
export const RECALL_KEY = 'recall';

/** What the system was last given, so that a write that moves no reminder schedules nothing. */
let handedOver: string | undefined;
const inTurn = createQueue();

async function syncReminders() {
  const permission = await reminderPermission(t('surveillance.reminder.channel'));
  const days = permission === 'granted' ? await nextReminderDays(currentStore()) : [];
  const body = t('surveillance.reminder.body');
  const wanted = JSON.stringify([days, body]);
  if (wanted !== handedOver) {
    handedOver = undefined;
    await replaceReminders(days, body);
    handedOver = wanted;
  }
  return { permission, days };
}

/** The pending reminders. Reading them brings the system's into line with the database, again after every write. */
export function useReminders() {
  return useQuery({
    queryKey: [RECALL_KEY, 'reminders', useTranslation().i18n.language],
    queryFn: () => inTurn(syncReminders),
    // A query that has no data yet ignores an invalidation, and would miss a write made during its first run.
    initialData: null,
    staleTime: 0,
  });
}

/** The system can drop alarms without a trace, so this hands every reminder over afresh. */
export function refreshRecalls(): void {
  void inTurn(() => (handedOver = undefined));
  void queryClient.invalidateQueries({ queryKey: [RECALL_KEY] });
}

/** The answer shows on the plan, and so does a failure, through the sync that follows. */
export function askForReminders(): void {
  askReminderPermission(t('surveillance.reminder.channel')).then(refreshRecalls, refreshRecalls);
}

/** Mounted once, for as long as the workspace is open. */
export function ReminderSync() {
  useReminders();
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshRecalls());
    return () => {
      foreground.remove();
      void inTurn(() => (handedOver = undefined));
    };
  }, []);
  return null;
}
