export { QueueScreen as default } from '@/components/review/QueueScreen';
