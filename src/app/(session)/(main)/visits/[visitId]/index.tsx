export { VisitScreen as default } from '@/screens/visits/VisitScreen';
