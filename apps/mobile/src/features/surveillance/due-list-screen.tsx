import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPlans } from '@/data/plans';
import { STORED_STATUSES, type StoredStatus } from '@/domain/recall';
import { usePagedRows } from '@/features/shared/use-paged-rows';
import { passGate } from '@/features/subscription/gate';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Unavailable } from '@/ui/states';
import { PlanRow } from './plan-parts';
import { ReminderProblem } from './reminder-notices';
import { RECALL_KEY } from './reminder-sync';

export function DueListScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<StoredStatus>('scheduled');
  const { query, rows, listProps } = usePagedRows([RECALL_KEY, 'plans', status], (store, offset) =>
    listPlans(store, status, offset),
  );

  return (
    <Screen
      root
      scrolls={false}
      title={t('common.tabs.surveillance')}
      footer={
        <Button
          icon="add"
          label={t('surveillance.newAssessment')}
          onPress={() => passGate({ kind: 'surveillance' }) && router.navigate('/assessments/new')}
          testID="assessment-add"
        />
      }
    >
      <FlashList
        {...listProps}
        keyExtractor={({ plan }) => plan.id}
        renderItem={({ item }) => (
          <Card divided style={styles.spaced}>
            <PlanRow {...item} />
          </Card>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[layout.stack, styles.spaced]}>
            <Choices
              tabs
              label={t('surveillance.list.filter')}
              options={STORED_STATUSES.map((value) => ({
                value,
                label: t(`surveillance.list.tabs.${value}`),
              }))}
              value={status}
              onChange={setStatus}
              testID="plans"
            />
            {status === 'scheduled' && Boolean(rows?.length) && <ReminderProblem />}
          </View>
        }
        ListFooterComponent={query.isSuccess ? null : <Unavailable query={query} />}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState
              icon="surveillance"
              title={t(`surveillance.list.empty.${status}`)}
              detail={status === 'scheduled' ? t('surveillance.list.emptyHint') : undefined}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: 14 }, spaced: { marginBottom: 10 } });
