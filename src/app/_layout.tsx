import { RenderErrorScreen } from '@/screens/root/RenderErrorScreen';

export { RootLayout as default } from '@/screens/root/RootLayout';
export { RenderErrorScreen as ErrorBoundary };

// Each screen also has a boundary of its own, so that its error leaves the navigators mounted.
export const unstable_settings = { screenErrorBoundary: RenderErrorScreen };
