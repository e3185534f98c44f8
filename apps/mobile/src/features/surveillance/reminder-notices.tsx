import { useTranslation } from 'react-i18next';
import type { Plan } from '@/data/plans';
import { openSystemSettings } from '@/device/reminders';
import { firstReminderDay, MAX_PENDING_REMINDERS, reminderDayOf, reminderTime } from '@/domain/recall';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { askForReminders, refreshRecalls, useReminders } from './reminder-sync';

const REMEDIES = { denied: openSystemSettings, unasked: askForReminders, failed: refreshRecalls };

/** Says why no reminder will come, with the way to put it right. Nothing while reminders work. */
export function ReminderProblem() {
  const { t } = useTranslation();
  const { data, isError } = useReminders();
  const problem = isError ? 'failed' : data?.permission;
  if (problem === undefined || problem === 'granted') return null;
  return (
    <Notice icon="reminder" text={t(`surveillance.reminder.problems.${problem}`)} testID="reminder-problem">
      {problem !== 'unavailable' && (
        <Button
          label={t(`surveillance.reminder.remedies.${problem}`)}
          onPress={REMEDIES[problem]}
          testID="reminder-remedy"
        />
      )}
    </Notice>
  );
}

/** When an open plan's reminder comes. It promises only what the system has been given. */
export function ReminderLine({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, isError } = useReminders();
  const day = reminderDayOf(plan);
  const time = format.instant(reminderTime(day).toISOString());

  function state() {
    if (day < firstReminderDay(new Date())) return 'past';
    if (isError || !data) return undefined;
    if (data.days.includes(day)) return 'pending';
    const isBehindTheLimit = data.days.filter((earlier) => earlier < day).length === MAX_PENDING_REMINDERS;
    return isBehindTheLimit ? 'waiting' : undefined;
  }

  const shown = state();
  if (!shown) return null;
  return (
    <Notice icon="reminder" text={t(`surveillance.reminder.${shown}`, { time })} testID="reminder-line" />
  );
}
