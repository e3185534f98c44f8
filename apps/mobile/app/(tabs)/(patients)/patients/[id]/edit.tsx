export { EditPatientScreen as default } from '@/features/patients/patient-editor-screen';
