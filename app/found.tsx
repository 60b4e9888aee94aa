export { FoundPhotosScreen as default } from '@/components/receipts/found-photos-screen';
