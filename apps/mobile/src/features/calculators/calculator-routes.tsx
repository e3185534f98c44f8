import { findCalculator, findScoreSet, type Calculator } from '@gi/clinical';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useId, useMemo } from 'react';
import { changeSettings, useSettings, useUnitSystem } from '@/data/settings';
import { currentStore } from '@/data/workspace';
import { useClinicalText } from '@/i18n/clinical-text';
import { UnavailableScreen } from '@/ui/states';
import { readFormStart, type FormParameters } from './form/form-start';
import { ScoreFormScreen } from './form/score-form-screen';

const MOST_RECENT = 4;

function noteAsRecent(id: string) {
  const others = useSettings.getState().recentCalculators.filter((recent) => recent !== id);
  // Only a convenience, so a failure is not worth an interruption.
  changeSettings({ recentCalculators: [id, ...others].slice(0, MOST_RECENT) }).catch(() => undefined);
}

function StartedForm({ title, calculators }: { title: string; calculators: readonly Calculator[] }) {
  const parameters = useLocalSearchParams<FormParameters>();
  const queryKey = ['form-start', useId(), parameters];
  // Read once: later writes must not restart a form that is being filled in.
  const start = useQuery({
    queryKey,
    queryFn: () => readFormStart(currentStore(), parameters, calculators),
    staleTime: 'static',
  });
  useEffect(() => noteAsRecent(parameters.id), [parameters.id]);
  if (!start.data) return <UnavailableScreen title={title} query={start} />;
  return (
    <ScoreFormScreen
      key={JSON.stringify(parameters)}
      title={title}
      calculators={calculators}
      start={start.data}
    />
  );
}

export function CalculatorRoute() {
  const text = useClinicalText(useUnitSystem());
  const calculator = findCalculator(useLocalSearchParams<FormParameters>().id);
  const calculators = useMemo(() => (calculator ? [calculator] : []), [calculator]);
  if (!calculator) return <UnavailableScreen title={text.t('common.tabs.calculators')} />;
  return <StartedForm title={text.name(calculator)} calculators={calculators} />;
}

export function ScoreSetRoute() {
  const text = useClinicalText(useUnitSystem());
  const set = findScoreSet(useLocalSearchParams<FormParameters>().id);
  if (!set) return <UnavailableScreen title={text.t('common.tabs.calculators')} />;
  return <StartedForm title={text.lookUp(`clinical.sets.${set.id}`)} calculators={set.calculators} />;
}
