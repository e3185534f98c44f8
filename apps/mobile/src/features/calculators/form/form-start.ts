import type { Calculator } from '@gi/clinical';
import { getPatient } from '@/data/patients';
import { panelsById } from '@/data/prefill-panels';
import { getScore } from '@/data/scores';
import type { Store } from '@/data/store';
import { newId } from '@/device/ids';
import { ageOn } from '@/domain/patient';
import { draftOfSaved, EMPTY_DRAFT, panelIdsOf, type ScoreDraft } from '@/domain/scoring/draft';
import { latestFillMap, withCorrectedLabs, withPanel } from '@/domain/scoring/prefill';
import type { FormStart } from './use-score-form';

export type FormParameters = {
  id: string;
  patientId?: string;
  /** Fill from this panel, and take its date. */
  panelId?: string;
  /** Edit this saved score. */
  scoreId?: string;
  /** With `scoreId`: read its labs again first. */
  recompute?: string;
  /** A token from `carryOver`. */
  carried?: string;
};

let carried: { token: string; draft: ScoreDraft } | undefined;

/** Hands a draft to the next form in memory, since values do not belong in a link. */
export function carryOver(draft: ScoreDraft): string {
  carried = { token: newId(), draft };
  return carried.token;
}

async function startFromScore(store: Store, scoreId: string, { id, recompute }: FormParameters) {
  const saved = await getScore(store, scoreId);
  const patient = saved && (await getPatient(store, saved.patientId));
  if (!patient || saved.calculatorId !== id) return null;

  // An age that came from the year of birth goes on following the clinical date.
  const { age, ...others } = saved.inputs;
  const draft = draftOfSaved({
    ...saved,
    inputs: age === ageOn(saved.asOf, patient.birthYear) ? others : saved.inputs,
  });

  return {
    patientId: patient.id,
    scoreId,
    draft: recompute
      ? withCorrectedLabs(draft, await panelsById(store, patient.id, panelIdsOf(draft)))
      : draft,
  };
}

/** Null if the link names a score or panel that does not exist. */
export async function readFormStart(
  store: Store,
  parameters: FormParameters,
  calculators: readonly Calculator[],
): Promise<FormStart | null> {
  const { patientId, panelId, scoreId } = parameters;
  if (scoreId) return startFromScore(store, scoreId, parameters);
  if (patientId && panelId) {
    const [panel] = await panelsById(store, patientId, [panelId]);
    if (!panel) return null;
    return {
      patientId,
      draft: { ...withPanel(EMPTY_DRAFT, panel, latestFillMap(calculators)), asOf: panel.date },
    };
  }
  return { patientId, draft: carried && carried.token === parameters.carried ? carried.draft : EMPTY_DRAFT };
}
