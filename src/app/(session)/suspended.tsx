export { SuspendedScreen as default } from '@/screens/suspended/SuspendedScreen';
