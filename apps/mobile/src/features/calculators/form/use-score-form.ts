import { NUMBER_INPUTS, type Calculator, type NumberCode, type QuestionCode } from '@gi/clinical';
import { useCallback, useMemo, useState } from 'react';
import { useAccess } from '@/data/billing/subscription';
import { getPatient } from '@/data/patients';
import { panelsById } from '@/data/prefill-panels';
import { wasOnDialysis } from '@/data/scores';
import { useSettings, useUnitSystem } from '@/data/settings';
import { useStoreQuery } from '@/data/workspace';
import { toCalendarDate } from '@/domain/calendar';
import { isAllowed } from '@/domain/gating';
import { readEntry, type QuantityEntry } from '@/domain/quantity-entry';
import { EMPTY_DRAFT, panelIdsOf, withChoice, withEntry, type ScoreDraft } from '@/domain/scoring/draft';
import { formSections } from '@/domain/scoring/fields';
import { readForm } from '@/domain/scoring/form';
import { withCorrectedLabs } from '@/domain/scoring/prefill';
import { saveSettings } from '@/features/settings/save-settings';
import { useClinicalText } from '@/i18n/clinical-text';
import { confirmDiscard } from '@/ui/leave-guard';

export interface FormStart {
  draft: ScoreDraft;
  patientId?: string;
  /** The saved score that this form edits. */
  scoreId?: string;
}

function rememberConstant(code: NumberCode, entry: QuantityEntry) {
  if (!NUMBER_INPUTS[code].laboratoryConstant || !('text' in entry)) return;
  const typed = readEntry(entry, { code, system: entry.typedIn });
  // Anything else forgets it, or the "10" on the way to a refused "105" would be remembered.
  const value = typed.status === 'valid' ? typed.value : undefined;
  void saveSettings({
    laboratoryConstants: { ...useSettings.getState().laboratoryConstants, [code]: value },
  });
}

/** The state of one form, for one calculator or for several. */
export function useScoreForm(offered: readonly Calculator[], start: FormStart) {
  const system = useUnitSystem();
  const text = useClinicalText(system);
  const access = useAccess();
  const [draft, setDraft] = useState(start.draft);
  const [patientId, setPatientId] = useState(start.patientId);
  const [draftForNoPatient, setDraftForNoPatient] = useState<ScoreDraft>();
  // As they were when the form opened: another form must not change this one's result.
  const [laboratoryConstants] = useState(useSettings.getState().laboratoryConstants);

  const patientQuery = useStoreQuery(['form-patient', patientId], async (store) => {
    const found = patientId ? await getPatient(store, patientId) : null;
    return found && { ...found, wasOnDialysis: await wasOnDialysis(store, found.id) };
  });
  const patient = patientQuery.data ?? undefined;

  // A prefilled value follows its panel while the form is open. Those of a saved score wait for Recompute.
  const panelIds = start.scoreId ? [] : panelIdsOf(draft);
  const panels = useStoreQuery(['form-panels', patientId, panelIds], async (store) =>
    patientId && panelIds.length > 0 ? panelsById(store, patientId, panelIds) : null,
  ).data;
  const [followedPanels, setFollowedPanels] = useState(panels);
  if (panels !== followedPanels) {
    setFollowedPanels(panels);
    if (panels) setDraft(withCorrectedLabs(draft, panels));
  }

  const calculators = useMemo(
    () => offered.filter(({ tier }) => isAllowed(access, { kind: 'compute', tier })),
    [offered, access],
  );
  const sections = useMemo(() => formSections(calculators), [calculators]);
  const today = toCalendarDate(new Date());
  const form = useMemo(
    () => readForm(draft, { calculators, sections, system, today, laboratoryConstants, patient }),
    [draft, calculators, sections, system, today, laboratoryConstants, patient],
  );

  const type = useCallback((code: NumberCode, entry: QuantityEntry) => {
    setDraft((current) => withEntry(current, code, entry));
    rememberConstant(code, entry);
  }, []);
  const choose = useCallback(
    (code: QuestionCode, answer: boolean | string) =>
      setDraft((current) => withChoice(current, code, answer)),
    [],
  );

  return {
    text,
    today,
    calculators,
    locked: offered.filter((calculator) => !calculators.includes(calculator)),
    patient,
    /** Set until a chosen patient's record has been read, since the form's defaults depend on it. */
    awaited: patientId && patientQuery.status !== 'success' ? patientQuery : undefined,
    draft,
    setDraft,
    form,
    type,
    choose,
    answerNo: (codes: QuestionCode[]) =>
      setDraft((current) => codes.reduce((each, code) => withChoice(each, code, false), current)),
    /** Entries made for no patient are kept. One patient's entries never pass to another. */
    async changePatient(id: string) {
      // Entries that contradicted the patient from the moment they were chosen were never that patient's.
      const misTapped = draft === draftForNoPatient && Boolean(form.saveProblem?.endsWith('conflict'));
      if (patientId === undefined) setDraftForNoPatient(draft);
      else if (patientId !== id && !misTapped) {
        if (draft.touched && !(await confirmDiscard())) return;
        setDraft(EMPTY_DRAFT);
      }
      setPatientId(id);
    },
  };
}

export type ScoreForm = ReturnType<typeof useScoreForm>;
