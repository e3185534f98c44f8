import { answer, byId, byText, changeUnits, fill, openApp, restartWithAccess, tap } from './support/app';
import {
  addEncounter,
  addPanel,
  addPatient,
  daysAgo,
  rowTexts,
  saveScore,
  YEAR_OF_LABS,
} from './support/patients';
import { result } from './support/scores';
import { expect, test } from './support/test';

const history = async (page) => (await rowTexts(page, 'score-row')).map((text) => text.split(' ')[2]);

test('a year of follow-up: encounters, panels, scores, the trend, a corrected lab and a restart', async ({
  page,
}) => {
  await openApp(page);
  await addPatient(page);
  for (const { days, values } of YEAR_OF_LABS) {
    await addEncounter(page, { date: daysAgo(days), note: `Day ${days}` });
    await addPanel(page, { date: daysAgo(days), values });
    await expect(byId(page, 'offer-albi')).toHaveAccessibleName('ALBI. Needs a subscription');
    await tap(page, 'offer-meld-3');
    await expect(byId(page, 'score-date')).toHaveValue(daysAgo(days));
    await saveScore(page);
  }
  await expect(byId(page, 'latest-meld-3')).toContainText(/28 → 15.*Moderate/);

  await tap(page, 'record-tab-scores');
  await expect.poll(() => history(page)).toEqual(['15', '28', '12', '7']);
  const chart = byId(page, 'trend-chart');
  await expect(chart).toHaveAccessibleName(/from 7 on .* to 15 on .* Lowest: 7. Highest: 28. Values: 4./);
  // Day 270 lies a quarter of the way along.
  await chart.click({ position: { x: (await chart.boundingBox()).width * 0.3, y: 30 } });
  await expect(byId(page, 'trend-value')).toHaveText('12');
  await tap(page, 'trend-later');
  await expect(byId(page, 'trend-readout')).toContainText('28High');

  await tap(page, 'record-tab-labs');
  await byId(page, 'panel-row').filter({ hasText: '1.3' }).click();
  await answer(page, { inr: 2.3 });
  await tap(page, 'panel-save');
  await expect(byId(page, 'latest-meld-3')).toContainText('A lab it used has changed');

  await page.reload();
  await expect(byId(page, 'encounter-row')).toHaveCount(4);
  await tap(page, 'record-tab-labs');
  await tap(page, 'open-flow-sheet');
  await expect.poll(() => rowTexts(page, 'flow-inr')).toEqual(['INR 1 1 1.8 2.3']);
  await tap(page, 'back');
  await tap(page, 'record-tab-scores');
  await expect.poll(() => history(page)).toEqual(['15', '28', '12', '7']);
  const flagged = byId(page, 'score-row').filter({ hasText: 'A lab it used has changed' });
  await expect(flagged).toHaveCount(1);

  await flagged.click();
  await expect(result(page)).toHaveText('15');
  await tap(page, 'recompute-score');
  await expect(result(page)).toHaveText('20');
  await tap(page, 'save-score');
  await byId(page, 'edit-score').waitFor();
  await tap(page, 'back');
  await expect.poll(() => history(page)).toEqual(['20', '28', '12', '7']);
  await expect(byId(page, 'labs-changed-flag')).toHaveCount(0);
});

test('one tap scores a patient again, and the record shows the change', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  for (const liquidStools of [9, 4]) {
    await tap(page, 'start-harvey-bradshaw');
    await answer(page, {
      wellBeing: 'very-well',
      abdominalPain: 'none',
      liquidStools,
      abdominalMass: 'none',
    });
    await tap(page, 'no-to-rest');
    await saveScore(page);
  }
  await expect(byId(page, 'latest-harvey-bradshaw')).toContainText(/Harvey-Bradshaw9 → 4.*Remission/);
});

test('bilirubin saved as 34 µmol/L is still 34 after its panel is edited in conventional units', async ({
  page,
}) => {
  await openApp(page, { units: 'SI' });
  await addPatient(page);
  await addPanel(page, { values: { bilirubin: 34, creatinine: 97 } });
  await changeUnits(page, 'conventional');
  await tap(page, 'tab-patients');
  await expect(byId(page, 'value-bilirubin')).toHaveText('1.99 mg/dL');

  await tap(page, 'panel-row');
  await fill(page, 'panel-date', '2026-02-03');
  // A slip that is taken back counts as untouched.
  await fill(page, 'input-creatinine', '1.15');
  await fill(page, 'input-creatinine', '1.1');
  await tap(page, 'panel-save');
  await expect(byId(page, 'panel-row')).toContainText('3 Feb 2026');
  await changeUnits(page, 'SI');
  await tap(page, 'tab-patients');
  await expect(byId(page, 'value-bilirubin')).toHaveText('34 µmol/L');
  await expect(byId(page, 'value-creatinine')).toHaveText('97 µmol/L');
});

for (const [here, there, instant] of [
  ['America/Los_Angeles', 'Pacific/Auckland', '2026-06-15T23:30:00-07:00'],
  ['Pacific/Auckland', 'America/Los_Angeles', '2026-06-15T00:30:00+12:00'],
]) {
  test(`a panel dated near midnight in ${here} keeps its date in ${there}`, async ({ page, context }) => {
    const device = await context.newCDPSession(page);
    await device.send('Emulation.setTimezoneOverride', { timezoneId: here });
    await page.clock.setSystemTime(new Date(instant));
    await openApp(page);
    await addPatient(page);
    await addPanel(page, { values: { inr: 1.2 } });
    await expect(byId(page, 'panel-row')).toContainText('15 Jun 2026');

    await device.send('Emulation.setTimezoneOverride', { timezoneId: there });
    await page.reload();
    expect(await page.evaluate(() => new Date().getDate())).not.toBe(15);
    await tap(page, 'record-tab-labs');
    await expect(byId(page, 'panel-row')).toContainText('15 Jun 2026');
    await tap(page, 'panel-row');
    await expect(byId(page, 'panel-date')).toHaveValue('2026-06-15');
  });
}

test('the flow sheet pages through the dates', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  for (const crp of [1, 2, 3, 4, 5]) await addPanel(page, { date: daysAgo(10 - crp), values: { crp } });
  await addPanel(page, { values: { inr: 1.1 } });
  await tap(page, 'open-flow-sheet');
  await expect.poll(() => rowTexts(page, 'flow-crp')).toEqual(['CRP mg/L 3 4 5 –']);
  await tap(page, 'flow-earlier');
  await expect.poll(() => rowTexts(page, 'flow-crp')).toEqual(['CRP mg/L 1 2']);
  await expect(byId(page, 'flow-earlier')).toBeDisabled();
});

test("acceptance 7: after a lapse a patient's encounters, labs, trends and paid scores are readable", async ({
  page,
}) => {
  await openApp(page, { access: 'active', units: 'SI' });
  await addPatient(page, { label: 'Free' });
  await addPatient(page, { label: 'Second' });
  await addEncounter(page, { note: 'Stable' });
  await addPanel(page, { values: { bilirubin: 34.2, albumin: 35 } });
  await tap(page, 'offer-albi');
  await saveScore(page);

  await restartWithAccess(page, 'lapsed');
  await tap(page, 'back');
  await byId(page, 'patient-row').filter({ hasText: 'Second' }).click();
  await expect(byId(page, 'encounter-row')).toContainText('Stable');
  await expect(byId(page, 'start-albi')).toHaveAccessibleName('ALBI. Needs a subscription');
  await tap(page, 'record-tab-labs');
  await expect(byId(page, 'value-bilirubin')).toHaveText('34.2 µmol/L');
  await tap(page, 'record-tab-scores');
  await expect(byId(page, 'trend-value')).toHaveText('-1.96');
  await tap(page, 'score-row');
  await expect(result(page)).toHaveText('-1.96');
  await expect(byId(page, 'working')).toBeVisible();
  await expect(byText(page, 'Limitations')).toBeVisible();
});
