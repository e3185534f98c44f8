import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoreError } from '@/data/billing/entitlement-service';
import { currentAccess, entitlementService, useAccess } from '@/data/billing/subscription';
import { GATE_REASONS } from '@/domain/gating';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Unavailable } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const BENEFITS = [
  ['calculators', 'calculator'],
  ['patients', 'patients'],
  ['recall', 'surveillance'],
  ['sessions', 'protocol'],
] as const;

interface Props {
  reason?: string;
  /** Set where the paywall stands in for a gated screen, which appears by itself once it is allowed. */
  inPlace?: boolean;
}

export function Paywall({ reason, inPlace }: Props) {
  const { t } = useTranslation();
  const access = useAccess();
  const products = useQuery({ queryKey: ['products'], queryFn: () => entitlementService.getProducts() });
  const [busy, setBusy] = useState(false);
  const paused = access === 'lapsed' || access === 'unverified';
  const why = paused ? access : (GATE_REASONS.find((known) => known === reason) ?? 'browse');

  async function askStore(call: () => Promise<unknown>) {
    setBusy(true);
    try {
      await call();
      const active = currentAccess() === 'active';
      toast(t(active ? 'subscription.activated' : 'subscription.nothingToRestore'));
      if (active) {
        // The buttons stay disabled, so that a second tap cannot go back twice.
        if (!inPlace) goBack();
        return;
      }
    } catch (error) {
      toast(t(`subscription.failures.${error instanceof StoreError ? error.failure : 'store-unavailable'}`));
    }
    setBusy(false);
  }

  return (
    <Screen
      root
      title={t('subscription.title')}
      actions={[{ icon: 'close', label: t('common.close'), onPress: goBack, testID: 'paywall-close' }]}
    >
      <Text variant="title" testID="paywall-reason">
        {t(`subscription.reasons.${why}`)}
      </Text>
      <Card divided>
        {BENEFITS.map(([benefit, icon]) => (
          <Row key={benefit} icon={icon} title={t(`subscription.benefits.${benefit}`)} />
        ))}
      </Card>
      {products.data?.some(({ price }) => price === null) && <Notice text={t('subscription.noPayment')} />}
      <View style={layout.stack}>
        {products.data?.map(({ id, period, price }) => (
          <Button
            key={id}
            label={[t(`subscription.periods.${period}`), price].filter(Boolean).join(' · ')}
            onPress={() => askStore(() => entitlementService.purchase(id))}
            disabled={busy}
            testID={`buy-${period}`}
          />
        )) ?? <Unavailable query={products} />}
        <Button
          kind="secondary"
          label={t('subscription.restore')}
          onPress={() => askStore(() => entitlementService.restore())}
          disabled={busy}
          testID="restore"
        />
      </View>
      <Text variant="caption" style={layout.centred}>
        {t('subscription.keep')}
      </Text>
    </Screen>
  );
}
