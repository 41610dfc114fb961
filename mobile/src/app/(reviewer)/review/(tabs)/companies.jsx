export { CompaniesScreen as default } from '@/components/review/CompaniesScreen';
