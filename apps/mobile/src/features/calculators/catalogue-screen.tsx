import { CALCULATOR_GROUPS, type CalculatorGroup } from '@gi/clinical';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAccess } from '@/data/billing/subscription';
import { useSettings, useUnitSystem } from '@/data/settings';
import { searchCatalogue } from '@/domain/scoring/catalogue-search';
import { PatientStrip } from '@/features/patients/patient-strip';
import { usePatient } from '@/features/patients/use-patient';
import { useClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { SectionLabel } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { catalogueEntries, type CatalogueEntry } from './catalogue-entries';
import { LockBadge } from './lock-badge';

/** The Calculators tab; with a `patientId`, the same list for choosing what to score for that patient. */
export function CatalogueScreen() {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const patient = usePatient(patientId).data;
  const text = useClinicalText(useUnitSystem());
  const { t } = text;
  const access = useAccess();
  const recentIds = useSettings((settings) => settings.recentCalculators);
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<CalculatorGroup | 'all'>('all');

  const entries = useMemo(() => catalogueEntries(text, access), [text, access]);
  const inGroup = entries.filter((entry) => group === 'all' || entry.group === group);
  const searching = query.trim() !== '';
  const recent = searching ? [] : recentIds.flatMap((id) => inGroup.filter((entry) => entry.id === id));
  const sections = searching
    ? [{ title: '', entries: searchCatalogue(inGroup, query) }]
    : [
        { title: t('scoring.catalogue.sets'), entries: inGroup.filter(({ kind }) => kind === 'sets') },
        ...CALCULATOR_GROUPS.map((each) => ({
          title: t(`clinical.groups.${each}`),
          entries: inGroup.filter((entry) => entry.kind === 'calculators' && entry.group === each),
        })),
      ];
  const filled = sections.filter((section) => section.entries.length > 0);

  function open({ kind, id }: CatalogueEntry) {
    const target = { pathname: `/${kind}/[id]`, params: { id, patientId } };
    // For a patient the list is only a step on the way, so saving returns to their record.
    if (patientId) router.replace(target);
    else router.navigate(target);
  }

  return (
    <Screen
      root={!patientId}
      title={t('common.tabs.calculators')}
      pinned={patient && <PatientStrip patient={patient} />}
    >
      <SearchField
        label={t('scoring.catalogue.search')}
        value={query}
        onChangeText={setQuery}
        testID="catalogue-search"
      />
      <Choices
        label={t('scoring.catalogue.groups')}
        options={[
          { value: 'all' as const, label: t('scoring.catalogue.all') },
          ...CALCULATOR_GROUPS.map((value) => ({ value, label: t(`clinical.groups.${value}`) })),
        ]}
        value={group}
        onChange={setGroup}
        testID="group"
      />
      {recent.length > 0 && (
        <>
          <SectionLabel>{t('scoring.catalogue.recent')}</SectionLabel>
          <View style={layout.wrap}>
            {recent.map((entry) => (
              <Button
                key={entry.id}
                kind="secondary"
                icon={entry.locked ? 'lock' : undefined}
                label={entry.name}
                onPress={() => open(entry)}
                testID={`recent-${entry.id}`}
              />
            ))}
          </View>
        </>
      )}
      {filled.map(({ title, entries }) => (
        <View key={title} style={layout.stack}>
          {title ? <SectionLabel>{title}</SectionLabel> : null}
          <Card divided>
            {entries.map((entry) => (
              <Row
                key={entry.id}
                icon={entry.kind === 'sets' ? 'set' : undefined}
                title={entry.name}
                detail={entry.purpose}
                end={entry.locked ? <LockBadge /> : undefined}
                onPress={() => open(entry)}
                testID={`catalogue-${entry.id}`}
              />
            ))}
          </Card>
        </View>
      ))}
      {filled.length === 0 && (
        <EmptyState
          icon="search"
          title={t('scoring.catalogue.noMatch')}
          detail={t('scoring.catalogue.noMatchHint')}
        />
      )}
    </Screen>
  );
}
