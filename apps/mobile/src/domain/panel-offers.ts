import { CALCULATORS, SCORE_SETS, type Calculator } from '@gi/clinical';
import type { LabValues } from './lab-source';
import { latestFillMap } from './scoring/prefill';

/** Whether the values hold every lab that the calculator always asks of one panel. */
function feeds(values: LabValues, calculator: Calculator): boolean {
  const always = calculator.inputs
    .filter(({ optional, when }) => !optional && !when)
    .map(({ code }): string => code);
  const needed = Object.entries(latestFillMap([calculator])).filter(([code]) => always.includes(code));
  return needed.length > 0 && needed.every(([, analyte]) => values[analyte] !== undefined);
}

/** The ids of the sets and calculators that a panel can feed. A set counts if most of its scores do. */
export function offersFor(values: LabValues): string[] {
  const fed = CALCULATORS.filter((calculator) => feeds(values, calculator));
  const sets = SCORE_SETS.filter(
    ({ calculators }) => calculators.filter((one) => fed.includes(one)).length > calculators.length / 2,
  );
  return [...sets, ...fed].map(({ id }) => id);
}
