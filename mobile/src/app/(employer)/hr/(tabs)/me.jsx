export { EmployerMe as default } from '@/components/me/EmployerMe';
