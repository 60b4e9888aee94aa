export { ViewerScreen as default } from '@/components/receipts/viewer-screen';
