export { SessionScreen as default } from '@/features/protocols/session-screen';
