export { PhoneScreen as default } from '@/components/auth/PhoneScreen';
