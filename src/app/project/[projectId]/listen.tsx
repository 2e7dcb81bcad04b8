export { ListenScreen as default } from '@/features/listen/listen-screen';
