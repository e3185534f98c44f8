export { AnalyteTrendScreen as default } from '@/features/labs/analyte-trend-screen';
