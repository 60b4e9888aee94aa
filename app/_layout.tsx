export { AppRoot as default } from '@/components/app/app-root';
export { ErrorBoundary } from '@/components/app/breakdown';
