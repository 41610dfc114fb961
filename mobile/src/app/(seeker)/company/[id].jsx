export { CompanyScreen as default } from '@/components/jobDetail/CompanyScreen';
