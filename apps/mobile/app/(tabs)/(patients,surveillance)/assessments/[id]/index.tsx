export { AssessmentScreen as default } from '@/features/surveillance/assessment-screen';
