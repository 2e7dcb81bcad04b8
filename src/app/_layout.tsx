export { ErrorScreen as ErrorBoundary } from '@/features/root/error-screen';
export { RootLayout as default } from '@/features/root/root-layout';
