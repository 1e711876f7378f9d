export { TabsLayout as default } from '@/screens/root/TabsLayout';
