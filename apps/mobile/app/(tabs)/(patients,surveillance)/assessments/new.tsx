export { NewAssessmentScreen as default } from '@/features/surveillance/assessment-editor';
