export { LibraryScreen as default } from '@/features/protocols/library-screen';
