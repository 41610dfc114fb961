export { RegisterScreen as default } from '@/components/resume/RegisterScreen';
