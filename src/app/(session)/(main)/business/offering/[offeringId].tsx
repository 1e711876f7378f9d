export { OfferingScreen as default } from '@/screens/business/OfferingScreen';
