export { SeekerMe as default } from '@/components/me/SeekerMe';
