import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListedPatient } from '@/data/patients';
import { toCalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { ListCard } from './list-card';

export function PatientCard({ patient }: { patient: ListedPatient }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastEncounterDate, nextRecallDate } = patient;
  const due = nextRecallDate !== null && nextRecallDate <= toCalendarDate(new Date());
  const tone = due ? 'caution' : undefined;
  return (
    <ListCard tone={tone}>
      <Row
        title={patient.label}
        detail={t('patients.list.identity', {
          year: patient.birthYear,
          sex: t(`inputs.sex.options.${patient.sex}`),
        })}
        onPress={() => router.navigate(`/patients/${patient.id}`)}
        testID="patient-row"
      >
        <View style={[layout.wrap, styles.dates]}>
          <Text variant="caption" style={layout.shrink}>
            {lastEncounterDate
              ? t('patients.list.lastEncounter', { date: format.date(lastEncounterDate) })
              : t('patients.encounters.none')}
          </Text>
          {nextRecallDate && (
            <Badge
              icon="surveillance"
              tone={tone}
              text={t(due ? 'patients.list.recallDue' : 'patients.list.nextRecall', {
                date: format.date(nextRecallDate),
              })}
            />
          )}
        </View>
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({ dates: { rowGap: 4, justifyContent: 'space-between' } });
