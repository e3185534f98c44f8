import { useTranslation } from 'react-i18next';
import { useSubscription } from '@/data/billing/subscription';
import { useFormat } from '@/i18n/format';
import { Card, Row } from '@/ui/card';
import { SectionLabel } from '@/ui/text';
import { openPaywall } from './gate';

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { access, entitlement } = useSubscription();
  const date = entitlement.expiresAt && format.instant(entitlement.expiresAt);
  const active = access === 'active';
  return (
    <>
      <SectionLabel>{t('subscription.title')}</SectionLabel>
      <Card divided>
        <Row
          title={t(`subscription.status.${access}`, { date })}
          detail={active ? undefined : t('subscription.seePlans')}
          onPress={active ? undefined : openPaywall}
          testID="subscription-status"
        />
      </Card>
    </>
  );
}
