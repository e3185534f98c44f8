export { PlanScreen as default } from '@/features/surveillance/plan-screen';
