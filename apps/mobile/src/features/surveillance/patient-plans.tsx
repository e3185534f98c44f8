import { columnOf, GUIDELINES } from '@gi/clinical/surveillance';
import { router } from 'expo-router';
import { View } from 'react-native';
import { listAssessments } from '@/data/assessments';
import { useStoreQuery } from '@/data/workspace';
import { PatientSessions } from '@/features/protocols/patient-sessions';
import { passGate } from '@/features/subscription/gate';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Unavailable } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { PlanRow } from './plan-parts';
import { RECALL_KEY } from './reminder-sync';
import { useSurveillanceText } from './surveillance-text';

/** The patient's Plans sub-tab: a stack of cards that does not scroll by itself. */
export function PatientPlans({ patientId }: { patientId: string }) {
  const { t, format, outcome } = useSurveillanceText();
  const query = useStoreQuery([RECALL_KEY, 'assessments', patientId], (store) =>
    listAssessments(store, patientId),
  );
  const add = () =>
    passGate({ kind: 'surveillance' }) &&
    router.navigate({ pathname: '/assessments/new', params: { patientId } });

  return (
    <View style={layout.stack}>
      <SectionLabel>{t('common.tabs.surveillance')}</SectionLabel>
      {!query.data && <Unavailable query={query} />}
      {query.data?.length === 0 && <Text variant="caption">{t('surveillance.noAssessments')}</Text>}
      {query.data?.map(({ assessment, plan }) => (
        <Card key={assessment.id} divided>
          <Row
            title={t('surveillance.colonoscopy', { date: format.date(assessment.procedureDate) })}
            onPress={() => router.navigate(`/assessments/${assessment.id}`)}
            testID="assessment-row"
          >
            {GUIDELINES.map((guideline) => (
              <Text key={guideline} variant="caption">
                {t('surveillance.columnSummary', {
                  guideline,
                  outcome: outcome(columnOf(assessment, guideline)),
                })}
              </Text>
            ))}
          </Row>
          {plan && <PlanRow plan={plan} />}
        </Card>
      ))}
      <Button
        kind="secondary"
        icon="add"
        label={t('surveillance.newAssessment')}
        onPress={add}
        testID="assessment-add"
      />
      <PatientSessions patientId={patientId} />
    </View>
  );
}
