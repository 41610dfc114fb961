export { JobReviewScreen as default } from '@/components/review/JobReviewScreen';
