import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPatients, type ListedPatient, type PatientOrder } from '@/data/patients';
import { passGate } from '@/features/subscription/gate';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { EmptyState, Unavailable } from '@/ui/states';
import { SearchField } from '@/ui/text-field';
import { PatientCard } from './patient-card';
import { usePagedRows } from '@/features/shared/use-paged-rows';
import { useFreePatientId } from './use-patient';

const ORDERS: PatientOrder[] = ['activity', 'label', 'recall'];

export function PatientListScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<PatientOrder>('activity');
  const list = useRef<FlashListRef<ListedPatient>>(null);
  const hasPatients = Boolean(useFreePatientId().data);
  const { query, rows, listProps } = usePagedRows(
    ['patients', search, order],
    (store, offset) => listPatients(store, search, order, offset),
    { keepPrevious: true },
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, order]);

  function add() {
    if (!passGate({ kind: 'add-patient', hasPatients })) return;
    // The new patient would otherwise be missing from the list on the way back.
    setSearch('');
    router.navigate('/patients/new');
  }

  const addButton = <Button icon="add" label={t('patients.list.add')} onPress={add} testID="add-patient" />;

  if (rows?.length === 0 && !search && !hasPatients) {
    return (
      <Screen root title={t('common.tabs.patients')}>
        <EmptyState icon="patients" title={t('common.patient.none')} detail={t('patients.list.emptyDetail')}>
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  const filters = (
    <View style={styles.filters}>
      <SearchField
        label={t('common.patient.search')}
        value={search}
        onChangeText={setSearch}
        testID="patient-search"
      />
      <Choices
        label={t('patients.list.sort')}
        options={ORDERS.map((value) => ({ value, label: t(`patients.list.orders.${value}`) }))}
        value={order}
        onChange={setOrder}
        testID="patient-order"
      />
    </View>
  );

  return (
    <Screen root title={t('common.tabs.patients')} scrolls={false} pinned={filters} footer={addButton}>
      <FlashList
        {...listProps}
        ref={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PatientCard patient={item} />}
        ListEmptyComponent={
          rows ? (
            <EmptyState icon="search" title={t('common.patient.noMatch')} />
          ) : (
            <Unavailable query={query} />
          )
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        testID="patient-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: 14, paddingBottom: 8, gap: 8 },
  list: { paddingTop: 2, paddingBottom: 6 },
});
