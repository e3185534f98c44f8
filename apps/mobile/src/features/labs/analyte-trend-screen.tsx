import { displayValue, isAnalyte, type AnalyteCode } from '@gi/clinical';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { listAnalyteValues } from '@/data/lab-panels';
import { useUnitSystem } from '@/data/settings';
import { useStoreQuery } from '@/data/workspace';
import { ListCard } from '@/features/patients/list-card';
import { PatientStrip } from '@/features/patients/patient-strip';
import { usePatient } from '@/features/patients/use-patient';
import { TrendChart } from '@/features/trends/trend-chart';
import { useClinicalText } from '@/i18n/clinical-text';
import { Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';

export function AnalyteTrendScreen() {
  const { t } = useClinicalText(useUnitSystem());
  const { id, analyte } = useLocalSearchParams<{ id: string; analyte: string }>();
  if (!isAnalyte(analyte)) return <UnavailableScreen title={t('patients.labs.flowSheet')} />;
  return <AnalyteTrend patientId={id} code={analyte} />;
}

function AnalyteTrend({ patientId, code }: { patientId: string; code: AnalyteCode }) {
  const text = useClinicalText(useUnitSystem());
  const patient = usePatient(patientId);
  const values = useStoreQuery(['analyte', patientId, code], (store) =>
    listAnalyteValues(store, patientId, code),
  );
  const name = text.label(code);
  if (!patient.data) return <UnavailableScreen title={name} query={patient} />;
  if (!values.data?.length) return <UnavailableScreen title={name} query={values} />;

  const newestFirst = values.data.map((measured) => ({
    ...measured,
    value: displayValue(code, measured.value, text.system),
    text: text.answer(code, measured.value),
  }));

  return (
    <Screen title={name} pinned={<PatientStrip patient={patient.data} />} scrolls={false}>
      <FlashList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={layout.page}>
            <TrendChart name={name} points={[...newestFirst].reverse()} bands={[]} smallestStep={0.01} />
            <SectionLabel>{text.t('patients.labs.values')}</SectionLabel>
          </View>
        }
        renderItem={({ item }) => (
          <ListCard>
            <Row
              title={text.format.dated(item)}
              end={<Text variant="number">{item.text}</Text>}
              onPress={() => router.navigate(`/patients/${patientId}/labs/${item.id}`)}
              testID="analyte-row"
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
