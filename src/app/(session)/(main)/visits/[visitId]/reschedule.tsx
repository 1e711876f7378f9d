export { RescheduleVisitScreen as default } from '@/screens/visits/RescheduleVisitScreen';
