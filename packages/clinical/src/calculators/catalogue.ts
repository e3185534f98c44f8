import type { Calculator } from '../engine/declaration';
import { abcScore } from './bleeding/abc-score';
import { aims65 } from './bleeding/aims65';
import { glasgowBlatchford } from './bleeding/glasgow-blatchford';
import { oakland } from './bleeding/oakland';
import { rockall } from './bleeding/rockall';
import { cdai } from './ibd/cdai';
import { harveyBradshaw } from './ibd/harvey-bradshaw';
import { partialMayo } from './ibd/partial-mayo';
import { sccai } from './ibd/sccai';
import { sesCd } from './ibd/ses-cd';
import { uceis } from './ibd/uceis';
import { abic } from './liver/abic';
import { albi } from './liver/albi';
import { apri } from './liver/apri';
import { childPugh } from './liver/child-pugh';
import { clifCAclf } from './liver/clif-c-aclf';
import { clifCAd } from './liver/clif-c-ad';
import { fib4 } from './liver/fib-4';
import { gahs } from './liver/gahs';
import { lille } from './liver/lille';
import { maddrey } from './liver/maddrey';
import { meld3 } from './liver/meld-3';
import { meldNa } from './liver/meld-na';
import { nafldFibrosis } from './liver/nafld-fibrosis';
import { pageB } from './liver/page-b';
import { rRatio } from './liver/r-ratio';
import { bisap } from './pancreas/bisap';
import { glasgowImrie } from './pancreas/glasgow-imrie';
import { modifiedMarshall } from './pancreas/modified-marshall';
import { ranson } from './pancreas/ranson';

/** In the order that lists show them. */
export const CALCULATORS: readonly Calculator[] = [
  meld3,
  childPugh,
  fib4,
  meldNa,
  clifCAclf,
  clifCAd,
  maddrey,
  lille,
  abic,
  gahs,
  apri,
  nafldFibrosis,
  albi,
  pageB,
  rRatio,

  glasgowBlatchford,
  rockall,
  aims65,
  abcScore,
  oakland,

  bisap,
  ranson,
  glasgowImrie,
  modifiedMarshall,

  harveyBradshaw,
  cdai,
  sesCd,
  partialMayo,
  sccai,
  uceis,
];

export function findCalculator(id: string): Calculator | undefined {
  return CALCULATORS.find((calculator) => calculator.id === id);
}
