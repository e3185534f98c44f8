import { evaluate, findCalculator } from '@gi/clinical';
import { PROTOCOLS } from '@gi/clinical/protocols';
import { assess, RULES_VERSION } from '@gi/clinical/surveillance';
import { addMonths } from 'date-fns/addMonths';
import { insertRows, TABLE_NAMES } from '@/data/backup/tables';
import { atNoon, toCalendarDate } from '@/domain/calendar';
import { ageOn } from '@/domain/patient';
import { foldText } from '@/domain/search-text';
import protocolTexts from '@/i18n/locales/en/protocols.json';

const TODAY = Date.UTC(2027, 0, 6);
const DAY_MS = 24 * 60 * 60 * 1000;
const PATIENTS_A_TRANSACTION = 250;

const LABEL_PREFIXES = ['GI', 'Hep', 'Müller', 'Işık', 'Иванов', '山田', "O'Neil", 'Peña'];
const NOTES = [
  '',
  'Stable. Review in six months.',
  'Varices banded; "red signs" absent.\nCarvedilol 6.25 mg twice daily.',
  'Контроль через 3 месяца. 経過観察 🙂',
];
const CALCULATORS = ['meld-3', 'fib-4', 'child-pugh'].map(findCalculator);
const HISTOLOGIES = ['tubular-adenoma', 'tubulovillous-adenoma', 'sessile-serrated', 'hyperplastic'];
/** In SI: the lowest value, the highest, and its decimals. */
const LAB_RANGES = {
  bilirubin: [5, 120, 1],
  creatinine: [50, 220, 0],
  inr: [0.9, 2.6, 2],
  sodium: [126, 144, 0],
  albumin: [22, 46, 0],
  ast: [15, 240, 0],
  alt: [12, 200, 0],
  platelets: [50, 380, 0],
  urea: [2.5, 18, 1],
  haemoglobin: [75, 160, 0],
};

/** A linear congruential generator, which is enough for test data. */
function seededRandom(seed) {
  let state = seed >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const whole = (min, max) => min + Math.floor(next() * (max - min + 1));
  const hex = (digits) =>
    whole(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    whole,
    decimal: (min, max, decimals) => Number((min + next() * (max - min)).toFixed(decimals)),
    pick: (options) => options[whole(0, options.length - 1)],
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(8)}${hex(4)}`,
    /** In the five years up to the test store's today. */
    instant: () => new Date(TODAY - whole(0, 5 * 365 * DAY_MS)).toISOString(),
  };
}

function encounterOf(random) {
  const at = random.instant();
  const type = random.pick(['clinic', 'endoscopy', 'admission', 'other']);
  return { id: random.id(), date: at.slice(0, 10), type, note: random.pick(NOTES), created_at: at };
}

function panelWithScore(random, patient) {
  const at = random.instant();
  const date = at.slice(0, 10);
  const values = Object.fromEntries(
    Object.entries(LAB_RANGES).map(([code, range]) => [code, random.decimal(...range)]),
  );
  const time = random.pick([null, at.slice(11, 16)]);
  const panel = { id: random.id(), date, time, analytes: JSON.stringify(values), created_at: at };

  const calculator = random.pick(CALCULATORS);
  const answers = {
    ...values,
    sex: patient.sex,
    age: ageOn(date, patient.birth_year),
    dialysis: false,
    ascites: 'none',
    encephalopathy: 'none',
  };
  const { inputs, value, band } = evaluate(calculator, answers, 'SI');
  const sources = Object.keys(inputs)
    .filter((code) => code in values)
    .map((analyte) => [analyte, { panelId: panel.id, analyte, date }]);
  const score = {
    id: random.id(),
    calculator_id: calculator.id,
    calculator_version: calculator.version,
    inputs: JSON.stringify(inputs),
    sources: JSON.stringify(Object.fromEntries(sources)),
    result: value,
    band: band.id,
    as_of: date,
    computed_at: at,
  };
  return { panel, score };
}

function assessmentWithPlan(random) {
  const at = random.instant();
  const date = at.slice(0, 10);
  const polyps = Array.from({ length: random.whole(0, 4) }, () => ({
    sizeMm: random.whole(2, 14),
    histology: random.pick(HISTOLOGIES),
    dysplasia: 'none',
    piecemeal: false,
  }));
  const { usmstf, esge, differs } = assess({ prepAdequate: true, complete: true, polyps });
  const assessment = {
    id: random.id(),
    procedure_date: date,
    prep_adequate: 1,
    complete: 1,
    polyps: JSON.stringify(polyps),
    usmstf: JSON.stringify(usmstf),
    esge: JSON.stringify(esge),
    differs: Number(differs),
    rules_version: RULES_VERSION,
    created_at: at,
  };
  const [guideline, { minMonths }] = esge.kind === 'interval' ? ['ESGE', esge] : ['USMSTF', usmstf];
  const plan = {
    id: random.id(),
    assessment_id: assessment.id,
    guideline,
    months: minMonths,
    due_date: toCalendarDate(addMonths(atNoon(date), minMonths)),
    lead_days: random.pick([0, 7, 30]),
    status: random.pick(['scheduled', 'scheduled', 'scheduled', 'done', 'cancelled']),
    created_at: at,
  };
  return { assessment, plan };
}

function sessionWithEvents(random) {
  const at = random.instant();
  const protocol = random.pick(PROTOCOLS);
  const steps = protocol.steps.map(({ id }) => ({ id, text: protocolTexts.library[protocol.id].steps[id] }));
  const closed = random.pick([true, false]);
  const session = {
    id: random.id(),
    protocol_id: protocol.id,
    protocol_version: protocol.version,
    steps: JSON.stringify(steps),
    started_at: at,
    closed_at: closed ? at : null,
  };
  const events = ['start', 'check', closed ? 'close' : 'note'].map((action, position) => ({
    id: random.id(),
    session_id: session.id,
    position,
    at,
    action,
    step_id: action === 'check' ? steps[0].id : null,
    note: action === 'note' ? 'Discussed with the endoscopist on call.' : null,
  }));
  return { session, events };
}

function patientWithRecords(random, number, panelCount) {
  const label = `${random.pick(LABEL_PREFIXES)}-${String(number).padStart(5, '0')}`;
  const [created, active] = [random.instant(), random.instant()].sort();
  const patient = {
    id: random.id(),
    label,
    label_key: foldText(label),
    birth_year: random.whole(1935, 1995),
    sex: random.pick(['F', 'M']),
    notes: random.pick(NOTES),
    created_at: created,
    updated_at: created,
    last_activity_at: active,
  };
  const owned = (row) => ({ ...row, patient_id: patient.id });
  const labs = Array.from({ length: panelCount }, () => panelWithScore(random, patient));
  const { assessment, plan } = assessmentWithPlan(random);
  const { session, events } = sessionWithEvents(random);
  return {
    patients: [patient],
    encounters: Array.from({ length: 4 }, () => owned(encounterOf(random))),
    lab_panels: labs.map(({ panel }) => owned(panel)),
    scores: labs.map(({ score }) => owned(score)),
    assessments: [owned(assessment)],
    follow_up_plans: [owned(plan)],
    protocol_sessions: [owned(session)],
    audit_events: events,
  };
}

/**
 * Fills a store with patients of 20 records each, across every table, and returns their ids. One seed gives one
 * workspace. With `longHistory`, the first patient has 500 lab panels and 500 scores.
 */
export async function generateWorkspace(store, { patients, seed = 1, longHistory = false }) {
  const random = seededRandom(seed);
  const ids = [];
  while (ids.length < patients) {
    const group = Array.from(
      { length: Math.min(PATIENTS_A_TRANSACTION, patients - ids.length) },
      (_, index) => {
        const number = ids.length + index + 1;
        return patientWithRecords(random, number, longHistory && number === 1 ? 500 : 5);
      },
    );
    await store.write(async (_db, connection) => {
      for (const table of TABLE_NAMES) {
        await insertRows(
          connection,
          table,
          group.flatMap((records) => records[table]),
        );
      }
    });
    ids.push(...group.map((records) => records.patients[0].id));
  }
  return ids;
}
