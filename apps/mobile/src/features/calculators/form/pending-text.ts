import { isNumberCode, type InputCode } from '@gi/clinical';
import type { Form } from '@/domain/scoring/form';
import type { ClinicalText } from '@/i18n/clinical-text';

const MOST_NAMED = 3;

/** What stands between these calculators and their results, in the form's own order. Empty if nothing does. */
export function pendingText(outcomes: Form['outcomes'], form: Form, text: ClinicalText): string {
  const order = form.sections.flatMap(({ fields }) => fields.map(({ code }) => code));
  const codesThatAre = (state: 'missing' | 'invalid') =>
    order.filter((code) =>
      outcomes.some(({ outcome }) => outcome.status === 'incomplete' && outcome[state].includes(code)),
    );

  function list(names: string[]) {
    const inputs = names.slice(0, MOST_NAMED).join(', ');
    const number = names.length - MOST_NAMED;
    return number > 0 ? text.t('scoring.form.andMore', { inputs, number }) : inputs;
  }

  // In a set, a field can be valid for one calculator and outside another's limits.
  function withLimits(code: InputCode) {
    const strict = outcomes.find(
      ({ outcome }) => outcome.status === 'incomplete' && outcome.invalid.includes(code),
    );
    const limits = strict?.calculator.inputs.find((use) => use.code === code)?.limits;
    const fieldAccepts = isNumberCode(code) && Number.isFinite(form.answers[code]);
    return fieldAccepts ? `${text.label(code)} (${text.limits(code, limits)})` : text.label(code);
  }

  const invalid = codesThatAre('invalid');
  if (invalid.length > 0) return text.t('scoring.form.invalid', { inputs: list(invalid.map(withLimits)) });
  const missing = codesThatAre('missing');
  if (missing.length > 0)
    return text.t('scoring.form.missing', { inputs: list(missing.map((code) => text.label(code))) });
  return outcomes
    .flatMap(({ calculator, outcome }) =>
      outcome.status === 'unmet' ? text.own(calculator, `requirements.${outcome.requirement}`) : [],
    )
    .join(' ');
}
