export { SavedJobsScreen as default } from '@/components/search/SavedJobsScreen';
