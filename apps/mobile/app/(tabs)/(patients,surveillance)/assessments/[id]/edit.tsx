export { EditAssessmentScreen as default } from '@/features/surveillance/assessment-editor';
