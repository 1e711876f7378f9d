export { ConfirmVisitScreen as default } from '@/screens/visits/ConfirmVisitScreen';
