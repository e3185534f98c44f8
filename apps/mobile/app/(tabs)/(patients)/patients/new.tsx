export { NewPatientScreen as default } from '@/features/patients/patient-editor-screen';
