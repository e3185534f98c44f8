import type { Calculator } from '@gi/clinical';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SEXES } from '@/domain/patient';
import { EMPTY_DRAFT } from '@/domain/scoring/draft';
import { PatientPicker } from '@/features/patients/patient-picker';
import { PatientStrip, Strip } from '@/features/patients/patient-strip';
import { Paywall } from '@/features/subscription/paywall';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { confirmDiscard, useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { Text } from '@/ui/text';
import { FormSections } from './form-sections';
import { carryOver } from './form-start';
import { PrefillOffer } from './prefill-offer';
import { ResultBar } from './result-bar';
import { FullResult, SetResults } from './results';
import { SaveOptions } from './save-options';
import { useSaveScores } from './use-save-scores';
import { useScoreForm, type FormStart } from './use-score-form';

interface Props {
  title: string;
  calculators: readonly Calculator[];
  start: FormStart;
}

/** The one form, for every calculator and every set. */
export function ScoreFormScreen({ title, calculators, start }: Props) {
  const scoreForm = useScoreForm(calculators, start);
  const { form, draft, patient, text } = scoreForm;
  const saving = useSaveScores(scoreForm, start);
  // A quick calculation for no patient is not a record, so leaving it asks nothing.
  const leave = useLeaveGuard(Boolean(patient) && draft.touched);
  const [picking, setPicking] = useState(false);
  const animated = !useReducedMotion();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const resultsTop = useRef(0);
  const isSet = calculators.length > 1;

  if (scoreForm.calculators.length === 0) return <Paywall inPlace reason="compute" />;
  if (scoreForm.awaited) return <UnavailableScreen title={title} query={scoreForm.awaited} />;

  function pickPatient() {
    Keyboard.dismiss();
    setPicking(true);
  }

  async function save() {
    if (!patient) return pickPatient();
    const finished = saving.scores.length === form.outcomes.length;
    if ((await saving.save(patient.id)) && finished && start.patientId === patient.id) leave();
  }

  async function clear() {
    if (patient && draft.touched && !(await confirmDiscard())) return;
    // A saved score keeps its place in the history.
    scoreForm.setDraft({ ...EMPTY_DRAFT, asOf: start.scoreId ? draft.asOf : undefined });
  }

  function showResults() {
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: resultsTop.current - 10, animated });
  }

  const openOther = ({ id }: Calculator) =>
    router.push({
      pathname: '/calculators/[id]',
      params: { id, patientId: patient?.id, carried: carryOver(draft) },
    });

  const changePatient = !start.scoreId && (
    <Button
      kind="plain"
      label={text.t(patient ? 'scoring.form.changePatient' : 'scoring.form.choosePatient')}
      onPress={pickPatient}
      testID="choose-patient"
    />
  );

  return (
    <>
      <Screen
        title={title}
        actions={[
          { icon: 'reset', label: text.t('scoring.form.clear'), onPress: clear, testID: 'clear-form' },
        ]}
        scrollRef={scroll}
        pinned={
          patient ? (
            <PatientStrip patient={patient} end={changePatient} />
          ) : (
            <Strip end={changePatient}>
              <Text>{text.t('scoring.form.noPatient')}</Text>
            </Strip>
          )
        }
        footer={
          <ResultBar
            scoreForm={scoreForm}
            saving={saving}
            isSet={isSet}
            onShowResults={showResults}
            onSave={save}
          />
        }
      >
        {!isSet && (
          <Text variant="caption">{calculators.map((calculator) => text.own(calculator, 'purpose'))}</Text>
        )}
        {patient && <PrefillOffer key={patient.id} scoreForm={scoreForm} patientId={patient.id} />}
        <FormSections scoreForm={scoreForm} />
        {patient && <SaveOptions scoreForm={scoreForm} saving={saving} />}
        <View
          style={layout.stack}
          onLayout={({ nativeEvent }) => (resultsTop.current = nativeEvent.layout.y)}
        >
          {isSet ? (
            <SetResults scoreForm={scoreForm} onOpen={openOther} />
          ) : (
            form.outcomes.map((each) => (
              <FullResult key={each.calculator.id} {...each} scoreForm={scoreForm} onOpen={openOther} />
            ))
          )}
        </View>
      </Screen>
      {picking && (
        <PatientPicker
          known={patient ? undefined : { sex: SEXES.find((sex) => sex === form.answers.sex) }}
          onPick={(id) => {
            void scoreForm.changePatient(id);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
