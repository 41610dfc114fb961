export { ReportsScreen as default } from '@/components/review/ReportsScreen';
