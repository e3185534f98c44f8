import type { Calculator } from '@gi/clinical';
import type { Access } from './entitlement';

/** Everything that is ever gated. Reading, editing a record, exporting, importing and deleting never are. */
export type GatedAction =
  | { kind: 'add-patient'; hasPatients: boolean }
  | { kind: 'compute'; tier: Calculator['tier'] }
  | { kind: 'save-score'; tier: Calculator['tier']; forFreePatient: boolean }
  /** Creating an assessment or a plan, or changing an assessment's findings. */
  | { kind: 'surveillance' }
  | { kind: 'protocol-session' };

export type GateReason = GatedAction['kind'];

export const GATE_REASONS: readonly GateReason[] = [
  'add-patient',
  'compute',
  'save-score',
  'surveillance',
  'protocol-session',
];

export function isAllowed(access: Access, action: GatedAction): boolean {
  if (access === 'active') return true;
  switch (action.kind) {
    case 'compute':
      return action.tier === 'free';
    case 'add-patient':
      return access === 'none' && !action.hasPatients;
    case 'save-score':
      return access === 'none' && action.tier === 'free' && action.forFreePatient;
    case 'surveillance':
    case 'protocol-session':
      return false;
  }
}

export class GatedError extends Error {
  constructor(readonly reason: GateReason) {
    super(`A subscription is needed: ${reason}`);
  }
}
