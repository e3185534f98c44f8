import type { Score } from '@gi/clinical';
import { useState } from 'react';
import { panelsById } from '@/data/prefill-panels';
import { saveScores } from '@/data/scores';
import type { Store } from '@/data/store';
import { recordedHaptic } from '@/device/haptics';
import { panelIdsOf, withFills, type Fill } from '@/domain/scoring/draft';
import { panelFills, retypedLabs } from '@/domain/scoring/lab-writes';
import { useWrite } from '@/features/shared/use-write';
import { ask } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import type { FormStart, ScoreForm } from './use-score-form';

/** What this form has stored for its patient. */
interface Stored {
  patientId?: string;
  asOf?: string;
  panelId?: string;
  /** By `seriesOf`. */
  scores: Record<string, { id: string; fingerprint: string }>;
}

/** Rockall after endoscopy is a new score, and no correction of the one before. */
const seriesOf = ({ calculator, band }: Score) => `${calculator.id} ${band.variant}`;

export function useSaveScores({ form, draft, setDraft, patient, text }: ScoreForm, start: FormStart) {
  const { t } = text;
  const { write, busy } = useWrite();
  // An edited score's labs were offered for storing when it was first saved.
  const [storeLabs, setStoreLabs] = useState(!start.scoreId);
  const [lastStored, setStored] = useState<Stored>({ scores: {} });
  const stored: Stored = lastStored.patientId === patient?.id ? lastStored : { scores: {} };

  const fingerprintOf = ({ inputs }: Score) => JSON.stringify([form.asOf, inputs]);
  const scores = form.outcomes.flatMap(({ outcome }) => (outcome.status === 'scored' ? outcome : []));
  const unsaved = scores.filter(
    (score) => stored.scores[seriesOf(score)]?.fingerprint !== fingerprintOf(score),
  );

  const repeats = unsaved.some((score) => stored.scores[seriesOf(score)]);

  /** Only the user knows whether a changed value mends a slip or is a new measurement. */
  async function askToReplace() {
    if (start.scoreId || !repeats) return false;
    return ask({
      title: t('scoring.save.againTitle'),
      message: t('scoring.save.againMessage'),
      confirm: t('scoring.save.replace'),
      cancel: t('scoring.save.keepBoth'),
    });
  }

  /** A slip mended only in the score would stay in its panel, and be prefilled again. */
  async function askToCorrect(store: Store, patientId: string): Promise<Fill[] | undefined> {
    if (!start.scoreId) return [];
    const panels = await panelsById(store, patientId, panelIdsOf(start.draft));
    const retyped = retypedLabs(start.draft, draft, form, panels);
    const changes = retyped
      .filter(({ value, held }) => value !== held)
      .map(
        ({ source: { analyte, date }, held, value }) =>
          `${text.format.date(date)} · ${text.label(analyte)}: ${text.answer(analyte, held)} → ${text.answer(analyte, value)}`,
      );
    if (changes.length === 0) return retyped;
    const correct = await ask({
      title: t('scoring.save.correctTitle'),
      message: changes.join('\n'),
      confirm: t('scoring.save.correctPanel'),
      cancel: t('scoring.save.onlyScore'),
    });
    if (correct === undefined) return undefined;
    return correct ? retyped : [];
  }

  /** Resolves true once the scores are stored. */
  const save = (patientId: string) =>
    write(async (store) => {
      const replace = await askToReplace();
      const corrections = await askToCorrect(store, patientId);
      if (replace === undefined || !corrections) return false;

      // Labs typed to complete a set join the panel of its first save.
      const continues = replace || (!repeats && stored.asOf === form.asOf);
      const panelId = (continues && stored.panelId) || store.newId();
      const fills = panelFills(draft, form, panelId, storeLabs).filter(
        ({ code }) => !corrections.some((correction) => correction.code === code),
      );
      const values = Object.fromEntries(fills.map(({ code, value }) => [code, value]));
      // Its labs now have a panel, so a later save does not store them again.
      const savedDraft = { ...withFills(draft, [...corrections, ...fills]), touched: false };
      const idOf = (score: Score) =>
        start.scoreId ?? ((replace && stored.scores[seriesOf(score)]?.id) || store.newId());
      const batch = unsaved.map((score) => ({ id: idOf(score), score }));
      await saveScores(store, {
        patientId,
        asOf: form.asOf,
        scores: batch,
        sources: savedDraft.sources,
        panel: fills.length > 0 ? { id: panelId, values } : undefined,
        corrections,
      });

      const saved = batch.map(({ id, score }) => [
        seriesOf(score),
        { id, fingerprint: fingerprintOf(score) },
      ]);
      setStored({
        patientId,
        asOf: form.asOf,
        panelId,
        scores: { ...stored.scores, ...Object.fromEntries(saved) },
      });
      setDraft((current) => (current === draft ? savedDraft : current));
      recordedHaptic();
      toast(t(fills.length > 0 ? 'scoring.save.doneWithLabs' : 'scoring.save.done'));
      return true;
    });

  return {
    scores,
    save,
    canSave: unsaved.length > 0 && !busy && !form.saveProblem,
    allSaved: scores.length > 0 && unsaved.length === 0,
    hasTypedLabs: Object.keys(form.typedLabs).length > 0,
    storeLabs,
    setStoreLabs,
  };
}

export type Saving = ReturnType<typeof useSaveScores>;
