import { answer, byId, fill, openApp, restartWithAccess, tap } from '../support/app';
import { CIRRHOSIS_LABS, createInPicker, openCalculator } from '../support/scores';

export async function tour(page, { language, stop }) {
  await openApp(page, { path: '/calculators', language });
  await stop('catalogue');
  await tap(page, 'catalogue-meld-3');
  await byId(page, 'input-inr').waitFor();
  await stop('empty-form');
  await answer(page, { sex: 'F', bilirubin: 171, sodium: 131, inr: 1.6, creatinine: 4.2, albumin: 3 });
  await byId(page, 'error-bilirubin').waitFor();
  await stop('invalid-entry');
  await fill(page, 'input-bilirubin', 2.5);
  await stop('meld');
  await tap(page, 'result-bar');
  await stop('meld-result');
  await tap(page, 'save-score');
  await stop('choose-patient');
  await tap(page, 'picker-new');
  await stop('new-patient');
  await tap(page, 'sheet-close');
  await createInPicker(page, { label: 'Bed 12', birthYear: 1961 });
  await tap(page, 'save-score');
  await byId(page, 'toast').waitFor();
  await stop('saved');

  await openCalculator(page, 'upper-gi-bleed');
  await answer(page, {
    sex: 'M',
    urea: 28,
    haemoglobin: 10.4,
    systolicBp: 104,
    heartRate: 108,
    melaena: true,
  });
  await stop('free-set');
  await openCalculator(page, 'rockall');
  await byId(page, 'buy-annual').waitFor();
  await stop('locked');

  await restartWithAccess(page, 'active');
  await openCalculator(page, 'cirrhosis');
  await tap(page, 'choose-patient');
  await tap(page, 'picker-patient');
  await tap(page, 'prefill');
  const { ast, alt, platelets } = CIRRHOSIS_LABS;
  await answer(page, { ast, alt, platelets, ascites: 'mild', encephalopathy: 'none' });
  await tap(page, 'set-result-child-pugh');
  await stop('cirrhosis-set');
  await tap(page, 'save-score');
  await byId(page, 'toast').waitFor();

  await openCalculator(page, 'clif-c-aclf');
  await answer(page, {
    age: 58,
    bilirubin: 4,
    creatinine: 1,
    inr: 1.4,
    wbc: 9,
    encephalopathy: 'none',
    meanArterialPressure: 80,
  });
  await answer(page, { ventilation: 'none', oxygenMeasure: 'spo2', spo2: 97, fio2: 21 });
  await tap(page, 'no-to-rest');
  await stop('aclf');

  await openCalculator(page, 'ses-cd');
  await answer(page, { ileumExamined: true, ileumUlcerSize: 'large' });
  await stop('long-form');

  await openCalculator(page, 'ranson');
  await tap(page, 'choose-patient');
  await tap(page, 'picker-patient');
  await byId(page, 'prefill-admission').waitFor();
  await stop('two-dates');
  await tap(page, 'prefill-admission');
  await byId(page, 'panel-choice').first().waitFor();
  await stop('choose-panel');
}
