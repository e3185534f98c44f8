export { PatientListScreen as default } from '@/features/patients/patient-list-screen';
