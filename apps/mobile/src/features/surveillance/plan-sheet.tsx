import { columnOf, type Comparison, type Guideline } from '@gi/clinical/surveillance';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Plan } from '@/data/plans';
import type { Store } from '@/data/store';
import { readWholeNumber } from '@/domain/assessment';
import type { CalendarDate } from '@/domain/calendar';
import { dueDateOf, isWithinInterval, type PlanChoice } from '@/domain/recall';
import { useWrite } from '@/features/shared/use-write';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { LeadField } from './plan-parts';
import { askForReminders } from './reminder-sync';
import { useSurveillanceText } from './surveillance-text';

const USUAL_LEAD_DAYS = 30;

interface Props {
  guideline: Guideline;
  comparison: Comparison;
  procedureDate: CalendarDate;
  /** The plan that the choice replaces. */
  current?: Plan | null;
  /** The columns that `current` was chosen from. */
  chosenFrom?: Comparison;
  save: (store: Store, choice: PlanChoice) => Promise<unknown>;
  onSaved?: () => void;
  onClose: () => void;
}

/** Turns a column into a plan. It starts at the month already chosen in this range, or else the earliest. */
export function PlanSheet({
  guideline,
  comparison,
  procedureDate,
  current,
  chosenFrom,
  save,
  onSaved,
  onClose,
}: Props) {
  const { t, format, outcome } = useSurveillanceText();
  const { write, busy } = useWrite();
  const column = columnOf(comparison, guideline);
  const before = current?.guideline === guideline && chosenFrom && columnOf(chosenFrom, guideline);
  const sameRange = before && before.minMonths === column.minMonths && before.maxMonths === column.maxMonths;
  const [typedMonths, setTypedMonths] = useState(String(sameRange ? current.months : column.minMonths));
  const [leadDays, setLeadDays] = useState(current?.leadDays ?? USUAL_LEAD_DAYS);

  // A sheet would otherwise cover the paywall that a refused write opens.
  if (!useIsFocused() || column.kind !== 'interval') return null;

  const range = { min: column.minMonths, max: column.maxMonths };
  const months = readWholeNumber(typedMonths, (typed) => isWithinInterval(typed, column));
  const isValid = !Number.isNaN(months);

  async function submit() {
    if (!(await write((store) => save(store, { guideline, months, leadDays })))) return;
    askForReminders();
    onClose();
    onSaved?.();
  }

  return (
    <Sheet hasFields title={t('surveillance.planWith', { guideline })} onClose={onClose}>
      <Text>{outcome(column)}</Text>
      {range.min < range.max && (
        <TextField
          label={t('surveillance.plan.months')}
          hint={t('surveillance.monthRange', range)}
          value={typedMonths}
          onChangeText={setTypedMonths}
          error={isValid ? undefined : t('surveillance.plan.monthsError', range)}
          inputMode="numeric"
          selectTextOnFocus
          numeric
          testID="plan-months"
        />
      )}
      {isValid && (
        <Text variant="title" testID="plan-due-preview">
          {t('surveillance.plan.due', { date: format.date(dueDateOf(procedureDate, months)) })}
        </Text>
      )}
      <LeadField value={leadDays} onChange={setLeadDays} />
      {current && (
        <Notice
          text={t(current.status === 'done' ? 'surveillance.plan.staysDone' : 'surveillance.plan.replaces', {
            date: format.date(current.dueDate),
          })}
        />
      )}
      <Button
        label={t('surveillance.plan.save')}
        onPress={submit}
        disabled={busy || !isValid}
        testID="plan-save"
      />
    </Sheet>
  );
}
