export { PickerScreen as default } from '@/features/picker/picker-screen';
