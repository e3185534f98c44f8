export interface ProtocolStep {
  /** Audit events point at it, so it is never reused. */
  id: string;
  calculators: string[];
}

/** Its title, scope and step texts are in the app's locale files, under these ids. */
export interface Protocol {
  id: string;
  /** Raised with any change to the steps or their text. */
  version: number;
  reviewDate: string;
  sources: string[];
  steps: ProtocolStep[];
}

const step = (id: string, ...calculators: string[]): ProtocolStep => ({ id, calculators });

export const PROTOCOLS: readonly Protocol[] = [
  {
    id: 'variceal-bleed',
    version: 1,
    reviewDate: '2027-01-06',
    sources: ['Baveno VII consensus (2022). de Franchis et al. J Hepatol 2022;76:959–974.'],
    steps: [
      step('resuscitate'),
      step('airway'),
      step('vasoactive'),
      step('antibiotic'),
      step('transfuse'),
      step('clotting'),
      step('erythromycin'),
      step('endoscopy'),
      step('haemostasis'),
      step('pre-emptive-tips', 'child-pugh', 'meld-3', 'meld-na'),
      step('rescue'),
      step('aftercare'),
      step('imaging'),
      step('prevention'),
    ],
  },
  {
    id: 'acute-pancreatitis',
    version: 1,
    reviewDate: '2027-01-06',
    sources: [
      'ACG guideline (2024). Tenner et al. Am J Gastroenterol 2024;119:419–437.',
      'WATERFALL trial (2022). de-Madaria et al. N Engl J Med 2022;387:989–1000.',
    ],
    steps: [
      step('diagnose'),
      step('bloods'),
      step('ultrasound'),
      step('severity', 'bisap', 'ranson', 'glasgow-imrie'),
      step('organ-failure', 'modified-marshall'),
      step('fluids'),
      step('reassess'),
      step('analgesia'),
      step('feeding'),
      step('no-prophylaxis'),
      step('ercp'),
      step('ct'),
      step('cause'),
    ],
  },
  {
    id: 'non-variceal-upper-gi-bleed',
    version: 1,
    reviewDate: '2027-01-06',
    sources: [
      'ESGE guideline (2021). Gralnek et al. Endoscopy 2021;53:300–332.',
      'ACG guideline (2021). Laine et al. Am J Gastroenterol 2021.',
    ],
    steps: [
      step('resuscitate'),
      step('varices'),
      step('risk', 'glasgow-blatchford', 'aims65', 'abc-score'),
      step('transfuse'),
      step('antithrombotics'),
      step('pre-endoscopy'),
      step('endoscopy'),
      step('haemostasis', 'rockall'),
      step('ppi'),
      step('rebleed'),
      step('cause'),
      step('restart'),
    ],
  },
  {
    id: 'lower-gi-bleed',
    version: 1,
    reviewDate: '2027-01-06',
    sources: [
      'BSG guideline (2019). Oakland et al. Gut 2019;68:776–789.',
      'ACG guideline (2023). Sengupta et al. Am J Gastroenterol 2023;118:208–231.',
      'ESGE guideline (2021). Triantafyllou et al. Endoscopy 2021;53:850–868.',
    ],
    steps: [
      step('assess'),
      step('shock-index'),
      step('risk', 'oakland', 'abc-score'),
      step('transfuse'),
      step('anticoagulants'),
      step('antiplatelets'),
      step('ct-angiography'),
      step('upper-source'),
      step('embolise'),
      step('colonoscopy'),
      step('surgery'),
      step('discharge'),
    ],
  },
  {
    id: 'acute-severe-uc',
    version: 1,
    reviewDate: '2027-01-06',
    sources: [
      'ACG guideline (2025). Rubin et al. Am J Gastroenterol 2025;120:1187–1224.',
      'Truelove and Witts criteria, as later adapted to include CRP.',
      'Travis et al. Gut 1996;38:905–910.',
    ],
    steps: [
      step('truelove-witts', 'partial-mayo', 'sccai'),
      step('tests'),
      step('imaging'),
      step('steroids'),
      step('vte'),
      step('avoid'),
      step('sigmoidoscopy', 'uceis'),
      step('screen'),
      step('monitor'),
      step('day-3'),
      step('rescue'),
      step('surgery'),
      step('step-down'),
    ],
  },
  {
    id: 'decompensated-cirrhosis',
    version: 1,
    reviewDate: '2027-01-06',
    sources: [
      'BSG/BASL decompensated cirrhosis care bundle. McPherson et al. Frontline Gastroenterol 2016;7:16–23.',
      'AASLD ascites guidance (2021).',
      'Baveno VII consensus (2022).',
      'ISTH guidance on thromboprophylaxis in cirrhosis (2022).',
    ],
    steps: [
      step('bloods'),
      step('precipitant'),
      step('infection'),
      step('ascitic-tap'),
      step('sbp'),
      step('alcohol', 'maddrey', 'gahs'),
      step('kidney-check'),
      step('kidney-treat'),
      step('beta-blocker'),
      step('bleeding'),
      step('encephalopathy'),
      step('vte'),
      step('escalate', 'child-pugh', 'meld-3', 'meld-na', 'clif-c-ad', 'clif-c-aclf'),
    ],
  },
];

export function findProtocol(id: string): Protocol | undefined {
  return PROTOCOLS.find((protocol) => protocol.id === id);
}
