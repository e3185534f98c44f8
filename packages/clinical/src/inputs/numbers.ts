import type { InputGroup, NumberInput } from './kinds';

function measured(group: InputGroup, unit: string, min: number, max: number): NumberInput {
  return { kind: 'number', group, units: { conventional: unit, SI: unit }, factor: 1, min, max };
}

function counted(group: InputGroup, unit: string, min: number, max: number): NumberInput {
  return { ...measured(group, unit, min, max), whole: true };
}

function lab(unit: string, min: number, max: number, si = unit, factor = 1): NumberInput {
  return { ...measured('labs', unit, min, max), units: { conventional: unit, SI: si }, factor };
}

function laboratoryConstant(unit: string, min: number, max: number): NumberInput {
  return { ...lab(unit, min, max), laboratoryConstant: true };
}

/** What a lab panel can hold. The limits catch slips; they are not reference ranges. */
export const ANALYTES = {
  bilirubin: lab('mg/dL', 0.1, 90, 'µmol/L', 17.1),
  creatinine: lab('mg/dL', 0.1, 40, 'µmol/L', 88.4),
  inr: lab('', 0.5, 20),
  sodium: lab('mEq/L', 100, 180, 'mmol/L'),
  albumin: lab('g/dL', 0.5, 7, 'g/L', 10),
  ast: lab('U/L', 1, 20000),
  alt: lab('U/L', 1, 20000),
  platelets: lab('10³/µL', 1, 2000, '10⁹/L'),
  urea: lab('mg/dL', 1, 300, 'mmol/L', 0.357),
  haemoglobin: lab('g/dL', 2, 25, 'g/L', 10),
  alp: lab('U/L', 5, 10000),
  ggt: lab('U/L', 1, 10000),
  afp: lab('ng/mL', 0, 2000000, 'µg/L'),
  prothrombinTime: lab('s', 7, 150),
  wbc: lab('10³/µL', 0.1, 200, '10⁹/L'),
  haematocrit: lab('%', 5, 75),
  potassium: lab('mEq/L', 1, 12, 'mmol/L'),
  glucose: lab('mg/dL', 15, 2000, 'mmol/L', 0.0555),
  calcium: lab('mg/dL', 3, 20, 'mmol/L', 0.25),
  ldh: lab('U/L', 10, 30000),
  crp: lab('mg/L', 0, 1000),
  calprotectin: lab('µg/g', 0, 50000),
  pao2: lab('mmHg', 20, 700, 'kPa', 0.1333),
  paco2: lab('mmHg', 8, 150, 'kPa', 0.1333),
};

export type AnalyteCode = keyof typeof ANALYTES;
export const ANALYTE_CODES = Object.keys(ANALYTES) as AnalyteCode[];

export function isAnalyte(code: string): code is AnalyteCode {
  return Object.hasOwn(ANALYTES, code);
}

export const NUMBER_INPUTS = {
  ...ANALYTES,
  bilirubinDay0: ANALYTES.bilirubin,
  bilirubinDay7: ANALYTES.bilirubin,
  urea48h: ANALYTES.urea,
  haematocrit48h: ANALYTES.haematocrit,
  // Not among the labs, so that a form shows it below the low pressure that reveals it.
  arterialPh: measured('assessment', '', 6.5, 7.8),
  baseDeficit: lab('mEq/L', -30, 40, 'mmol/L'),
  bandForms: lab('%', 0, 100),

  astUln: laboratoryConstant('U/L', 10, 100),
  altUln: laboratoryConstant('U/L', 10, 100),
  alpUln: laboratoryConstant('U/L', 30, 600),
  controlProthrombinTime: laboratoryConstant('s', 8, 20),

  age: counted('patient', 'years', 18, 120),
  bmi: measured('patient', 'kg/m²', 10, 100),
  weight: measured('patient', 'kg', 20, 350),
  standardWeight: measured('patient', 'kg', 20, 150),

  systolicBp: counted('vitals', 'mmHg', 30, 300),
  meanArterialPressure: measured('vitals', 'mmHg', 20, 200),
  heartRate: counted('vitals', '/min', 20, 300),
  respiratoryRate: counted('vitals', '/min', 4, 80),
  temperature: measured('vitals', '°C', 25, 45),
  spo2: measured('vitals', '%', 40, 100),
  fio2: measured('vitals', '%', 21, 100),
  fluidSequestration: measured('vitals', 'L', -10, 30),

  liquidStools: counted('assessment', '', 0, 40),
  liquidStools7d: counted('assessment', '', 0, 280),
  painSum7d: counted('assessment', '', 0, 21),
  wellBeingSum7d: counted('assessment', '', 0, 28),
  dayStools: counted('assessment', '', 0, 40),
  nightStools: counted('assessment', '', 0, 20),
};

export type NumberCode = keyof typeof NUMBER_INPUTS;
