export { RestoreScreen as default } from '@/components/privacy/RestoreScreen';
