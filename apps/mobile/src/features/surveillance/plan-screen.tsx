import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { changePlan, deletePlan, getPlan } from '@/data/plans';
import { useStoreQuery } from '@/data/workspace';
import { recordedHaptic } from '@/device/haptics';
import { PatientStrip } from '@/features/patients/patient-strip';
import { useDeleteAction } from '@/features/shared/use-delete-action';
import { useWrite } from '@/features/shared/use-write';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { Text } from '@/ui/text';
import { LeadField, StatusBadge } from './plan-parts';
import { ReminderLine, ReminderProblem } from './reminder-notices';
import { RECALL_KEY } from './reminder-sync';

export function PlanScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStoreQuery([RECALL_KEY, 'plan', id], (store) => getPlan(store, id));
  const { write } = useWrite();
  const deleteAction = useDeleteAction();
  if (!query.data) return <UnavailableScreen title={t('surveillance.plan.title')} query={query} />;

  const { plan, patient, procedureDate } = query.data;
  const isOpen = plan.status === 'scheduled' || plan.status === 'due';

  async function change(changes: Parameters<typeof changePlan>[2]) {
    if (await write((store) => changePlan(store, plan, changes))) recordedHaptic();
  }

  return (
    <Screen
      title={t('surveillance.plan.title')}
      pinned={<PatientStrip patient={patient} />}
      actions={[
        deleteAction({
          title: t('surveillance.plan.deleteTitle'),
          message: t('surveillance.plan.deleteMessage'),
          remove: (store) => deletePlan(store, id),
          testID: 'plan-delete',
        }),
      ]}
      footer={
        isOpen && (
          <>
            <Button
              icon="check"
              label={t('surveillance.plan.markDone')}
              onPress={() => change({ status: 'done' })}
              testID="plan-done"
            />
            <Button
              kind="destructive"
              label={t('surveillance.plan.cancel')}
              onPress={() => change({ status: 'cancelled' })}
              testID="plan-cancel"
            />
          </>
        )
      }
    >
      <Card tone={plan.status === 'due' ? 'caution' : undefined}>
        <Text variant="section">{t('surveillance.plan.dueDate')}</Text>
        <Text variant="numberLarge" testID="plan-due-date">
          {format.date(plan.dueDate)}
        </Text>
        <StatusBadge status={plan.status} />
        <Text>{t(`surveillance.guidelines.${plan.guideline}`)}</Text>
        <Text variant="caption">{t('surveillance.plan.monthsChosen', { number: plan.months })}</Text>
        {!isOpen && (
          // Away from the footer, so that a double tap there cannot undo itself.
          <Button
            kind="secondary"
            label={t('surveillance.plan.reopen')}
            onPress={() => change({ status: 'scheduled' })}
            testID="plan-reopen"
          />
        )}
      </Card>
      {isOpen && (
        <Card>
          <LeadField value={plan.leadDays} onChange={(leadDays) => change({ leadDays })} />
          <ReminderLine plan={plan} />
          <ReminderProblem />
        </Card>
      )}
      <Card divided>
        <Row
          title={t('surveillance.colonoscopy', { date: format.date(procedureDate) })}
          detail={t('surveillance.plan.assessmentHint')}
          // A plan and its assessment take each other's place, so Back never leads to one that was deleted.
          onPress={() => router.replace(`/assessments/${plan.assessmentId}`)}
          testID="plan-assessment"
        />
      </Card>
    </Screen>
  );
}
