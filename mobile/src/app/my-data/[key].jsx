export { MyDataScreen as default } from '@/components/privacy/MyDataScreen';
