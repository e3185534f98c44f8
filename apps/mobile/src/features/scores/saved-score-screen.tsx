import { evaluate, findCalculator, type Calculator, type InputCode } from '@gi/clinical';
import { router, useLocalSearchParams } from 'expo-router';
import type { SavedScore } from '@/data/schema';
import { deleteScore, getScore } from '@/data/scores';
import { useUnitSystem } from '@/data/settings';
import { useStoreQuery } from '@/data/workspace';
import { saveProblem } from '@/domain/scoring/form';
import { ResultCard, ResultValue } from '@/features/calculators/result/result-card';
import { CalculatorReference } from '@/features/calculators/result/working';
import { PatientStrip } from '@/features/patients/patient-strip';
import { useFreePatientId, usePatient } from '@/features/patients/use-patient';
import { useDeleteAction } from '@/features/shared/use-delete-action';
import { passGate } from '@/features/subscription/gate';
import { useClinicalText, type ClinicalText } from '@/i18n/clinical-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';

import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { UnavailableScreen } from '@/ui/states';
import { Text } from '@/ui/text';

interface Props {
  saved: SavedScore;
  calculator: Calculator;
  text: ClinicalText;
}

/** The working is shown only if today's calculator reproduces what was stored. The stored result always stands. */
function StoredResult({ saved, calculator, text }: Props) {
  const outcome = evaluate(calculator, saved.inputs, text.system);
  const reproduced =
    outcome.status === 'scored' &&
    saved.calculatorVersion === calculator.version &&
    outcome.value === saved.result &&
    outcome.band.id === saved.band;
  const band = calculator.bands.find(({ id }) => id === saved.band);

  return (
    <>
      {reproduced ? (
        <ResultCard score={outcome} asOf={saved.asOf} text={text} valueTestID="result-value" />
      ) : (
        <Card tone={band?.tone ?? 'neutral'}>
          <ResultValue
            calculator={calculator}
            value={saved.result}
            band={band}
            text={text}
            testID="result-value"
          />
          <Notice
            text={text.t('scoring.savedScore.olderVersion', {
              saved: saved.calculatorVersion,
              current: calculator.version,
            })}
          />
          {Object.entries(saved.inputs).map(([code, answer]) => (
            <Text
              key={code}
            >{`${text.label(code as InputCode)}: ${text.answer(code as InputCode, answer)}`}</Text>
          ))}
        </Card>
      )}
      <CalculatorReference calculator={calculator} score={reproduced ? outcome : undefined} text={text} />
    </>
  );
}

/** Reading and deleting are never gated, whatever the calculator's tier. */
export function SavedScoreScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const text = useClinicalText(useUnitSystem());
  const { t, format } = text;
  const query = useStoreQuery(['score', id], (store) => getScore(store, id));
  const saved = query.data;
  const patient = usePatient(saved?.patientId).data;
  const freePatientId = useFreePatientId().data;
  const deleteAction = useDeleteAction();
  const calculator = saved && findCalculator(saved.calculatorId);
  if (!calculator) return <UnavailableScreen title={t('scoring.savedScore.title')} query={query} />;

  const edit = (recompute?: 'yes') => {
    if (
      !passGate({
        kind: 'save-score',
        tier: calculator.tier,
        forFreePatient: freePatientId === saved.patientId,
      })
    )
      return;
    router.navigate({ pathname: '/calculators/[id]', params: { id: calculator.id, scoreId: id, recompute } });
  };

  const remove = deleteAction({
    title: t('scoring.savedScore.deleteTitle'),
    message: t('scoring.savedScore.deleteMessage'),
    remove: (store) => deleteScore(store, id),
    testID: 'delete-score',
  });

  return (
    <Screen
      title={text.name(calculator, saved.band)}
      actions={[{ icon: 'edit', label: t('common.edit'), onPress: edit, testID: 'edit-score' }, remove]}
      pinned={patient && <PatientStrip patient={patient} />}
    >
      <Text variant="caption">
        {t('scoring.savedScore.dates', {
          date: format.date(saved.asOf),
          instant: format.instant(saved.computedAt),
        })}
      </Text>
      {saved.labsChanged && (
        <Notice icon="warning" text={t('scoring.savedScore.labsChanged')} testID="labs-changed">
          <Button
            label={t('scoring.savedScore.recompute')}
            onPress={() => edit('yes')}
            testID="recompute-score"
          />
        </Notice>
      )}
      {patient && saveProblem(saved.inputs, saved.asOf, patient, saved.asOf) && (
        <Notice icon="warning" text={t('scoring.savedScore.patientChanged')} testID="patient-changed" />
      )}
      <StoredResult saved={saved} calculator={calculator} text={text} />
    </Screen>
  );
}
