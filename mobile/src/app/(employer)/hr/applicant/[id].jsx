export { ApplicantScreen as default } from '@/components/applicants/ApplicantScreen';
