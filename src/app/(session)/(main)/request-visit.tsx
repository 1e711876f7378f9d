export { RequestVisitScreen as default } from '@/screens/visits/RequestVisitScreen';
