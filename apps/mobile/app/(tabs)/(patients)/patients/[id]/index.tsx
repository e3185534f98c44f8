export { PatientDetailScreen as default } from '@/features/patients/patient-detail-screen';
