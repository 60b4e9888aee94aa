export { DefaultsScreen as default } from '@/components/defaults/defaults-screen';
