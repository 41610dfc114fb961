export { CandidateScreen as default } from '@/components/talent/CandidateScreen';
