export { AuthLayout as default } from '@/screens/root/AuthLayout';

export const unstable_settings = { anchor: 'welcome' };
