import { ask } from '../engine/builders';

/** BUN is the finer scale, so a value typed to one decimal in either unit scores as its published table says. */
export const UREA_AS_BUN = ask('urea', { home: 'conventional', decimals: 1 });
