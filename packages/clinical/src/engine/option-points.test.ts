import { expect, test } from 'vitest';
import { findCalculator } from '../calculators/catalogue';
import { answersTo } from '../inputs/questions';
import { pointsForAnswer } from './option-points';

const pointsOf = (id, code) =>
  answersTo(code).map((answer) => pointsForAnswer(findCalculator(id), code, answer));

test.each([
  ['child-pugh', 'ascites', [1, 2, 3]],
  ['clif-c-aclf', 'encephalopathy', [1, 2, 3]],
  ['page-b', 'sex', [0, 6]],
  ['rockall', 'stigmata', [0, 2]],
  ['abc-score', 'asaClass', [0, 0, 1, 3, 3]],
  ['cdai', 'antidiarrhoeal', [0, 30]],
  ['cdai', 'otherFistula', [0, 20]],
  ['cdai', 'cdaiMass', [0, 20, 50]],
  ['ses-cd', 'rectumNarrowing', [0, 1, 2, 3]],
])('%s shows the points of %s', (id, code, points) => {
  expect(pointsOf(id, code)).toEqual(points);
});

test.each([
  ['meld-3', 'dialysis'],
  ['clif-c-aclf', 'vasopressors'],
  ['clif-c-aclf', 'renalReplacement'],
  ['clif-c-aclf', 'ventilation'],
  ['glasgow-blatchford', 'sex'],
  ['rockall', 'endoscopyDone'],
  ['ranson', 'pancreatitisCause'],
  ['modified-marshall', 'fluidResponsive'],
  ['cdai', 'sex'],
])('%s shows no points for %s, whose effect depends on other inputs', (id, code) => {
  expect(new Set(pointsOf(id, code))).toEqual(new Set([undefined]));
});
