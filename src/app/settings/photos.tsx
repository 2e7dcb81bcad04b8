export { AddedPhotosScreen as default } from '@/features/settings/added-photos-screen';
