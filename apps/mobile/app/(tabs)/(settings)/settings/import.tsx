export { ImportScreen as default } from '@/features/privacy/import-screen';
