export { RootLayout as default } from '@/screens/root/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/root/RenderErrorScreen';
