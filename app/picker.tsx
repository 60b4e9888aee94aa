export { PickerScreen as default } from '@/components/picker/picker-screen';
