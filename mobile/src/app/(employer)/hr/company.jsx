export { CompanyStatusScreen as default } from '@/components/company/CompanyStatusScreen';
