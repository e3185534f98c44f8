import { isAnalyte, type AnalyteCode, type Calculator, type NumberCode, type Timepoint } from '@gi/clinical';
import { daysBetween, type CalendarDate } from '../calendar';
import type { LabValues } from '../lab-source';
import { isEmpty, sourcesOf, withFills, withoutFills, type Fill, type ScoreDraft } from './draft';

export interface Panel {
  id: string;
  date: CalendarDate;
  time: string | null;
  createdAt: string;
  values: LabValues;
}

/** Which analyte fills which field. */
export type FillMap = Timepoint['fills'];

const FRESH_DAYS = { acute: 1, routine: 90 };
const MOST_DAYS_APART = 7;

/** Oldest first. On one day, a panel without a time is placed by when it was entered. */
function comparePanels(a: Panel, b: Panel): number {
  const byTime = a.time && b.time ? a.time.localeCompare(b.time) : 0;
  return a.date.localeCompare(b.date) || byTime || a.createdAt.localeCompare(b.createdAt);
}

/** The fields that one date's labs may fill. A calculator that compares dates offers only its latest. */
export function latestFillMap(calculators: readonly Calculator[]): FillMap {
  return Object.fromEntries(
    calculators.flatMap(({ inputs, timepoints }): [string, AnalyteCode][] =>
      timepoints
        ? Object.entries(timepoints.find(({ isLatest }) => isLatest)?.fills ?? {})
        : inputs
            .map(({ code }) => code)
            .filter(isAnalyte)
            .map((code) => [code, code]),
    ),
  );
}

/** The newest value of each analyte among the panels. */
export function fillsFrom(panels: readonly Panel[], map: FillMap): Fill[] {
  const newestFirst = [...panels].sort((a, b) => comparePanels(b, a));
  return (Object.entries(map) as [NumberCode, AnalyteCode][]).flatMap(([code, analyte]) => {
    const panel = newestFirst.find(({ values }) => values[analyte] !== undefined);
    const value = panel?.values[analyte];
    return panel && value !== undefined
      ? { code, value, source: { panelId: panel.id, analyte, date: panel.date } }
      : [];
  });
}

/** A panel can serve one timepoint only, and timepoints keep their order in time. */
export function suitsTimepoint(
  panel: Panel,
  timepoint: Timepoint,
  all: readonly Timepoint[],
  draft: ScoreDraft,
) {
  return sourcesOf(draft).every(([code, source]) => {
    const offset = all.findIndex(({ fills }) => code in fills) - all.indexOf(timepoint);
    if (offset === 0) return true;
    return (
      source.panelId !== panel.id && (offset < 0 ? source.date <= panel.date : source.date >= panel.date)
    );
  });
}

/** Fills a timepoint from one panel, in place of any panel chosen before. */
export function withPanel(draft: ScoreDraft, panel: Panel, map: FillMap): ScoreDraft {
  const cleared = withoutFills(draft, Object.keys(map));
  return withFills(
    cleared,
    fillsFrom([panel], map).filter(({ code }) => isEmpty(cleared, code)),
  );
}

/** The latest labs for the form's empty fields: `fresh` ones are filled on one tap, `older` ones only on another. */
export function offerLatest(
  draft: ScoreDraft,
  calculators: readonly Calculator[],
  panels: readonly Panel[],
  on: CalendarDate,
): { fresh: Fill[]; older: Fill[] } {
  const timepoints = calculators.flatMap((calculator) => calculator.timepoints ?? []);
  const latest = timepoints.find(({ isLatest }) => isLatest);
  const usable = panels.filter(
    (panel) => panel.date <= on && (!latest || suitsTimepoint(panel, latest, timepoints, draft)),
  );
  const map = latestFillMap(calculators);
  const fills = fillsFrom(usable, map).filter(({ code }) => isEmpty(draft, code));

  const freshDays = Math.min(...calculators.map(({ pace }) => FRESH_DAYS[pace]));
  const dates = sourcesOf(draft).flatMap(([code, { date }]) => (code in map ? date : []));
  const fresh: Fill[] = [];
  for (const fill of [...fills].sort((a, b) => b.source.date.localeCompare(a.source.date))) {
    const { date } = fill.source;
    const nearTheRest = dates.every((other) => Math.abs(daysBetween(date, other)) <= MOST_DAYS_APART);
    if (daysBetween(date, on) > freshDays || !nearTheRest) continue;
    fresh.push(fill);
    dates.push(date);
  }
  return { fresh, older: fills.filter((fill) => !fresh.includes(fill)) };
}

/** Reads each filled value again from its panel. One that is gone leaves its field empty. */
export function withCorrectedLabs(draft: ScoreDraft, panels: readonly Panel[]): ScoreDraft {
  const sources = sourcesOf(draft);
  const fills = sources.flatMap(([code, { panelId, analyte }]) =>
    fillsFrom(
      panels.filter(({ id }) => id === panelId),
      { [code]: analyte },
    ),
  );
  const unchanged = ({ code, value, source }: Fill) =>
    source.date === draft.sources[code]?.date &&
    JSON.stringify(draft.entries[code]) === JSON.stringify({ stored: value });
  if (fills.length === sources.length && fills.every(unchanged)) return draft;

  // A score that took its date from a panel follows that panel to its corrected date.
  const datedBy = sources.find(([, { date }]) => date === draft.asOf)?.[1].panelId;
  const asOf = panels.find(({ id }) => id === datedBy)?.date ?? draft.asOf;
  return { ...withFills(withoutFills(draft, Object.keys(draft.sources)), fills), asOf };
}
