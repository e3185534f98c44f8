import { CALCULATORS, type Band, type Calculator } from '@gi/clinical';

interface Banded {
  calculatorId: string;
  band: string;
}

/** Undefined for a band that only an older version of the calculator had. */
export function bandOf(calculator: Calculator, score: Banded): Band | undefined {
  return calculator.bands.find(({ id }) => id === score.band);
}

/** Splits one calculator's results into the series that may be compared, keeping their order. */
export function byVariant<Score extends Banded>(calculator: Calculator, scores: readonly Score[]): Score[][] {
  const variantOf = (score: Score) => bandOf(calculator, score)?.variant;
  return [...new Set(scores.map(variantOf))].map((variant) =>
    scores.filter((score) => variantOf(score) === variant),
  );
}

export interface LatestResult<Score> {
  calculator: Calculator;
  latest: Score;
  previous: Score | undefined;
}

/** From results that are newest first. The most recent date leads, and one day's are in the catalogue's order. */
export function latestResults<Score extends Banded & { asOf: string }>(
  scores: readonly Score[],
): LatestResult<Score>[] {
  return CALCULATORS.flatMap((calculator) => {
    const own = scores.filter(({ calculatorId }) => calculatorId === calculator.id);
    const [latest, previous] = byVariant(calculator, own)[0] ?? [];
    return latest ? { calculator, latest, previous } : [];
  }).sort((a, b) => b.latest.asOf.localeCompare(a.latest.asOf));
}

/**
 * The bands to shade behind a series. There are none if its results were judged on different scales, as
 * CLIF-C ACLF is with and without ACLF, since one shading would then misplace some of them.
 */
export function sharedScale(calculator: Calculator, series: readonly Banded[]): Band[] {
  const [first, ...rest] = series.map((score) => bandOf(calculator, score));
  if (!first || rest.some((band) => !band || band.when !== first.when)) return [];
  return calculator.bands.filter(({ when }) => when === first.when);
}
