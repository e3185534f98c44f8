import { assess, type Guideline } from '@gi/clinical/surveillance';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAssessment, saveAssessment, type AssessmentRecord } from '@/data/assessments';
import { useAccess } from '@/data/billing/subscription';
import type { Patient } from '@/data/schema';
import { currentStore } from '@/data/workspace';
import { newId } from '@/device/ids';
import { isAllowed } from '@/domain/gating';
import { PatientPicker } from '@/features/patients/patient-picker';
import { PatientStrip } from '@/features/patients/patient-strip';
import { usePatient } from '@/features/patients/use-patient';
import { useWrite } from '@/features/shared/use-write';
import { Paywall } from '@/features/subscription/paywall';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { SectionLabel, Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ExaminationFields } from './examination-fields';
import { useExaminationForm } from './examination-form';
import { GuidelineComparison, GuidelineReferences } from './guideline-comparison';
import { PlanSheet } from './plan-sheet';
import { useAssessment } from './use-assessment';

const useMayAssess = () => isAllowed(useAccess(), { kind: 'surveillance' });

function AssessmentEditor({ patient, record }: { patient: Patient; record?: AssessmentRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(() => record?.assessment.id ?? newId());
  const { form, examination } = useExaminationForm(record?.assessment, patient.birthYear);
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const { write, busy } = useWrite();
  const [chosen, setChosen] = useState<Guideline>();
  if (!useMayAssess()) return <Paywall inPlace reason="surveillance" />;

  const plan = record?.plan;
  const planDate = plan && { date: format.date(plan.dueDate) };
  const target = { id, patientId: patient.id };
  const comparison = examination && assess(examination);

  async function finish() {
    if (record) return leave();
    const saved = await getAssessment(currentStore(), id).catch(() => null);
    leave(() => router.replace(saved?.plan ? `/plans/${saved.plan.id}` : `/assessments/${id}`));
  }

  async function saveWithoutPlan() {
    if (!examination) {
      toast(t('surveillance.unanswered'));
      return form.trigger();
    }
    const dropsPlan = () =>
      confirm({
        title: t('surveillance.dropPlanTitle'),
        message: t('surveillance.dropPlanMessage', { ...planDate }),
        confirm: t('surveillance.saveWithoutPlan'),
        destructive: true,
      });
    if (plan && !(await dropsPlan())) return;
    if (await write((store) => saveAssessment(store, target, examination, null))) await finish();
  }

  return (
    <>
      <Screen
        title={t('surveillance.assessment')}
        pinned={<PatientStrip patient={patient} />}
        footer={
          <Button
            kind="secondary"
            label={t('surveillance.saveWithoutPlan')}
            onPress={saveWithoutPlan}
            disabled={busy || (Boolean(record) && !isDirty)}
            testID="assessment-save"
          />
        }
      >
        {planDate && <Notice text={t('surveillance.chooseAgain', planDate)} testID="choose-again" />}
        <ExaminationFields form={form} />
        <SectionLabel>{t('surveillance.result')}</SectionLabel>
        {comparison ? (
          <GuidelineComparison comparison={comparison} onChoose={setChosen} />
        ) : (
          <Text variant="caption" testID="no-intervals">
            {t('surveillance.unanswered')}
          </Text>
        )}
        <GuidelineReferences />
      </Screen>
      {chosen && examination && comparison && (
        <PlanSheet
          guideline={chosen}
          comparison={comparison}
          procedureDate={examination.procedureDate}
          current={plan}
          chosenFrom={record?.assessment}
          save={(store, choice) => saveAssessment(store, target, examination, choice)}
          onSaved={finish}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

export function NewAssessmentScreen() {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const patient = usePatient(patientId);
  const mayAssess = useMayAssess();
  // The key gives another patient an empty form.
  if (patient.data) return <AssessmentEditor key={patient.data.id} patient={patient.data} />;
  if (!mayAssess) return <Paywall inPlace reason="surveillance" />;
  if (patientId) return <UnavailableScreen title={t('surveillance.assessment')} query={patient} />;
  return (
    <>
      <Screen title={t('surveillance.assessment')}>{null}</Screen>
      <PatientPicker onPick={(picked) => router.setParams({ patientId: picked })} onClose={goBack} />
    </>
  );
}

export function EditAssessmentScreen() {
  const { t } = useTranslation();
  const query = useAssessment();
  if (!query.data) return <UnavailableScreen title={t('surveillance.assessment')} query={query} />;
  return <AssessmentEditor key={query.data.assessment.id} patient={query.data.patient} record={query.data} />;
}
