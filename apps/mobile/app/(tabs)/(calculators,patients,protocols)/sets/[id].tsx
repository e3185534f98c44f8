export { ScoreSetRoute as default } from '@/features/calculators/calculator-routes';
