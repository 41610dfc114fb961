export { ResumeScreen as default } from '@/components/resume/ResumeScreen';
