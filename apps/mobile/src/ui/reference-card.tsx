import { isReviewOverdue } from '@gi/clinical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/format';
import { Card } from './card';
import { Foldable } from './foldable';
import { Badge } from './notice';
import { Text } from './text';

export function OverdueBadge({ reviewDate }: { reviewDate: CalendarDate }) {
  const { t } = useTranslation();
  if (!isReviewOverdue(reviewDate, toCalendarDate(new Date()))) return null;
  return <Badge icon="warning" text={t('common.reference.overdue')} testID="review-overdue" />;
}

interface Props {
  formula?: ReactNode;
  sources: readonly string[];
  limitations: string;
  reviewDate: CalendarDate;
}

/** What every result rests on. */
export function ReferenceCard({ formula, sources, limitations, reviewDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card divided>
      {formula ? (
        <Foldable title={t('common.reference.formula')} testID="section-formula">
          {formula}
        </Foldable>
      ) : null}
      <Foldable title={t('common.reference.source')} testID="section-source">
        {sources.map((source) => (
          <Text key={source} selectable>
            {source}
          </Text>
        ))}
      </Foldable>
      <Foldable title={t('common.reference.limitations')} testID="section-limitations">
        <Text>{limitations}</Text>
      </Foldable>
      <Foldable
        title={t('common.reference.reviewDate')}
        aside={<OverdueBadge reviewDate={reviewDate} />}
        testID="section-review"
      >
        <Text>{format.date(reviewDate)}</Text>
        <Text variant="caption">{t('common.reference.modelChecked')}</Text>
      </Foldable>
    </Card>
  );
}
