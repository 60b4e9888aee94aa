export { CameraScreen as default } from '@/components/receipts/camera-screen';
