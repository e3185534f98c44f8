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
import { SectionLabel } from '@/ui/text';
import { LabValue } from './lab-value';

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

  const points = [...values.data].reverse().map((measured) => {
    const value = displayValue(code, measured.value, text.system);
    return { ...measured, value, text: text.format.number(value) };
  });

  return (
    <Screen title={name} pinned={<PatientStrip patient={patient.data} />} scrolls={false}>
      <FlashList
        data={values.data}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={layout.page}>
            <TrendChart name={name} unit={text.unit(code)} points={points} bands={[]} smallestStep={0.01} />
            <SectionLabel>{text.t('patients.labs.values')}</SectionLabel>
          </View>
        }
        renderItem={({ item }) => (
          <ListCard>
            <Row
              title={text.format.dated(item)}
              end={<LabValue code={code} value={item.value} />}
              onPress={() => router.navigate(`/patients/${patientId}/labs/${item.id}`)}
              testID="analyte-row"
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
