import { byId, byText, fill, openApp, restartWithAccess, tap } from './support/app';
import { addPatient } from './support/patients';
import { addSession } from './support/recall';
import { expect, test } from './support/test';

const TIME = /\d{4}, \d{2}:\d{2}/.source;
const event = (action) => new RegExp(`^${action}.*${TIME}`);

test('acceptance 10: a tick and an untick are two timed events that cannot be edited', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page);
  await tap(page, 'tab-protocols');
  await tap(page, 'protocol-variceal-bleed');
  await tap(page, 'session-start');
  await tap(page, 'picker-patient');

  await tap(page, 'step-airway');
  await expect(byId(page, 'step-airway')).toBeChecked();
  await tap(page, 'step-airway');
  await expect(byId(page, 'step-airway')).not.toBeChecked();

  await page.reload();
  const events = byId(page, 'audit-event');
  await expect(events).toHaveText(['Session started', 'Ticked', 'Unticked'].map(event));
  await expect(events.last()).toContainText('Intubate before endoscopy');
  await expect(events.locator('input, textarea, button, [tabindex]')).toHaveCount(0);
  await expect(events.and(page.getByRole('button'))).toHaveCount(0);
});

test('a calculator opens for the session’s patient, and Back returns to the typed note', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page, { label: 'Bed 4' });
  await addSession(page);
  await fill(page, 'session-note', 'Half a thought');
  await tap(page, 'link-child-pugh');
  await expect(page).toHaveURL(/\/calculators\/child-pugh\?patientId=/);
  await expect(byId(page, 'patient-strip')).toContainText('Bed 4');
  await tap(page, 'back');
  await expect(byId(page, 'session-note')).toHaveValue('Half a thought');
});

test('protocols are free to read, while a session and a paid calculator are not', async ({ page }) => {
  await openApp(page, { path: '/protocols/variceal-bleed' });
  await expect(byId(page, 'protocol-step')).toHaveCount(14);
  await expect(byText(page, 'Baveno VII consensus (2022)')).toBeVisible();
  for (const button of ['session-start', 'link-meld-na']) {
    await tap(page, button);
    await tap(page, 'paywall-close');
  }
  await tap(page, 'link-meld-3');
  await expect(byId(page, 'input-bilirubin')).toBeVisible();
});

for (const access of ['none', 'lapsed']) {
  test(`with access "${access}", an open session can be finished but no other started`, async ({ page }) => {
    await openApp(page, { access: 'active' });
    const patientId = await addPatient(page);
    await addSession(page);
    await restartWithAccess(page, access);

    await tap(page, 'step-airway');
    await fill(page, 'session-note', '<b>Grade 3</b> {{time}}');
    await tap(page, 'session-close');
    await tap(page, 'confirm-yes');
    await expect(byId(page, 'audit-event')).toHaveText(
      ['Session started', 'Ticked', 'Note added', 'Session closed'].map(event),
    );
    await expect(byText(page, '<b>Grade 3</b> {{time}}')).toBeVisible();
    await expect(byId(page, 'step-airway')).toBeDisabled();

    await page.goto(`/patients/${patientId}`);
    await tap(page, 'record-tab-plans');
    await tap(page, 'session-add');
    await tap(page, 'paywall-close');
    await tap(page, 'session-row');
    await tap(page, 'session-delete');
    await tap(page, 'confirm-yes');
    await expect(byText(page, 'No protocol sessions yet.')).toBeVisible();
  });
}
