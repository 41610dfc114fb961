export { JobEditorScreen as default } from '@/components/jobEditor/JobEditorScreen';
