export { ResumePreviewScreen as default } from '@/components/resume/ResumePreviewScreen';
