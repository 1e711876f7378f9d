export { SendLocationScreen as default } from '@/screens/send-location/SendLocationScreen';
