export { Shell as default } from '@/components/app/shell';
export { ErrorBoundary } from '@/components/app/breakdown';
