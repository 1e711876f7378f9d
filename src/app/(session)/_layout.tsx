export { SessionLayout as default } from '@/screens/root/SessionLayout';
