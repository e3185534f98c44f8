import { beforeEach, expect, jest, test } from '@jest/globals';
import { findProtocol } from '@gi/clinical/protocols';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { startSession } from '@/data/sessions';
import { currentStore, queryClient } from '@/data/workspace';
import { shiftDays } from '@/domain/recall';
import german from '@/i18n/locales/de/surveillance.json';
import { addPlan } from '../recall';
import { addPatient } from '../test-store';
import { act, find, findText, launchApp, press, screen, setUpDevice, type } from './app';
import { pending, scheduleNotificationAsync, system } from './fakes/notifications';
import { beAway } from './privacy-steps';

jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => undefined) }));

const BODY = 'A surveillance recall is due. Open the app to view.';
const LABEL = 'Zebra-77';
let store, patientId;

const until = (check) => waitFor(check, { timeout: 20_000 });
const pendingDays = () => [...pending.keys()].sort();

async function open(href) {
  await act(async () => {
    void queryClient.invalidateQueries();
    router.navigate(href);
  });
}

const returnToForeground = () => beAway(1000);

beforeEach(async () => {
  jest.clearAllMocks();
  await setUpDevice({ subscribed: true });
  launchApp('/surveillance');
  await find('assessment-add');
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  store = currentStore();
  patientId = await addPatient(store, { label: LABEL });
});

async function planThroughTheForm() {
  await open(`/assessments/new?patientId=${patientId}`);
  for (const name of ['prepAdequate', 'complete', 'polypsFound']) await press(`input-${name}-true`);
  await type('polyp-size', '12');
  for (const choice of ['histology-tubular-adenoma', 'dysplasia-low', 'piecemeal-false'])
    await press(`polyp-${choice}`);
  for (const button of ['choose-USMSTF', 'plan-lead-7', 'plan-save']) await press(button);
  expect(await find('plan-due-date')).toHaveTextContent('6 Jan 2030');
}

test('acceptance 6: a 7-day lead schedules a reminder a week early, with no patient data', async () => {
  await planThroughTheForm();
  await findText(/Reminder set for 30 Dec 2029/);
  const trigger = Platform.select({
    ios: { type: 'calendar', year: 2029, month: 12, day: 30, hour: 9, minute: 0, repeats: false },
    android: { type: 'date', date: new Date(2029, 11, 30, 9), channelId: 'recalls' },
  });
  expect([...pending.values()]).toEqual([
    { identifier: '2029-12-30', content: { body: BODY, sound: true }, trigger },
  ]);

  await press('plan-lead-30');
  await until(() => expect(pendingDays()).toEqual(['2029-12-07']));
  await press('plan-done');
  await until(() => expect(pendingDays()).toEqual([]));
});

test('a denied permission is shown with its button, and granting it later schedules the reminder', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  system.answer = 'denied';
  await planThroughTheForm();
  await findText('Reminders off – enable in system settings');
  await press('reminder-remedy');
  expect(openSettings).toHaveBeenCalled();
  expect(pendingDays()).toEqual([]);

  system.status = 'granted';
  await returnToForeground();
  await findText(/Reminder set for/);
  expect(pendingDays()).toEqual(['2029-12-30']);

  system.channelMuted = true;
  await returnToForeground();
  await findText(Platform.OS === 'android' ? /Reminders off/ : /Reminder set for/);
});

test('of 65 future plans the nearest 64 are pending, and cancelling one schedules the 65th', async () => {
  system.status = 'granted';
  const plans = [];
  for (let day = 0; day < 65; day++)
    plans.push(await addPlan(store, patientId, shiftDays('2025-03-01', day)));
  const days = plans.map(({ dueDate }) => dueDate);
  await open(`/plans/${plans[64].id}`);
  await findText(/only the 64 nearest/);
  expect(pendingDays()).toEqual(days.slice(0, 64));

  await open(`/plans/${plans[0].id}`);
  await findText('1 Mar 2028');
  await press('plan-cancel');
  await until(() => expect(pendingDays()).toEqual(days.slice(1)));
});

test('a reminder date that has passed schedules nothing and says so', async () => {
  system.status = 'granted';
  await open(`/plans/${(await addPlan(store, patientId, '2024-01-20', { leadDays: 30 })).id}`);
  await findText(/reminder date has passed/);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reminders are rebuilt after a failure, on foreground and in a new language', async () => {
  system.status = 'granted';
  const plan = await addPlan(store, patientId, '2025-03-01');
  const schedule = scheduleNotificationAsync.getMockImplementation();
  scheduleNotificationAsync.mockRejectedValue(new Error('The system refused'));
  await open(`/plans/${plan.id}`);
  await findText('1 Mar 2028');
  await findText(/could not be set/);
  await until(() => expect(queryClient.isFetching()).toBe(0));
  scheduleNotificationAsync.mockImplementation(schedule);
  await press('reminder-remedy');
  await findText(/Reminder set for/);

  pending.clear();
  await returnToForeground();
  await until(() => expect(pendingDays()).toEqual(['2028-03-01']));

  await open('/settings');
  await press('language-de');
  await until(() => expect(pending.get('2028-03-01').content.body).toBe(german.reminder.body));
});

test.each([
  ['the bundled version shows its current wording', 1, /Intubate before endoscopy/],
  ['another version shows the text it began with', 7, /Stored airway/],
])('a session of %s, and a tick is felt', async (_, version, wording) => {
  const id = store.newId();
  await startSession(
    store,
    { id, patientId },
    { ...findProtocol('variceal-bleed'), version },
    (step) => `Stored ${step}`,
  );
  await open(`/sessions/${id}`);
  expect(await find('step-airway')).toHaveTextContent(wording);
  await press('step-airway');
  await until(() => expect(screen.getByTestId('step-airway')).toBeChecked());
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
