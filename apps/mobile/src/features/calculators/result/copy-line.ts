import type { Score } from '@gi/clinical';
import { isCalendarDate, type CalendarDate } from '@/domain/calendar';
import type { ClinicalText } from '@/i18n/clinical-text';

export function headline({ calculator, value, band }: Score, text: ClinicalText): string {
  return `${text.name(calculator, band.id)}: ${text.result(calculator, value)} (${text.bandName(calculator, band.id)})`;
}

/** One line for a note: score, band, inputs with units, and date. It never names the patient. */
export function copyLine(score: Score, asOf: CalendarDate, text: ClinicalText): string {
  const inputs = score.readings.map(
    ({ use, given }) => `${text.label(use.code)}: ${text.answer(use.code, given)}`,
  );
  const date = isCalendarDate(asOf) ? [text.format.date(asOf)] : [];
  return [headline(score, text), ...inputs, ...date].join('; ').replace(/\u00a0/g, ' ');
}
