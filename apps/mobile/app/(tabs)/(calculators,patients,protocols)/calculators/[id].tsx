export { CalculatorRoute as default } from '@/features/calculators/calculator-routes';
