export { BusinessLocationScreen as default } from '@/screens/business/BusinessLocationScreen';
