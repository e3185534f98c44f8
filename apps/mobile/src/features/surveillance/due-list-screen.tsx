import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPlans, PLAN_PAGE_SIZE } from '@/data/plans';
import { currentStore } from '@/data/workspace';
import { STORED_STATUSES, type StoredStatus } from '@/domain/recall';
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
  const query = useInfiniteQuery({
    queryKey: [RECALL_KEY, 'plans', status],
    queryFn: ({ pageParam }) => listPlans(currentStore(), status, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PLAN_PAGE_SIZE ? offset + PLAN_PAGE_SIZE : null,
  });
  const rows = query.data?.pages.flat() ?? [];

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
        data={rows}
        keyExtractor={({ plan }) => plan.id}
        renderItem={({ item }) => (
          <Card divided style={styles.spaced}>
            <PlanRow {...item} />
          </Card>
        )}
        contentContainerStyle={styles.content}
        // A plan that becomes the most overdue must not land above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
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
            {status === 'scheduled' && rows.length > 0 && <ReminderProblem />}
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
