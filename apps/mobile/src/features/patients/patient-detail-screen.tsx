import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { listEncounters } from '@/data/encounters';
import { listPanels } from '@/data/lab-panels';
import type { Encounter, LabPanel } from '@/data/schema';
import { listScores, type ListedScore } from '@/data/score-history';
import type { Store } from '@/data/store';
import { EncounterCard } from '@/features/encounters/encounter-card';
import { useJustSaved } from '@/features/labs/just-saved';
import { PanelCard } from '@/features/labs/panel-card';
import { JustSavedOffers } from '@/features/labs/panel-offers';
import { PatientPlans } from '@/features/surveillance/patient-plans';
import { ScoreCard } from '@/features/trends/score-card';
import { ScoreTrends } from '@/features/trends/score-trends';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Unavailable, UnavailableScreen } from '@/ui/states';
import { SectionLabel } from '@/ui/text';
import { PatientOverview } from './patient-overview';
import { PatientStrip } from './patient-strip';
import { usePagedRows } from '@/features/shared/use-paged-rows';
import { usePatient } from './use-patient';

const TABS = ['encounters', 'labs', 'scores', 'plans'] as const;
type Tab = (typeof TABS)[number];
type RecordRow = Encounter | LabPanel | ListedScore;

const READERS: Record<Tab, (store: Store, patientId: string, offset: number) => Promise<RecordRow[]>> = {
  encounters: listEncounters,
  labs: listPanels,
  scores: listScores,
  // That tab reads its own records.
  plans: async () => [],
};
const OVERVIEW_MARGIN = 14;
const EMPTY_ICONS = { encounters: 'clinic', labs: 'lab', scores: 'calculator' } as const;

function RecordCard({ row }: { row: RecordRow }) {
  if ('values' in row) return <PanelCard panel={row} />;
  return 'band' in row ? <ScoreCard score={row} /> : <EncounterCard encounter={row} />;
}

export function PatientDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState<Tab>('encounters');
  const patient = usePatient(id);
  const { query, rows, listProps } = usePagedRows(['records', id, tab], (store, offset) =>
    READERS[tab](store, id, offset),
  );

  const list = useRef<FlashListRef<RecordRow>>(null);
  const reducedMotion = useReducedMotion();
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const justSaved = useJustSaved(({ panel }) => (panel?.patientId === id ? panel : undefined));
  useEffect(() => {
    if (justSaved) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSaved]);
  useEffect(() => () => useJustSaved.setState({ panel: undefined }), []);

  if (!patient.data) return <UnavailableScreen title={t('patients.detail.title')} query={patient} />;

  // Under a long overview the records would open out of sight, so choosing a tab brings them up.
  const recordsAreLow = overviewHeight > listHeight / 2;
  function chooseTab(chosen: Tab) {
    setTab(chosen);
    if (recordsAreLow)
      list.current?.scrollToOffset({ offset: overviewHeight + OVERVIEW_MARGIN, animated: !reducedMotion });
  }

  const header = (
    <View style={layout.page}>
      <View style={layout.stack} onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}>
        {justSaved && <JustSavedOffers panelKey={justSaved} />}
        <PatientOverview patient={patient.data} />
      </View>
      <SectionLabel>{t('patients.detail.records')}</SectionLabel>
      <Choices
        tabs
        label={t('patients.detail.records')}
        options={TABS.map((value) => ({ value, label: t(`patients.detail.tabs.${value}`) }))}
        value={tab}
        onChange={chooseTab}
        testID="record-tab"
      />
      {tab === 'labs' && Boolean(rows?.length) && (
        <Card divided>
          <Row
            icon="trend"
            title={t('patients.labs.flowSheet')}
            onPress={() => router.navigate(`/patients/${id}/flow-sheet`)}
            testID="open-flow-sheet"
          />
        </Card>
      )}
      {tab === 'scores' && <ScoreTrends patientId={id} />}
      {tab === 'plans' && <PatientPlans patientId={id} />}
      {tab !== 'plans' && !rows && <Unavailable query={query} />}
      {tab !== 'plans' && rows?.length === 0 && (
        <EmptyState
          icon={EMPTY_ICONS[tab]}
          title={t(`patients.${tab}.none`)}
          detail={t(`patients.${tab}.emptyDetail`)}
        />
      )}
    </View>
  );

  const adds = tab === 'encounters' || tab === 'labs';
  const footer = (
    <View style={layout.wrap}>
      {adds && (
        <Button
          icon="add"
          label={t(`patients.${tab}.add`)}
          onPress={() => router.navigate(`/patients/${id}/${tab}/new`)}
          style={styles.action}
          testID={tab === 'labs' ? 'add-panel' : 'add-encounter'}
        />
      )}
      <Button
        kind={tab === 'scores' ? 'primary' : 'secondary'}
        icon="calculator"
        label={t('patients.detail.calculate')}
        onPress={() => router.navigate(`/calculate?patientId=${id}`)}
        style={styles.action}
        testID="start-calculator"
      />
    </View>
  );

  const edit = () => router.navigate(`/patients/${id}/edit`);
  return (
    <Screen
      title={t('patients.detail.title')}
      actions={[{ icon: 'edit', label: t('patients.editor.title'), onPress: edit, testID: 'edit-patient' }]}
      pinned={<PatientStrip patient={patient.data} />}
      scrolls={false}
      footer={footer}
    >
      <View style={layout.fill} onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
        <FlashList
          {...listProps}
          ref={list}
          keyExtractor={(row) => row.id}
          getItemType={() => tab}
          renderItem={({ item }) => <RecordCard row={item} />}
          ListHeaderComponent={header}
          drawDistance={800}
          // Room to hold the tabs at the top while a tab is loading or short.
          contentContainerStyle={
            recordsAreLow ? { minHeight: OVERVIEW_MARGIN + overviewHeight + listHeight } : undefined
          }
          testID="screen-content"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
