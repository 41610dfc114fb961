export { OwnJobScreen as default } from '@/components/ownJobs/OwnJobScreen';
