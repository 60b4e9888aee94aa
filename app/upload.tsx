export { UploadScreen as default } from '@/components/upload/upload-screen';
