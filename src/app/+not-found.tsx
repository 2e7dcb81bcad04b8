export { NotFoundScreen as default } from '@/features/root/not-found-screen';
