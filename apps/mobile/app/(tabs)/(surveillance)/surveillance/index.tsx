export { DueListScreen as default } from '@/features/surveillance/due-list-screen';
