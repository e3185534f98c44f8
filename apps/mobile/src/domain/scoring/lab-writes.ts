import { isAnalyte, type AnalyteCode } from '@gi/clinical';
import { sourcesOf, type Fill, type ScoreDraft } from './draft';
import type { Form } from './form';
import type { Panel } from './prefill';

/** What the form's own panel should hold: the labs that it already has, and the typed ones if they are to be stored. */
export function panelFills(draft: ScoreDraft, form: Form, panelId: string, withTyped: boolean): Fill[] {
  const held = sourcesOf(draft).flatMap(([code, source]) =>
    source.panelId === panelId && isAnalyte(code) ? code : [],
  );
  const typed = withTyped ? (Object.keys(form.typedLabs) as AnalyteCode[]) : [];
  return [...held, ...typed].flatMap((code) => {
    const value = form.answers[code];
    return typeof value === 'number'
      ? { code, value, source: { panelId, analyte: code, date: form.asOf } }
      : [];
  });
}

/** The labs of a saved score that were typed over, each with what its panel holds now. */
export function retypedLabs(saved: ScoreDraft, draft: ScoreDraft, form: Form, panels: readonly Panel[]) {
  return sourcesOf(saved).flatMap(([code, source]) => {
    const panel = panels.find(({ id }) => id === source.panelId);
    const held = panel?.values[source.analyte];
    const value = form.answers[code];
    if (draft.sources[code] || !panel || held === undefined || typeof value !== 'number') return [];
    return { code, value, held, source: { ...source, date: panel.date } };
  });
}
