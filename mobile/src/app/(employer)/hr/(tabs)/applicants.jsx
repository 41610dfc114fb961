export { ApplicantsScreen as default } from '@/components/applicants/ApplicantsScreen';
