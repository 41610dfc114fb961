export { OwnJobsScreen as default } from '@/components/ownJobs/OwnJobsScreen';
