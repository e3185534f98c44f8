import { isAnalyte, isWithinLimits, type AnalyteCode, type UnitSystem } from '@gi/clinical';
import { z } from 'zod/mini';
import type { LabValues } from './lab-source';
import { recordDateSchema, type DateBounds } from './patient';
import { readEntry, type QuantityEntry } from './quantity-entry';
import { parseTimeOfDay } from './time-of-day';

export const ANALYTE_GROUPS = [
  {
    id: 'common',
    codes: [
      'bilirubin',
      'creatinine',
      'inr',
      'sodium',
      'albumin',
      'ast',
      'alt',
      'platelets',
      'urea',
      'haemoglobin',
    ],
  },
  { id: 'liver', codes: ['alp', 'ggt', 'afp', 'prothrombinTime'] },
  { id: 'inflammation', codes: ['wbc', 'haematocrit', 'crp', 'calprotectin'] },
  { id: 'chemistry', codes: ['potassium', 'glucose', 'calcium', 'ldh'] },
  { id: 'gas', codes: ['pao2', 'paco2'] },
] as const;

export const ANALYTE_ORDER: readonly AnalyteCode[] = ANALYTE_GROUPS.flatMap(({ codes }) => codes);

/** The values that a panel holds, in the order of the editor. */
export function listValues(values: LabValues) {
  return ANALYTE_ORDER.flatMap((code) => {
    const value = values[code];
    return value === undefined ? [] : { code, value };
  });
}

const isLabValue = ([code, value]: [string, unknown]) =>
  isAnalyte(code) && typeof value === 'number' && isWithinLimits(code, value);

/** At least one analyte, each in SI and within its limits. */
export const labValuesSchema = z
  .custom<LabValues>((values) => Object.entries(values ?? {}).every(isLabValue), 'panel-invalid')
  .check(z.refine((values) => Object.keys(values ?? {}).length > 0, 'panel-empty'));

const timeSchema = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => (text.trim() ? parseTimeOfDay(text) : null)),
  ),
  z.nullable(z.string('time-of-day')),
);

export function panelSchema(bounds: DateBounds) {
  return z.object({ date: recordDateSchema(bounds), time: timeSchema, values: labValuesSchema });
}

export type PanelDraft = z.input<ReturnType<typeof panelSchema>>;

export type LabEntries = Partial<Record<AnalyteCode, QuantityEntry>>;

export function entriesOf(values: LabValues): LabEntries {
  return Object.fromEntries(listValues(values).map(({ code, value }) => [code, { stored: value }]));
}

/** An empty field is left out, and an unusable one is `NaN`, which the rule refuses. */
export function valuesOf(entries: LabEntries, system: UnitSystem): LabValues {
  const values: LabValues = {};
  for (const code of ANALYTE_ORDER) {
    const read = readEntry(entries[code], { code, system });
    if (read.status !== 'empty') values[code] = read.status === 'valid' ? read.value : NaN;
  }
  return values;
}

/** The same rules, for values as the editor's fields hold them. */
export function panelFormSchema(bounds: DateBounds, system: UnitSystem) {
  const typed = z.pipe(
    z.custom<LabEntries>(),
    z.transform((entries) => valuesOf(entries, system)),
  );
  return z.extend(panelSchema(bounds), { values: z.pipe(typed, labValuesSchema) });
}

export type PanelForm = z.input<ReturnType<typeof panelFormSchema>>;
