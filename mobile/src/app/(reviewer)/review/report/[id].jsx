export { ReportReviewScreen as default } from '@/components/review/ReportReviewScreen';
