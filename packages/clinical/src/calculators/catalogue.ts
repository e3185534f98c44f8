import type { Calculator } from '../engine/declaration';
import { glasgowBlatchford } from './bleeding/glasgow-blatchford';
import { harveyBradshaw } from './ibd/harvey-bradshaw';
import { childPugh } from './liver/child-pugh';
import { fib4 } from './liver/fib-4';
import { meld3 } from './liver/meld-3';

/** In the order that lists show them. */
export const CALCULATORS: readonly Calculator[] = [meld3, childPugh, fib4, glasgowBlatchford, harveyBradshaw];

export function findCalculator(id: string): Calculator | undefined {
  return CALCULATORS.find((calculator) => calculator.id === id);
}
