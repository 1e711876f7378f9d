export { BusinessScreen as default } from '@/screens/business/BusinessScreen';
