export { CallScreen as default } from '@/screens/call/CallScreen';
