export { VideosScreen as default } from '@/features/export/videos-screen';
