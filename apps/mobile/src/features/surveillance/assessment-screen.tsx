import { RULES_VERSION, type Guideline } from '@gi/clinical/surveillance';
import { router } from 'expo-router';
import { useState } from 'react';
import { deleteAssessment } from '@/data/assessments';
import { planAssessment } from '@/data/plans';
import { PatientStrip } from '@/features/patients/patient-strip';
import { useDeleteAction } from '@/features/shared/use-delete-action';
import { passGate } from '@/features/subscription/gate';
import { Card, Row } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { SectionLabel } from '@/ui/text';
import { GuidelineComparison, GuidelineReferences } from './guideline-comparison';
import { PlanRow } from './plan-parts';
import { PlanSheet } from './plan-sheet';
import { useSurveillanceText } from './surveillance-text';
import { useAssessment } from './use-assessment';

/** Shows the columns as they were stored. Only an edit assesses the findings again. */
export function AssessmentScreen() {
  const text = useSurveillanceText();
  const { t, format } = text;
  const query = useAssessment();
  const deleteAction = useDeleteAction();
  const [chosen, setChosen] = useState<Guideline>();
  if (!query.data) return <UnavailableScreen title={t('surveillance.assessment')} query={query} />;

  const { assessment, plan, patient } = query.data;
  const mayAssess = () => passGate({ kind: 'surveillance' });
  return (
    <>
      <Screen
        title={t('surveillance.assessment')}
        pinned={<PatientStrip patient={patient} />}
        actions={[
          {
            icon: 'edit',
            label: t('common.edit'),
            onPress: () => mayAssess() && router.navigate(`/assessments/${assessment.id}/edit`),
            testID: 'assessment-edit',
          },
          deleteAction({
            title: t('surveillance.deleteTitle'),
            message: t('surveillance.deleteMessage'),
            remove: (store) => deleteAssessment(store, assessment.id),
            testID: 'assessment-delete',
          }),
        ]}
      >
        {assessment.rulesVersion !== RULES_VERSION && (
          <Notice text={t('surveillance.otherRules')} testID="other-rules" />
        )}
        {plan && (
          <Card divided>
            <PlanRow plan={plan} open={router.replace} />
          </Card>
        )}
        <GuidelineComparison
          comparison={assessment}
          onChoose={(guideline) => mayAssess() && setChosen(guideline)}
        />
        <SectionLabel>{t('surveillance.findings')}</SectionLabel>
        <Card divided testID="findings">
          <Row title={t('surveillance.procedureDate')} detail={format.date(assessment.procedureDate)} />
          {(['prepAdequate', 'complete'] as const).map((name) => (
            <Row
              key={name}
              title={t(`surveillance.questions.${name}.label`)}
              detail={t(assessment[name] ? 'common.yes' : 'common.no')}
            />
          ))}
          <Row title={t('surveillance.polyp.total', { number: assessment.polyps.length })} />
          {assessment.polyps.map((polyp, index) => (
            <Row key={index} {...text.polyp(polyp)} />
          ))}
        </Card>
        <GuidelineReferences />
      </Screen>
      {chosen && (
        <PlanSheet
          guideline={chosen}
          comparison={assessment}
          procedureDate={assessment.procedureDate}
          current={plan}
          chosenFrom={assessment}
          save={(store, choice) => planAssessment(store, assessment, choice)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
