import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/data/plans';
import { LEAD_DAYS, type LeadDays, type PlanStatus } from '@/domain/recall';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/card';
import { ChoiceField } from '@/ui/choices';
import { Badge } from '@/ui/notice';

export function StatusBadge({ status }: { status: PlanStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      text={t(`surveillance.status.${status}`)}
      tone={status === 'due' ? 'caution' : undefined}
      testID="plan-status"
    />
  );
}

interface PlanRowProps {
  plan: Plan;
  /** The patient's, in a list across patients. */
  label?: string;
  open?: (href: string) => void;
}

export function PlanRow({ plan, label, open = router.navigate }: PlanRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon="surveillance"
      title={label ?? t('surveillance.plan.title')}
      detail={t('surveillance.plan.summary', {
        date: format.date(plan.dueDate),
        guideline: t(`surveillance.guidelines.${plan.guideline}`),
      })}
      onPress={() => open(`/plans/${plan.id}`)}
      testID="plan-row"
    >
      <StatusBadge status={plan.status} />
    </Row>
  );
}

export function LeadField({ value, onChange }: { value: LeadDays; onChange: (days: LeadDays) => void }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      stacked
      label={t('surveillance.plan.lead')}
      options={LEAD_DAYS.map((days) => ({ value: days, label: t(`surveillance.plan.leads.${days}`) }))}
      value={value}
      onChange={onChange}
      testID="plan-lead"
    />
  );
}
