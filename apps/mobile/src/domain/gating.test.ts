import { expect, test } from 'vitest';
import { isAllowed } from './gating';

// Columns: none, active, lapsed. Unverified waits as a lapse does.
test.each([
  [{ kind: 'compute', tier: 'free' }, true, true, true],
  [{ kind: 'compute', tier: 'pro' }, false, true, false],
  [{ kind: 'add-patient', hasPatients: false }, true, true, false],
  [{ kind: 'add-patient', hasPatients: true }, false, true, false],
  [{ kind: 'save-score', tier: 'free', forFreePatient: true }, true, true, false],
  [{ kind: 'save-score', tier: 'free', forFreePatient: false }, false, true, false],
  [{ kind: 'save-score', tier: 'pro', forFreePatient: true }, false, true, false],
  [{ kind: 'save-score', tier: 'pro', forFreePatient: false }, false, true, false],
  [{ kind: 'surveillance' }, false, true, false],
  [{ kind: 'protocol-session' }, false, true, false],
])('%j', (action, none, active, lapsed) => {
  const allowed = ['none', 'active', 'lapsed', 'unverified'].map((access) => isAllowed(access, action));
  expect(allowed).toEqual([none, active, lapsed, lapsed]);
});
