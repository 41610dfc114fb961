export { CompanyFormScreen as default } from '@/components/company/CompanyFormScreen';
