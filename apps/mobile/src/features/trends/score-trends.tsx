import { resultDecimals, type Calculator } from '@gi/clinical';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listResults, type ListedScore } from '@/data/score-history';
import { useUnitSystem } from '@/data/settings';
import { currentStore } from '@/data/workspace';
import { bandOf, byVariant, sharedScale } from '@/domain/score-series';
import { useClinicalText } from '@/i18n/clinical-text';
import { Choices } from '@/ui/choices';
import { Unavailable } from '@/ui/states';
import { SectionLabel } from '@/ui/text';
import { TrendChart } from './trend-chart';
import { useLatestResults } from './use-latest-results';

function SeriesChart({ calculator, series }: { calculator: Calculator; series: ListedScore[] }) {
  const text = useClinicalText(useUnitSystem());
  const points = series.map((score) => {
    const band = bandOf(calculator, score);
    return {
      id: score.id,
      date: score.asOf,
      value: score.result,
      text: text.result(calculator, score.result),
      band: band && { name: text.bandName(calculator, band.id), tone: band.tone },
    };
  });
  return (
    <TrendChart
      name={text.name(calculator, series[0]?.band)}
      points={points}
      bands={sharedScale(calculator, series).map((band) => ({
        ...band,
        name: text.bandName(calculator, band.id),
      }))}
      smallestStep={10 ** -resultDecimals(calculator)}
    />
  );
}

/** The trend of any one calculator that the patient has results of. Each variant gets its own chart. */
export function ScoreTrends({ patientId }: { patientId: string }) {
  const text = useClinicalText(useUnitSystem());
  const [chosenId, setChosenId] = useState<string>();
  const calculators = useLatestResults(patientId).data?.map(({ calculator }) => calculator) ?? [];
  const chosen = calculators.find(({ id }) => id === chosenId) ?? calculators[0];
  const trend = useQuery({
    queryKey: ['score-trend', patientId, chosen?.id],
    queryFn: async () =>
      chosen
        ? { calculator: chosen, results: await listResults(currentStore(), patientId, chosen.id) }
        : null,
    // The list beneath would jump if the chart gave way to a spinner.
    placeholderData: keepPreviousData,
  });
  if (!chosen) return null;

  const shown = trend.data;
  return (
    <>
      <SectionLabel>{text.t('patients.trend.title')}</SectionLabel>
      {calculators.length > 1 && (
        <Choices
          label={text.t('patients.trend.title')}
          options={calculators.map((calculator) => ({ value: calculator.id, label: text.name(calculator) }))}
          value={chosen.id}
          onChange={setChosenId}
          testID="trend-of"
        />
      )}
      {shown ? (
        byVariant(shown.calculator, shown.results).map((series) => (
          <SeriesChart key={series[0]?.id} calculator={shown.calculator} series={series} />
        ))
      ) : (
        <Unavailable query={trend.isError ? trend : { ...trend, status: 'pending' }} />
      )}
      <SectionLabel>{text.t('patients.scores.history')}</SectionLabel>
    </>
  );
}
