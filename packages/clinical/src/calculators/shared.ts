import { ask } from '../engine/builders';
import type { Warning } from '../engine/declaration';

/** BUN is the finer scale, so a value typed to one decimal in either unit scores as its published table says. */
export const UREA_AS_BUN = ask('urea', { home: 'conventional', decimals: 1 });

/** Rounded as a laboratory reports it, so that 1.9 mg/dL (167.96 µmol/L) reaches a cut-off of 168. */
export const CREATININE_IN_WHOLE_MICROMOL = ask('creatinine', { decimals: 0 });

/** Rounded, so that 10.0 mmol/L (180.18 mg/dL) is not above a cut-off of 180. */
export const GLUCOSE_IN_WHOLE_MG = ask('glucose', { home: 'conventional', decimals: 0 });

/** For a blood gas. Rounded, so that a value typed in either unit scores as its published table says. */
export const IN_MMHG = { home: 'conventional', decimals: 1 } as const;

export const AGE_FROM_16 = ask('age', { limits: { min: 16, max: 120 } });

export const UNDER_18: Warning = { id: 'under-18', when: ({ numberOf }) => numberOf('age') < 18 };

/** A PaO₂ in mmHg typed as kPa passes the limits. */
export const PAO2_UNIT: Warning = {
  id: 'pao2-unit',
  when: ({ unitSystem, storedOf }) => unitSystem === 'SI' && storedOf('pao2') > 40,
};

/** The ages at which the fibrosis scores mislead, and the study that found them. */
export const FIBROSIS_AGE_WARNINGS: Warning[] = [
  { id: 'age-35-or-under', when: ({ numberOf }) => numberOf('age') >= 18 && numberOf('age') <= 35 },
  { id: 'age-65-or-over', when: ({ numberOf }) => numberOf('age') >= 65 },
];
export const FIBROSIS_AGE_SOURCE =
  'McPherson S, Hardy T, Dufour JF, et al. Am J Gastroenterol 2017;112(5):740–751. PMID 27725647.';
