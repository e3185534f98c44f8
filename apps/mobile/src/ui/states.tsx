import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Screen } from './screen';
import { Text } from './text';
import { useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={34} />
      <Text variant="strong" style={[layout.centred, styles.text]}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" style={[layout.centred, styles.text]}>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export type QueryStatus = Pick<UseQueryResult, 'status'> & { refetch: () => unknown };

/** Stands in for data that is not there: still loading, failed to load, or not found. */
export function Unavailable({ query }: { query?: QueryStatus }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query?.status === 'pending') {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} style={styles.state} />;
  }
  if (query?.status !== 'error') return <EmptyState icon="search" title={t('common.notFound')} />;
  return (
    <EmptyState icon="warning" title={t('common.loadFailed')}>
      <Button kind="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function UnavailableScreen({ title, query }: { title: string; query?: QueryStatus }) {
  return (
    <Screen title={title}>
      <Unavailable query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 10, paddingVertical: 36, paddingHorizontal: 20 },
  text: { alignSelf: 'stretch' },
});
