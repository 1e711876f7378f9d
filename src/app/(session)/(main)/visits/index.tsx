export { VisitsScreen as default } from '@/screens/visits/VisitsScreen';
