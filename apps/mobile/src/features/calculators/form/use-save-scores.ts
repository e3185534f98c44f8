import type { AnalyteCode, Score } from '@gi/clinical';
import { useState } from 'react';
import { saveScores } from '@/data/scores';
import { recordedHaptic } from '@/device/haptics';
import { withFills } from '@/domain/scoring/draft';
import { useWrite } from '@/features/shared/use-write';
import { toast } from '@/ui/toast';
import type { FormStart, ScoreForm } from './use-score-form';

export function useSaveScores({ form, draft, setDraft, patient, text }: ScoreForm, start: FormStart) {
  const { write, busy } = useWrite();
  // An edited score's labs were offered for storing when it was first saved.
  const [storeLabs, setStoreLabs] = useState(!start.scoreId);
  const [stored, setStored] = useState<string[]>([]);

  const fingerprint = ({ calculator, inputs }: Score) =>
    JSON.stringify([patient?.id, form.asOf, calculator.id, inputs]);
  const scores = form.outcomes.flatMap(({ outcome }) => (outcome.status === 'scored' ? outcome : []));
  const unsaved = scores.filter((score) => !stored.includes(fingerprint(score)));
  const typedLabs = Object.entries(form.typedLabs) as [AnalyteCode, number][];

  /** Resolves true once the scores are stored. */
  async function save(patientId: string): Promise<boolean> {
    const { asOf } = form;
    const withLabs = storeLabs && typedLabs.length > 0;
    return write(async (store) => {
      const panel = withLabs ? { id: store.newId(), values: form.typedLabs } : undefined;
      const fills = panel
        ? typedLabs.map(([code, value]) => ({
            code,
            value,
            source: { panelId: panel.id, analyte: code, date: asOf },
          }))
        : [];
      await saveScores(store, {
        patientId,
        asOf,
        scores: unsaved.map((score) => ({ id: start.scoreId ?? store.newId(), score })),
        sources: withFills(draft, fills).sources,
        panel,
      });
      setStored([...stored, ...unsaved.map(fingerprint)]);
      // The typed labs now have a panel, so a later save does not store them again.
      setDraft((current) => (current === draft ? { ...withFills(draft, fills), touched: false } : current));
      recordedHaptic();
      toast(text.t(withLabs ? 'scoring.save.doneWithLabs' : 'scoring.save.done'));
    });
  }

  return {
    scores,
    save,
    canSave: unsaved.length > 0 && !busy && !form.saveProblem,
    allSaved: scores.length > 0 && unsaved.length === 0,
    hasTypedLabs: typedLabs.length > 0,
    storeLabs,
    setStoreLabs,
  };
}

export type Saving = ReturnType<typeof useSaveScores>;
