export { MainLayout as default } from '@/screens/root/MainLayout';

// The anchor puts the tabs under a screen that is opened from a link.
export const unstable_settings = { anchor: '(tabs)' };
