export { CompanyReviewScreen as default } from '@/components/review/CompanyReviewScreen';
