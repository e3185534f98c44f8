import { findCalculator, findScoreSet } from '@gi/clinical';
import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { atNoon, daysBetween, toCalendarDate } from '../calendar';
import { EMPTY_DRAFT, withEntry } from './draft';
import { latestFillMap, offerLatest, suitsTimepoint, withCorrectedLabs, withPanel } from './prefill';

const TODAY = '2027-01-06';
const daysAgo = (days) => toCalendarDate(addDays(atNoon(TODAY), -days));
const panel = (days, values, more = {}) => ({
  id: `panel-${days}`,
  date: daysAgo(days),
  time: null,
  createdAt: '1',
  values,
  ...more,
});

function offer(id, panels, draft = EMPTY_DRAFT) {
  const { fresh, older } = offerLatest(
    draft,
    findScoreSet(id)?.calculators ?? [findCalculator(id)],
    panels,
    TODAY,
  );
  const values = (fills) => Object.fromEntries(fills.map(({ code, value }) => [code, value]));
  return { fresh: values(fresh), older: values(older) };
}

describe('the latest labs', () => {
  test.each([
    ['glasgow-blatchford', 1, true],
    ['glasgow-blatchford', 2, false],
    ['glasgow-blatchford', 730, false],
  ])('%s takes a value %i days old: %s', (id, days, fresh) => {
    expect(offer(id, [panel(days, { urea: 7 })])[fresh ? 'fresh' : 'older']).toEqual({ urea: 7 });
  });

  test('a routine score takes 90 days, and a set its strictest window', () => {
    expect(offer('meld-3', [panel(90, { inr: 2 })]).fresh).toEqual({ inr: 2 });
    expect(offer('meld-3', [panel(91, { inr: 2 })]).fresh).toEqual({});
    expect(offer('alcohol-hepatitis', [panel(2, { sodium: 130 })])).toEqual({
      fresh: {},
      older: { sodium: 130 },
    });
  });

  test('each analyte comes from its own newest panel, within 7 days of the rest', () => {
    const panels = [panel(10, { ast: 1 }), panel(17, { ast: 2, alt: 3 }), panel(18, { platelets: 4 })];
    expect(offer('fib-4', panels)).toEqual({ fresh: { ast: 1, alt: 3 }, older: { platelets: 4 } });
  });

  test('on one day the later panel wins: by time, or else by when it was entered', () => {
    const morning = panel(0, { inr: 1 }, { time: '08:00', createdAt: '2' });
    expect(offer('meld-3', [morning, panel(0, { inr: 2 }, { time: '15:00', createdAt: '1' })]).fresh).toEqual(
      { inr: 2 },
    );
    expect(offer('meld-3', [morning, panel(0, { inr: 3 }, { createdAt: '3' })]).fresh).toEqual({ inr: 3 });
  });

  test('what was typed is never offered over, even if it is not valid', () => {
    const draft = withEntry(EMPTY_DRAFT, 'ast', { text: 'x', typedIn: 'SI' });
    expect(offer('fib-4', [panel(0, { ast: 1, alt: 2 })], draft)).toEqual({ fresh: { alt: 2 }, older: {} });
  });

  test('fresh values are always within the window and 7 days of each other', () => {
    const analytes = fc.subarray(['bilirubin', 'sodium', 'inr', 'creatinine', 'albumin']);
    const panels = fc.array(fc.tuple(fc.nat(110), analytes), { maxLength: 8 });
    fc.assert(
      fc.property(panels, (generated) => {
        const all = generated.map(([days, codes]) =>
          panel(days, Object.fromEntries(codes.map((code) => [code, 1]))),
        );
        const { fresh, older } = offerLatest(EMPTY_DRAFT, [findCalculator('meld-3')], all, TODAY);
        const ages = fresh.map(({ source }) => daysBetween(source.date, TODAY));
        expect(Math.max(...ages)).toBeLessThanOrEqual(Math.min(90, Math.min(...ages) + 7));
        expect(fresh.length + older.length).toBe(new Set(generated.flatMap(([, codes]) => codes)).size);
      }),
    );
  });
});

describe('two dates', () => {
  const everything = { bilirubin: 200, albumin: 30, urea: 7, haematocrit: 44, wbc: 9, calcium: 2.2 };

  test('the latest labs fill only day 7 of Lille, and nothing of Ranson', () => {
    expect(offer('lille', [panel(0, everything)])).toEqual({ fresh: { bilirubinDay7: 200 }, older: {} });
    expect(offer('ranson', [panel(0, everything)])).toEqual({ fresh: {}, older: {} });
  });

  test('the panel of day 0 is not also day 7', () => {
    const only = panel(0, everything);
    const draft = withPanel(EMPTY_DRAFT, only, findCalculator('lille').timepoints[0].fills);
    expect(offer('lille', [only], draft)).toEqual({ fresh: {}, older: {} });
  });

  test('the 48-hour panel of Ranson is another one, and not an earlier one', () => {
    const { timepoints } = findCalculator('ranson');
    const [admission, later] = timepoints;
    const draft = withPanel(EMPTY_DRAFT, panel(2, everything), admission.fills);
    const suits = (days, timepoint) => suitsTimepoint(panel(days, everything), timepoint, timepoints, draft);
    expect([suits(3, later), suits(2, later), suits(0, later), suits(3, admission)]).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test('choosing another panel leaves no value of the first', () => {
    const { fills } = findCalculator('ranson').timepoints[0];
    const draft = withPanel(
      withPanel(EMPTY_DRAFT, panel(2, everything), fills),
      panel(3, { wbc: 20 }),
      fills,
    );
    expect(draft.entries).toEqual({ wbc: { stored: 20 } });
  });
});

test('recomputing takes corrected values and dates, and empties what was deleted', () => {
  const original = panel(5, { ast: 400, alt: 30 });
  const draft = {
    ...withPanel(EMPTY_DRAFT, original, latestFillMap([findCalculator('fib-4')])),
    asOf: original.date,
  };
  const corrected = withCorrectedLabs(draft, [{ ...original, date: daysAgo(6), values: { ast: 40 } }]);
  expect(corrected.entries).toEqual({ ast: { stored: 40 } });
  expect(corrected.asOf).toBe(daysAgo(6));
  expect(withCorrectedLabs(draft, []).entries).toEqual({});
});
